import { MIN_TRIM_DURATION_MS, type TimeRange } from '../../domain/clips/clipLimits';
import { clamp } from '../../utils/clamp';
import type { Size } from '../FrameSource';
import { isFullBody } from '../kick/bodyVisibility';
import type { KickCandidate } from '../kick/findCandidates';
import { getLastSample } from '../tracking/Track';

interface TrimLimits {
  /** Infinite where there is no such kick. */
  previousContactMs: number;
  nextContactMs: number;
  clipEndMs: number;
}

/** From the stance to contact. */
export const MAX_LEAD_MS = 2100;
/** From contact until the ball has reached the uprights. */
export const MAX_TAIL_MS = 3000;
const MIN_MARGIN_MS = MIN_TRIM_DURATION_MS / 2;

/** A valid trim of one kick and its flight, which starts once the whole kicker is in view. */
export function proposeTrim(
  { track, match: { contactMs } }: KickCandidate,
  frameSize: Size,
  limits: TrimLimits,
): TimeRange {
  const entries = track.filter(
    ({ tMs }, index) =>
      index === 0 || (tMs < contactMs && !isFullBody(track[index - 1], frameSize)),
  );
  const earliestMs = Math.max(getLastSample(entries).tMs, limits.previousContactMs + MIN_MARGIN_MS);
  const latestMs = limits.nextContactMs - MIN_MARGIN_MS;
  const leadMs = clamp(contactMs - earliestMs, MIN_MARGIN_MS, MAX_LEAD_MS);
  const tailMs = clamp(latestMs - contactMs, MIN_MARGIN_MS, MAX_TAIL_MS);
  const clipEndMs = Math.max(Math.floor(limits.clipEndMs), MIN_TRIM_DURATION_MS);
  const startMs = clamp(Math.floor(contactMs - leadMs), 0, clipEndMs - MIN_TRIM_DURATION_MS);
  return {
    startMs,
    endMs: clamp(Math.ceil(contactMs + tailMs), startMs + MIN_TRIM_DURATION_MS, clipEndMs),
  };
}
