import type { ContainerInfo } from './readClipInfo';
import type { TimeRange } from '../../domain/clipLimits';
import { ClipRefusedError } from '../../domain/clipRefusal';

/**
 * When the frames that start inside `range` are displayed, on a player's clock. A cut between two
 * frames would make an encoder repeat or shorten the first one.
 */
export function snapToFrames(range: TimeRange, clip: ContainerInfo): TimeRange {
  const findNextFrameMs = (timeMs: number): number =>
    // Rounded, because callers hold frame times in whole milliseconds.
    clip.timestampsMs.find((frameMs) => Math.round(frameMs) >= Math.round(timeMs)) ??
    clip.durationMs;

  const startMs = findNextFrameMs(range.startMs);
  const endMs = findNextFrameMs(range.endMs);
  if (endMs <= startMs) throw new ClipRefusedError('too_short');
  return { startMs: clip.firstFrameMs + startMs, endMs: clip.firstFrameMs + endMs };
}
