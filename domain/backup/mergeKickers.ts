import type { BackupKicker } from '../../schemas/backup';
import type { Kicker } from '../../schemas/kicker';
import { createUniqueName } from '../kickers/kickerNames';

function listIds({ id, aliasIds = [] }: BackupKicker): string[] {
  return [id, ...aliasIds];
}

/** Kickers match by id and never by name: two people can share one. */
export function findSameKicker(
  kickers: readonly Kicker[],
  backupKicker: BackupKicker,
): Kicker | undefined {
  const backupIds = listIds(backupKicker);
  return kickers.find((kicker) => listIds(kicker).some((id) => backupIds.includes(id)));
}

/** One person who answered the questions on two phones has two ids. Only the user can tell. */
export function isKickerAmbiguous(
  kickers: readonly Kicker[],
  backupKickers: readonly BackupKicker[],
): boolean {
  return (
    kickers.length === 1 && backupKickers.length === 1 && !findSameKicker(kickers, backupKickers[0])
  );
}

/** Makes two records one kicker, with this phone's answers and the plan that was started first. */
export function linkKicker(kicker: Kicker, backupKicker: BackupKicker): Kicker {
  const { plan } = backupKicker;
  const isBackupPlanFirst =
    plan.isStarted && (!kicker.plan.isStarted || plan.startDate < kicker.plan.startDate);
  return {
    ...kicker,
    aliasIds: [...(kicker.aliasIds ?? []), ...listIds(backupKicker)],
    name: kicker.name || backupKicker.name,
    answers: { ...backupKicker.answers, ...kicker.answers },
    plan: isBackupPlanFirst ? { ...plan, weeks: kicker.plan.weeks } : kicker.plan,
  };
}

/** Adds each unknown kicker, without consent. A known one gains only ticked days. */
export function mergeKickers(
  kickers: readonly Kicker[],
  backupKickers: readonly BackupKicker[],
): Kicker[] {
  const mergedKickers = [...kickers];
  for (const backupKicker of backupKickers) {
    const kicker = findSameKicker(mergedKickers, backupKicker);
    if (kicker) {
      const dates = new Set([...kicker.practiceDates, ...backupKicker.practiceDates]);
      mergedKickers[mergedKickers.indexOf(kicker)] = {
        ...kicker,
        practiceDates: [...dates].sort(),
      };
    } else {
      const names = mergedKickers.map(({ name }) => name);
      mergedKickers.push({
        ...backupKicker,
        name: createUniqueName(backupKicker.name, names),
        consent: null,
      });
    }
  }
  return mergedKickers;
}
