import { CLIP_REFUSAL_MESSAGES } from '../../domain/clips/clipRefusal';
import { listNewKicks, listRecordingKicks } from '../../domain/kicks/recordingKicks';
import type { KickDay } from '../../schemas/kickDay';
import type { Recording } from '../../schemas/recording';
import { formatCount } from '../../utils/formatCount';

interface RecordingRow {
  recording: Recording;
  subtitle: string;
  /** Whether it has been tried, and its scan has left no kick to try. */
  isFinished: boolean;
}

export function buildRecordingRow(recording: Recording, days: readonly KickDay[]): RecordingRow {
  const { durationMs, foundKicks, refusalCode } = recording;
  const savedKicks = listRecordingKicks(days, recording).filter((kick) => kick.measurements);
  const savedCount = savedKicks.length;
  const newCount = listNewKicks(foundKicks ?? [], savedKicks).length;
  const isTried = savedCount > 0 || refusalCode !== null;
  // A trim that was refused with `no_kick` may have missed the kick that the scan found.
  const refusedCount = refusalCode && refusalCode !== 'no_kick' ? 1 : 0;

  let status = refusalCode ? CLIP_REFUSAL_MESSAGES[refusalCode] : 'Ready to trim';
  if (savedCount > 0)
    status = `${savedCount} of ${formatCount(savedCount + newCount, 'kick')} analysed`;
  return {
    recording,
    subtitle: `${formatCount(Math.round(durationMs / 1000), 'second')} · ${status}`,
    isFinished: foundKicks !== null && isTried && newCount <= refusedCount,
  };
}
