import { weakMapMemoize } from 'reselect';

import { listDayEntries, listPracticeEntries } from '../../domain/practice/entries';
import type { KickDay, Practice } from '../../schemas/kickDay';
import type { StoreContext } from '../loadStores';

const listPracticesWithoutEntries = weakMapMemoize((day: KickDay): Practice[] =>
  day.practices.filter(({ id }) => !listDayEntries(day).some((entry) => entry.practiceId === id)),
);

/** Removes the record of each practice that is over and has no kick, attempt or recording left. */
export function startPracticeCleanup(context: StoreContext<'kicks' | 'recordings'>): void {
  const { services, kicks, recordings } = context;
  const launchedAt = services.clock.getNow().toISOString();

  function isStale({ id, createdAt, endedAt }: Practice): boolean {
    const isRunning = endedAt === null && createdAt >= launchedAt;
    return (
      !isRunning &&
      !recordings.getState().recordings.some(({ practiceId }) => practiceId === id) &&
      listPracticeEntries(kicks.getState().days, id).length === 0
    );
  }

  function removeStalePractices(day: KickDay): KickDay {
    const stalePractices = listPracticesWithoutEntries(day).filter(isStale);
    if (stalePractices.length === 0) return day;
    return { ...day, practices: day.practices.filter((other) => !stalePractices.includes(other)) };
  }

  function cleanDays(): void {
    const { days, isHistoryLoaded, updateDay } = kicks.getState();
    if (!isHistoryLoaded) return;
    for (const day of days) {
      if (day.practices.length === 0 || removeStalePractices(day) === day) continue;
      updateDay(day.date, removeStalePractices).catch((error) =>
        services.crashReporter.reportError(error, 'remove empty practice'),
      );
    }
  }

  for (const store of [kicks, recordings]) store.subscribe(cleanDays);
  cleanDays();
}
