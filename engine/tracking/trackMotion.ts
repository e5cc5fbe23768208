import { getLastSample, type PoseSample, type Track } from './Track';
import { computeDistance } from '../../utils/geometry';
import { interpolate } from '../../utils/statistics';
import { selectBetween } from '../../utils/timeSeries';
import type { Region } from '../pose/Region';

// Distances are in region sides, about 2.5 m.

const MIN_MOVING_DISTANCE = 0.03;
const MIN_CROUCHING_ROTATION_RAD = 0.58;
/** A kicker can lean as far as a holder before the first step, but on straight legs. */
const MAX_CROUCHING_HIP_HEIGHT = 0.275;
const MAX_CROUCHING_DISTANCE = 0.06;
const MAX_PROFILE_SHOULDER_WIDTH = 0.09;
const MAX_UPRIGHT_ROTATION_RAD = 0.16;
/** A kicker stands in profile too, but leans or turns before they have gone this far. */
const MIN_CROSSING_DISTANCE = 0.7;
const CROSSING_MS = 1700;
const MAX_POSITION_ERROR = 0.2;
const MAX_SPEED_CHANGE_PER_MS = 0.001;
/** A sprint across the frame, for a person whose speed is not known yet. */
const MAX_SPEED_PER_MS = 0.002;
/** About the difference between a kicker and a kneeling holder. */
const MAX_TURN_RAD = 1;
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

function isBentLow({ pose: { left, right }, region }: PoseSample): boolean {
  const hipHeight = (Math.max(left.ankle.y, right.ankle.y) - region.center.y) / region.sidePx;
  return (
    Math.abs(region.rotationRad) > MIN_CROUCHING_ROTATION_RAD &&
    hipHeight < MAX_CROUCHING_HIP_HEIGHT
  );
}

/** In one place, in all of `samples`: a holder, or a kicker who sets the ball. */
export function isCrouching(samples: PoseSample[]): boolean {
  const isInPlace = (sample: PoseSample): boolean =>
    computeAnkleTravel(samples[0], sample) < MAX_CROUCHING_DISTANCE;
  return samples.every(isBentLow) && samples.every(isInPlace);
}

export function isUprightInProfile({ pose: { left, right }, region }: PoseSample): boolean {
  return (
    Math.abs(region.rotationRad) < MAX_UPRIGHT_ROTATION_RAD &&
    Math.abs(left.shoulder.x - right.shoulder.x) < MAX_PROFILE_SHOULDER_WIDTH * region.sidePx
  );
}

/** Whether `track` ends in a walk from one side of the frame toward the other. */
export function isCrossingFrame(track: Track): boolean {
  const { tMs, region } = getLastSample(track);
  const samples = selectBetween(track, tMs - CROSSING_MS, tMs);
  const distancePx = Math.abs(region.center.x - samples[0].region.center.x);
  return distancePx >= MIN_CROSSING_DISTANCE * region.sidePx && samples.every(isUprightInProfile);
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
export function canContinue(track: Track, { region, tMs }: PoseSample): boolean {
  const last = getLastSample(track);
  const maxSpeed = track.length > 1 ? MAX_SPEED_CHANGE_PER_MS : MAX_SPEED_PER_MS;
  const maxDistancePx = (MAX_POSITION_ERROR + maxSpeed * (tMs - last.tMs)) * region.sidePx;
  // The person has kept their speed or stopped.
  const distancePx = Math.min(
    computeDistance(predictRegion(track, tMs).center, region.center),
    computeDistance(last.region.center, region.center),
  );
  const turnRad = region.rotationRad - last.region.rotationRad;
  return (
    Math.hypot(distancePx / maxDistancePx, turnRad / MAX_TURN_RAD) < 1 &&
    Math.abs(Math.log(last.region.sidePx / region.sidePx)) < MAX_SIDE_LOG_RATIO
  );
}
