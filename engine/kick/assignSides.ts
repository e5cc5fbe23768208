import { findSwaps } from './findSwaps';
import type { KickHypothesis } from './matchTemplate';
import type { TrackedFrame } from './TrackedKick';
import { OTHER_FOOT } from '../../schemas/terms';
import { computeDistance } from '../../utils/geometry';
import { computeMean } from '../../utils/statistics';
import { findBracket, interpolateAt } from '../../utils/timeSeries';
import { createSide, LEG_JOINTS, type SideJoint } from '../pose/Pose';
import { getLegLengthPx, type PoseSample, type Track } from '../tracking/Track';

// Costs are in leg lengths of joint movement.

/** For overruling the model's labels on one frame. */
const LEG_LABEL_COST = 0.04;
const TRUNK_LABEL_COST = 0.2;
/** Over a longer gap between samples, nearness says less and less about identity. */
const CONTINUITY_MS = 60;

/**
 * How strongly the kicking ankle is expected above the plant ankle, and outside it, at each time
 * from contact: it pushes off, swings back and up, passes beside the plant foot, and rises again.
 */
const SWING_TIMES_MS = [-450, -350, -230, -140, -60, 0, 60, 130, 250, 450];
const ABOVE_WEIGHTS = [0, -0.5, 0, 1, 1.5, 0, 1.5, 1.5, 1, 0];
const OUTSIDE_WEIGHTS = [0, 0, -0.2, -0.5, 0, 1.5, 0.7, 0, 0, 0];

function computeChangeCost(from: PoseSample, to: PoseSample, joints: SideJoint[]): number {
  const extraDistancesPx = joints.map((joint) => {
    const [a, b] = [from.pose.left[joint], from.pose.right[joint]];
    const [c, d] = [to.pose.left[joint], to.pose.right[joint]];
    return (
      computeDistance(a, d) + computeDistance(b, c) - computeDistance(a, c) - computeDistance(b, d)
    );
  });
  const weight = Math.min(1, CONTINUITY_MS / (to.tMs - from.tMs)) ** 3;
  return (weight * computeMean(extraDistancesPx)) / getLegLengthPx(to);
}

function computeLegSwapCost(
  sample: PoseSample,
  { foot, contactMs, timeScale }: KickHypothesis,
): number {
  const kicking = sample.pose[foot].ankle;
  const plant = sample.pose[OTHER_FOOT[foot]].ankle;
  const bracket = findBracket(SWING_TIMES_MS, (sample.tMs - contactMs) / timeScale);
  const agreementPx =
    interpolateAt(ABOVE_WEIGHTS, bracket) * (plant.y - kicking.y) +
    interpolateAt(OUTSIDE_WEIGHTS, bracket) *
      (sample.pose.right.ankle.x - sample.pose.left.ankle.x);
  return LEG_LABEL_COST + agreementPx / getLegLengthPx(sample);
}

/** Names each side of the body for its part in the kick, undoing the model's left-right swaps. */
export function assignSides(track: Track, match: KickHypothesis): TrackedFrame[] {
  function listSwaps(joints: SideJoint[], getSwapCost: (sample: PoseSample) => number): boolean[] {
    return findSwaps(
      track.map((sample, index) => ({
        swapCost: getSwapCost(sample),
        changeCost: index > 0 ? computeChangeCost(track[index - 1], sample, joints) : 0,
      })),
    );
  }
  const trunkSwaps = listSwaps(['shoulder', 'elbow', 'hip'], () => TRUNK_LABEL_COST);
  const legSwaps = listSwaps(['knee', 'ankle'], (sample) => computeLegSwapCost(sample, match));

  return track.map(({ frameIndex, tMs, pose }, index) => {
    const [kicking, plant] = [pose[match.foot], pose[OTHER_FOOT[match.foot]]];
    const isSwapped = (joint: SideJoint): boolean =>
      (LEG_JOINTS.some((legJoint) => legJoint === joint) ? legSwaps : trunkSwaps)[index];
    return {
      frameIndex,
      tMs,
      nose: pose.nose,
      plant: createSide((joint) => (isSwapped(joint) ? kicking : plant)[joint]),
      kicking: createSide((joint) => (isSwapped(joint) ? plant : kicking)[joint]),
      candidates: pose.candidates,
    };
  });
}
