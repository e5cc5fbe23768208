import type { BackupDay } from '../../schemas/backup';
import type { Kick } from '../../schemas/kick';
import type { KickDay } from '../../schemas/kickDay';
import type { Kicker } from '../../schemas/kicker';
import type { LocalDate } from '../../utils/localDate';
import { isClearedToSend } from '../kicks/consent';
import { upsertKick } from '../kicks/kickDays';
import { failInterruptedKick, transitionKick } from '../kicks/kickStates';
import { findKickAt, getContactMs, listRecordingKicks } from '../kicks/recordingKicks';

export function listNewRows<Row extends { id: string }>(
  rows: readonly Row[],
  backupRows: readonly Row[],
): Row[] {
  const ids = new Set(rows.map(({ id }) => id));
  return backupRows.filter(({ id }) => !ids.has(id));
}

/** Newest first. */
function mergeRows<Row extends { id: string; createdAt: string }>(
  rows: Row[],
  backupRows: Row[],
): Row[] {
  return [...rows, ...listNewRows(rows, backupRows)].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

/** A restore sends nothing: the user may have deleted an unsent kick in order to withhold it. */
function suspendKick(backupKick: Kick, kickers: readonly Kicker[]): Kick {
  let kick = failInterruptedKick({ ...backupKick, remoteJobId: null });
  if (kick.status === 'scoring') kick = transitionKick(kick, 'expire_job');
  if (kick.status === 'done' || !isClearedToSend(kick, kickers)) return kick;
  return { ...kick, status: 'failed', errorCode: 'restored' };
}

/** A kick that was analysed twice, as on two phones, has two ids. */
function hasSameKick(day: KickDay, kick: Kick): boolean {
  const recordingKicks = listRecordingKicks([day], { id: kick.recordingId, localDate: day.date });
  return findKickAt(recordingKicks, getContactMs(kick)) !== undefined;
}

/** A restored kick counts against the daily limit through its row again. */
function subtractScoredDates(deletedScoredDates: LocalDate[], restoredKicks: Kick[]): LocalDate[] {
  const dates = [...deletedScoredDates];
  for (const { scoredDate } of restoredKicks) {
    const index = dates.findIndex((date) => date === scoredDate);
    if (index >= 0) dates.splice(index, 1);
  }
  return dates;
}

/** Adds the rows that `day` lacks. A row that both have stays as it is, unless it is damaged. */
export function mergeDay(day: KickDay, backupDay: BackupDay, kickers: readonly Kicker[]): KickDay {
  const newKicks = listNewRows(day.kicks, backupDay.kicks)
    .filter((kick) => !hasSameKick(day, kick))
    .map((kick) => suspendKick(kick, kickers));
  const newIds = new Set(newKicks.map(({ id }) => id));
  return {
    ...newKicks.reduce(upsertKick, day),
    practices: mergeRows(day.practices, backupDay.practices),
    attempts: mergeRows(day.attempts, backupDay.attempts),
    damagedKicks: day.damagedKicks.filter(({ id }) => !newIds.has(id)),
    deletedKickIds: day.deletedKickIds.filter((id) => !newIds.has(id)),
    deletedScoredDates: subtractScoredDates(day.deletedScoredDates, newKicks),
  };
}
