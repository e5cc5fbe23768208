import { listWindowFrames, MEDIUM_INTERVAL_MS, SPARSE_INTERVAL_MS } from '../kick/framePlan';

/** From contact, the frame that shows the background: the ball is still on its spot. */
export const BACKGROUND_MS = -90;
/** The kicker covers another part of the background, and a holder has already set the ball. */
export const EARLIER_BACKGROUND_MS = -290;
/** From contact: the ball has left the foot. */
export const MIN_FLIGHT_MS = 70;

/** On the grid of the tracked frames, where the camera's shift is measured and not interpolated. */
const FLIGHT_WINDOWS = [
  { startMs: MIN_FLIGHT_MS, endMs: 470, intervalMs: MEDIUM_INTERVAL_MS },
  { startMs: 510, endMs: 3300, intervalMs: SPARSE_INTERVAL_MS },
];

/** The frames in which the ball may be looked for. */
export function listFlightTimesMs(timestampsMs: readonly number[], contactMs: number): number[] {
  return listWindowFrames(timestampsMs, { contactMs, timeScale: 1 }, FLIGHT_WINDOWS)
    .map((frameIndex) => timestampsMs[frameIndex])
    .filter((tMs) => tMs > contactMs + MIN_FLIGHT_MS / 2);
}
