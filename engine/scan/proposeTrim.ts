import { MIN_TRIM_DURATION_MS, type TimeRange } from '../../domain/clips/clipLimits';
import { clamp } from '../../utils/clamp';
import type { FrameSource } from '../FrameSource';
import { isFullBody } from '../kick/bodyVisibility';
import type { KickCandidate } from '../kick/findCandidates';
import type { ScannedKick } from '../KickEngine';
import { getLastSample } from '../tracking/Track';

/** From the stance to the landing, and under 3 s in all, which has the smallest frame budget. */
const MAX_LEAD_MS = 2100;
const MAX_TAIL_MS = 800;
const MIN_MARGIN_MS = MIN_TRIM_DURATION_MS / 2;

/** A valid trim around a kick, kept to where the kicker is in view and clear of the kick before. */
export function proposeTrim(
  { track, match }: KickCandidate,
  previousKick: ScannedKick | undefined,
  { frameSize, timestampsMs }: Pick<FrameSource, 'frameSize' | 'timestampsMs'>,
): TimeRange {
  const { contactMs } = match;
  const entries = track.filter(
    ({ tMs }, index) =>
      index === 0 || (tMs < contactMs && !isFullBody(track[index - 1], frameSize)),
  );
  const earliestMs = Math.max(
    getLastSample(entries).tMs,
    previousKick ? previousKick.contactMs + MIN_MARGIN_MS : 0,
  );
  const leadMs = clamp(contactMs - earliestMs, MIN_MARGIN_MS, MAX_LEAD_MS);
  const tailMs = clamp(getLastSample(track).tMs - contactMs, MIN_MARGIN_MS, MAX_TAIL_MS);
  const clipEndMs = Math.max(
    Math.floor(timestampsMs[timestampsMs.length - 1]),
    MIN_TRIM_DURATION_MS,
  );
  const startMs = clamp(Math.floor(contactMs - leadMs), 0, clipEndMs - MIN_TRIM_DURATION_MS);
  return {
    startMs,
    endMs: clamp(Math.ceil(contactMs + tailMs), startMs + MIN_TRIM_DURATION_MS, clipEndMs),
  };
}
