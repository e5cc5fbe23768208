import type { KickScan } from './useKickScan';
import { CLIP_REFUSAL_MESSAGES } from '../../domain/clips/clipRefusal';
import { ACTIVITY_WORDING } from '../../domain/kicks/activityWording';
import type { TrackingResult } from '../../state/tracking/trackStoredKick';
import { formatCount } from '../../utils/formatCount';

export function describeScan({ kicks, newKicks, isScanning }: KickScan): string {
  if (kicks.length === 0)
    return isScanning ? 'Looking for kicks…' : 'Trim to one kick: 1 to 10 seconds.';
  const found = `${formatCount(kicks.length, 'kick')} found`;
  const savedCount = kicks.length - newKicks.length;
  if (isScanning) return `${found} so far…`;
  return savedCount > 0 ? `${found}, ${savedCount} already analysed` : found;
}

/** The label of the button that analyses every new kick; null when there is no use for one. */
export function describeAnalyzeAll(
  { kicks, newKicks, isScanning }: KickScan,
  queueCapacity: number,
): string | null {
  if (Math.min(newKicks.length, queueCapacity) < 2) return null;
  if (queueCapacity < newKicks.length) return `Analyse the first ${queueCapacity}: today’s limit`;
  if (isScanning) return 'Analyse all';
  return `Analyse ${newKicks.length < kicks.length ? 'the other' : 'all'} ${newKicks.length}`;
}

/** Why a range gave no kick, in the user's words; null when it gave one or was cancelled. */
export function describeRejection(result: TrackingResult): string | null {
  if (result.status === 'refused') return CLIP_REFUSAL_MESSAGES[result.code];
  return result.status === 'daily_limit_reached'
    ? ACTIVITY_WORDING.daily_limit_reached.title
    : null;
}
