import type { KickMatch } from './matchTemplate';
import { computePlantFootTravel, sampleSwing, type Swing } from './swing';
import { clamp } from '../../utils/clamp';
import { computeMedian } from '../../utils/statistics';
import { listTimesMs } from '../../utils/timeSeries';

/** The kicking ankle's path down to the ball and up again, in leg lengths. */
interface Arc {
  contactLift: number;
  downswing: number;
  upswing: number;
  plantFootTravel: number;
  separation: number;
}

/** A track that is shorter on either side of contact lacks the plant or the follow-through. */
const MIN_COVERAGE_MS = 170;
/** The ball is on the ground or a tee. */
const MAX_CONTACT_LIFT = 0.35;
const MIN_SWING = 0.15;
/** Within the model's error of no movement. */
const NEGLIGIBLE_SWING = 0.03;

/** Each measure counts not at all at its first value, and in full from its second. */
const ARC_RAMPS: [keyof Arc, number, number][] = [
  ['downswing', 0.08, 0.2],
  ['upswing', 0, 0.55],
  // A runner's feet are both in the air as they pass, and closer than with a ball beside them.
  ['plantFootTravel', 0.24, 0.12],
  ['separation', 0.13, 0.26],
];
const PLANT_DURATION_MS = 150;

// In units of the template's score.
export const MIN_KICK_EVIDENCE = 7;
/** From behind, a runner's stride can draw a full arc, so no arc is enough by itself. */
const FULL_ARC_EVIDENCE = 5;
/** For a foot that only falls or only rises, as in a chip, a step down or a pitcher's leg lift. */
const ONE_SIDED_ARC_EVIDENCE = -5.5;

function measureArc(swing: Swing, contactMs: number): Arc {
  const listValues = (signal: keyof Swing, fromMs: number, toMs: number): number[] =>
    listTimesMs(fromMs, toMs, 10).map((tMs) => sampleSwing(swing, signal, contactMs + tMs));
  const getContactValue = (signal: keyof Swing): number => Math.min(...listValues(signal, -30, 30));
  const getBackswingValue = (signal: keyof Swing): number =>
    Math.max(...listValues(signal, -170, -30));
  const contactLift = Math.max(0, getContactValue('lift'));
  return {
    contactLift,
    // Both must fall: a marcher's ankle drops as far, under a shank that stays upright.
    downswing: Math.min(
      getBackswingValue('lift') - contactLift,
      getBackswingValue('shankLift') - getContactValue('shankLift'),
    ),
    upswing: Math.max(...listValues('lift', 30, 330)) - contactLift,
    plantFootTravel: computeMedian(
      listTimesMs(-80, -20, 20).map((tMs) =>
        computePlantFootTravel(swing, contactMs + tMs, contactMs + tMs + PLANT_DURATION_MS),
      ),
    ),
    separation: sampleSwing(swing, 'separation', contactMs),
  };
}

/** The whole body's match with the template and the arc of the foot make up for each other. */
export function computeKickEvidence(swing: Swing, contactMs: number, match: KickMatch): number {
  const { timesMs } = swing;
  const coverageMs = Math.min(contactMs - timesMs[0], timesMs[timesMs.length - 1] - contactMs);
  if (coverageMs < MIN_COVERAGE_MS) return -Infinity;
  const arc = measureArc(swing, contactMs);
  if (arc.contactLift > MAX_CONTACT_LIFT || Math.max(arc.downswing, arc.upswing) < MIN_SWING)
    return -Infinity;
  const arcFraction = ARC_RAMPS.reduce(
    (product, [measure, none, full]) =>
      product * clamp((arc[measure] - none) / (full - none), 0, 1),
    1,
  );
  // Any raised foot fits the straight-on template, so its score counts only with the arc.
  if (match.style === 'straight_on') return (match.score + FULL_ARC_EVIDENCE) * arcFraction;
  const isOneSided = Math.min(arc.downswing, arc.upswing) < NEGLIGIBLE_SWING;
  return match.score + (isOneSided ? ONE_SIDED_ARC_EVIDENCE : FULL_ARC_EVIDENCE * arcFraction);
}
