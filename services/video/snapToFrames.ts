import type { ContainerInfo } from './readClipInfo';
import type { TimeRange } from '../../domain/clips/clipLimits';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';

/** From the start of one frame to the end of another, on a player's clock. */
export interface FrameRange extends TimeRange {
  frameCount: number;
}

/** Selects the frames that start inside `range`. */
export function snapToFrames(range: TimeRange, clip: ContainerInfo): FrameRange {
  const countFramesBefore = (timeMs: number): number =>
    // Rounded, because callers hold frame times in whole milliseconds.
    clip.timestampsMs.filter((frameMs) => Math.round(frameMs) < Math.round(timeMs)).length;

  const startIndex = countFramesBefore(range.startMs);
  const endIndex = countFramesBefore(range.endMs);
  if (endIndex <= startIndex) throw new ClipRefusedError('too_short');
  return {
    startMs: clip.firstFrameMs + clip.timestampsMs[startIndex],
    endMs: clip.firstFrameMs + (clip.timestampsMs[endIndex] ?? clip.durationMs),
    frameCount: endIndex - startIndex,
  };
}
