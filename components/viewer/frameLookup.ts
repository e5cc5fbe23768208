import type { KickAnalysis, PoseFrame } from '../../schemas/analysis';
import { EVENT_KEYS, type Phase } from '../../schemas/terms';
import { findNearestIndex } from '../../utils/timeSeries';

/** Where the follow-through shows best: the leg is near the top of its swing. */
const FOLLOW_THROUGH_OFFSET_MS = 200;

/** The index of the frame on screen at `timeMs`: the last one that starts at or before it. */
export function findFrameIndex(frames: readonly PoseFrame[], timeMs: number): number {
  let low = 0;
  let high = frames.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (frames[middle].tMs <= timeMs) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function findNearestFrame(frames: readonly PoseFrame[], timeMs: number): PoseFrame {
  const index = findFrameIndex(frames, timeMs);
  const neighbours = frames.slice(index, index + 2);
  const timesMs = neighbours.map(({ tMs }) => tMs);
  return neighbours[findNearestIndex(timesMs, timeMs)];
}

/** The representative frame of `phase`, or null when the clip has none in that phase. */
export function findPhaseFrame({ frames, eventsMs }: KickAnalysis, phase: Phase): PoseFrame | null {
  const phaseFrames = frames.filter((frame) => frame.phase === phase);
  if (phaseFrames.length === 0) return null;
  if (phase === 'follow_through') {
    return findNearestFrame(phaseFrames, eventsMs.contact + FOLLOW_THROUGH_OFFSET_MS);
  }
  const eventKey = EVENT_KEYS.find((key) => key === phase);
  return eventKey
    ? findNearestFrame(phaseFrames, eventsMs[eventKey])
    : phaseFrames[Math.floor(phaseFrames.length / 2)];
}
