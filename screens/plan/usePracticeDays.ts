import type { LocalDate } from '../../domain/localDate';
import { describePracticeCount } from '../../domain/plan/planWording';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentWeek } from '../../hooks/useCurrentWeek';

interface PracticeDays {
  /** Such as "2 of 3 days this week". */
  countLabel: string;
  isPracticed: (date: LocalDate) => boolean;
  togglePracticed: (date: LocalDate) => Promise<void>;
}

export function usePracticeDays(): PracticeDays {
  const currentWeek = useCurrentWeek();
  const practiceDates = useAppStore('plan', (state) => state.practiceDates);
  const setPracticed = useAppStore('plan', (state) => state.setPracticed);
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
