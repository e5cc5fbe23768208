import { useAppStore } from './useAppContext';
import { useAsyncAction } from './useAsyncAction';
import { useCurrentWeek } from './useCurrentWeek';
import { useKicker } from './useKicker';
import { describePracticeCount } from '../domain/plan/planWording';
import type { LocalDate } from '../utils/localDate';

interface PracticeDays {
  /** Such as "2 of 3 days this week". */
  countLabel: string;
  isPracticed: (date: LocalDate) => boolean;
  togglePracticed: (date: LocalDate) => Promise<void>;
}

export function usePracticeDays(): PracticeDays {
  const currentWeek = useCurrentWeek();
  const { practiceDates } = useKicker();
  const setPracticed = useAppStore('kickers', (state) => state.setPracticed);
  const isPracticed = (date: LocalDate): boolean => practiceDates.includes(date);
  const toggle = useAsyncAction(
    (date: LocalDate) => setPracticed(date, !isPracticed(date)),
    'Your practice day couldn’t be saved. Try again.',
  );

  return {
    countLabel: describePracticeCount(currentWeek, practiceDates),
    isPracticed,
    togglePracticed: toggle.run,
  };
}
