import type { KickScan } from './useKickScan';
import type { TimeRange } from '../../domain/clips/clipLimits';
import { CLIP_REFUSAL_MESSAGES } from '../../domain/clips/clipRefusal';
import { containsTime } from '../../domain/clips/trimRange';
import { KICK_ERROR_MESSAGES } from '../../state/kicks/describeActivity';
import type { TrackingOutcome } from '../../state/kicks/KickState';
import { formatCount } from '../../utils/formatCount';

type ScanResult = Pick<KickScan, 'kicks' | 'status'>;

/** Setting up a ball and kicking it again takes longer than this. */
const MIN_KICK_INTERVAL_MS = 5_000;

export function describeScan({ kicks, status }: ScanResult): string {
  const found = `${formatCount(kicks.length, 'kick')} found`;
  if (status === 'scanning') return kicks.length > 0 ? `${found} so far…` : 'Looking for kicks…';
  return kicks.length > 0 ? found : 'Trim to one kick: 1 to 10 seconds.';
}

/** Whether removing the recording after tracking `ranges` could lose a kick. */
export function mayHoldOtherKicks(
  { kicks, status }: ScanResult,
  ranges: TimeRange[],
  durationMs: number,
): boolean {
  const isSelected = (timeMs: number): boolean =>
    ranges.some((range) => containsTime(range, timeMs));
  if (kicks.some(({ contactMs }) => !isSelected(contactMs))) return true;
  const selectedMs = ranges.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
  return status !== 'finished' && durationMs - selectedMs > MIN_KICK_INTERVAL_MS;
}

/** Why a range gave no kick, in the user's words; null when it gave one or was cancelled. */
export function describeRejection(outcome: TrackingOutcome): string | null {
  if (outcome.status === 'refused') return CLIP_REFUSAL_MESSAGES[outcome.code];
  return outcome.status === 'daily_limit_reached' ? KICK_ERROR_MESSAGES.daily_limit_reached : null;
}
