import { createTestAnalysis } from './createTestAnalysis';
import { estimateFlight } from '../../engine/ball/estimateFlight';
import type { KickAnalysis } from '../../schemas/analysis';
import { simulateKick } from '../flight/simulateKick';

/** A make, well inside the posts. */
export const SIMULATED_MAKE = simulateKick(4);

/** `createTestAnalysis` with the flight of `SIMULATED_MAKE`. */
export function createFlightAnalysis({ hasUprights = true } = {}): KickAnalysis {
  const analysis = createTestAnalysis();
  const { track } = SIMULATED_MAKE;
  const ballTrack = {
    ...track,
    path: track.path.map((point) => ({ ...point, tMs: point.tMs + analysis.eventsMs.contact })),
    uprights: hasUprights ? track.uprights : null,
  };
  return { ...analysis, ballTrack, flight: estimateFlight(ballTrack) };
}
