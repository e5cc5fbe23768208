import { useAppStore } from './useAppContext';
import { useFailureHandler } from './useFailureHandler';
import { useKicker } from './useKicker';
import { useKickDays } from './useKicks';
import type { LocalDate } from '../utils/localDate';

interface PracticeDays {
  /** The days that the user ticked, and the days with a kick, filmed or not. */
  practicedDates: ReadonlySet<LocalDate>;
  togglePracticed: (date: LocalDate) => void;
}

export function usePracticeDays(): PracticeDays {
  const { practiceDates } = useKicker();
  const kickDates = useKickDays()
    .filter(({ kicks, attempts }) => kicks.length + attempts.length > 0)
    .map(({ date }) => date);
  const setPracticed = useAppStore('kickers', (state) => state.setPracticed);
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const handleFailure = useFailureHandler('Your practice day couldn’t be saved. Try again.');

  function togglePracticed(date: LocalDate): void {
    if (kickDates.includes(date)) showToast('A day with kicks stays ticked', 'info');
    else setPracticed(date, !practiceDates.includes(date)).catch(handleFailure);
  }

  return { practicedDates: new Set([...practiceDates, ...kickDates]), togglePracticed };
}
