import type { KickMatch } from './matchTemplate';
import type { TrackedFrame } from './TrackedKick';
import { computeDistance } from '../../utils/geometry';
import { findBracket, interpolateAt } from '../../utils/timeSeries';

/** The legs over time, one value for each frame. Distances are in leg lengths. */
export interface Swing {
  /** From the match's contact, at normal speed. */
  timesMs: number[];
  /** The kicking ankle above the plant ankle. */
  lift: number[];
  /** The kicking ankle outside the plant ankle. */
  separation: number[];
  /** The kicking ankle above its own knee: from behind, the best sign of knee flexion. */
  shankLift: number[];
  /** From 0 to 1: how surely the model has located the kicking ankle. */
  certainty: number[];
  plantFootX: number[];
  plantFootY: number[];
}

/** In leg lengths. The model often draws a hidden leg on top of the one that it sees. */
const DISTINCT_ANKLE_DISTANCE = 0.2;

function computeCertainty({ plant, kicking }: TrackedFrame, legLengthPx: number): number {
  const distance = computeDistance(plant.ankle, kicking.ankle) / legLengthPx;
  return kicking.ankle.heatmapPeak * Math.min(1, distance / DISTINCT_ANKLE_DISTANCE);
}

export function createSwing(frames: TrackedFrame[], match: KickMatch, legLengthPx: number): Swing {
  const direction = match.foot === 'right' ? 1 : -1;
  const listDistances = (getDistancePx: (frame: TrackedFrame) => number): number[] =>
    frames.map((frame) => getDistancePx(frame) / legLengthPx);
  const listPlantFoot = (axis: 'x' | 'y'): number[] =>
    listDistances(
      ({ plant }) => (plant.ankle[axis] + plant.heel[axis] + plant.foot_index[axis]) / 3,
    );
  return {
    timesMs: frames.map(({ tMs }) => (tMs - match.contactMs) / match.timeScale),
    lift: listDistances(({ plant, kicking }) => plant.ankle.y - kicking.ankle.y),
    separation: listDistances(
      ({ plant, kicking }) => direction * (kicking.ankle.x - plant.ankle.x),
    ),
    shankLift: listDistances(({ kicking }) => kicking.knee.y - kicking.ankle.y),
    certainty: frames.map((frame) => computeCertainty(frame, legLengthPx)),
    plantFootX: listPlantFoot('x'),
    plantFootY: listPlantFoot('y'),
  };
}

export function sampleSwing(swing: Swing, signal: keyof Swing, tMs: number): number {
  return interpolateAt(swing[signal], findBracket(swing.timesMs, tMs));
}

export function computePlantFootTravel(swing: Swing, fromMs: number, toMs: number): number {
  return Math.hypot(
    sampleSwing(swing, 'plantFootX', toMs) - sampleSwing(swing, 'plantFootX', fromMs),
    sampleSwing(swing, 'plantFootY', toMs) - sampleSwing(swing, 'plantFootY', fromMs),
  );
}
