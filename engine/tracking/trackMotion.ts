import { getLastSample, type PoseSample, type Track } from './Track';
import { computeDistance } from '../../utils/geometry';
import { interpolate } from '../../utils/statistics';
import type { Region } from '../pose/Region';

// Distances are in region sides, about 2.5 m.

const MIN_MOVING_DISTANCE = 0.03;
/** A sprint across the frame for one sparse interval. */
const MAX_STEP_DISTANCE = 0.6;
const MAX_SIDE_LOG_RATIO = 0.35;

/** How far the faster ankle went, in region sides. */
export function computeAnkleTravel(from: PoseSample, to: PoseSample): number {
  const distancePx = Math.max(
    computeDistance(from.pose.left.ankle, to.pose.left.ankle),
    computeDistance(from.pose.right.ankle, to.pose.right.ankle),
  );
  return distancePx / to.region.sidePx;
}

export function isMoving(track: Track): boolean {
  const [from, to] = track.slice(-2);
  return !to || computeAnkleTravel(from, to) > MIN_MOVING_DISTANCE;
}

export function predictRegion(track: Track, tMs: number): Region {
  const [from, to] = track.slice(-2);
  if (!to) return from.region;
  const fraction = (tMs - from.tMs) / (to.tMs - from.tMs);
  // Only x has momentum: the hips bob up and down with each stride.
  const x = interpolate(from.region.center.x, to.region.center.x, fraction);
  // The model copes better with a tight region than with one that takes in a neighbour.
  const sidePx = Math.min(from.region.sidePx, to.region.sidePx);
  return { ...to.region, center: { x, y: to.region.center.y }, sidePx };
}

/** False when no one moves or grows so fast: `sample` is another person, or follows a cut. */
export function canContinue(track: Track, { region }: PoseSample): boolean {
  const lastRegion = getLastSample(track).region;
  return (
    computeDistance(lastRegion.center, region.center) < MAX_STEP_DISTANCE * region.sidePx &&
    Math.abs(Math.log(lastRegion.sidePx / region.sidePx)) < MAX_SIDE_LOG_RATIO
  );
}
