import { computeDistance } from '../../utils/geometry';
import { interpolate } from '../../utils/statistics';
import { computeCenter, type BodyFrame } from '../estimators/kickView';

// Movements are in trunk lengths, which scale with the kicker's distance from the camera.

/** One ankle against the other, which a shaking camera does not change. */
const STEP_ANKLE_MOVEMENT = 0.17;
/** The point between the ankles, further than a shaking camera moves it. */
const STEP_CENTER_MOVEMENT = 0.25;
/** A walker's feet can keep their image positions for almost this long. */
const MIN_STANCE_DURATION_MS = 350;

/** 1 or more when `frame` is a step away from `stance`. */
function measureMovement(stance: BodyFrame, frame: BodyFrame): number {
  const [from, to] = [stance, frame].map(({ plant, kicking }) => ({
    x: kicking.ankle.x - plant.ankle.x,
    y: kicking.ankle.y - plant.ankle.y,
  }));
  // The pose model can swap the legs of a kicker who has not moved.
  const swapped = { x: -to.x, y: -to.y };
  const ankleMovement = Math.min(computeDistance(from, to), computeDistance(from, swapped));
  const centerMovement = computeDistance(
    computeCenter(stance, 'ankle'),
    computeCenter(frame, 'ankle'),
  );
  const trunkLength = computeDistance(
    computeCenter(stance, 'hip'),
    computeCenter(stance, 'shoulder'),
  );
  return (
    Math.max(ankleMovement / STEP_ANKLE_MOVEMENT, centerMovement / STEP_CENTER_MOVEMENT) /
    trunkLength
  );
}

/** When the kicker leaves the stance of `frames[0]`; null when it is not held for long enough. */
function findStanceEndMs(frames: BodyFrame[]): number | null {
  const [stance] = frames;
  const stepIndex = frames.findIndex((frame) => measureMovement(stance, frame) >= 1);
  if (stepIndex < 0) return null;
  const [before, after] = [frames[stepIndex - 1], frames[stepIndex]];
  if (before.tMs - stance.tMs < MIN_STANCE_DURATION_MS) return null;
  const [low, high] = [measureMovement(stance, before), measureMovement(stance, after)];
  return interpolate(before.tMs, after.tMs, (1 - low) / (high - low));
}

/**
 * Null unless the clip starts with the kicker still. A kicker who then paces back from the ball
 * stands still again, so the first step is the one that ends the last stance.
 */
export function measureFirstStepToContactMs(frames: BodyFrame[]): number | null {
  const approach = frames.filter(({ tMs }) => tMs <= 0);
  let firstStepMs = findStanceEndMs(approach);
  if (firstStepMs === null) return null;
  for (const [index, { tMs }] of approach.entries()) {
    if (tMs > firstStepMs) firstStepMs = findStanceEndMs(approach.slice(index)) ?? firstStepMs;
  }
  return Math.round(-firstStepMs);
}
