import type { KickMatch } from './matchTemplate';
import { computePlantFootTravel, sampleSwing, type Swing } from './swing';
import { clamp } from '../../domain/clamp';
import { computeMedian } from '../math/statistics';
import { listTimesMs } from '../math/timeSeries';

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

/** An arc of this size over a still plant foot is a kick in any style. */
const FULL_DOWNSWING = 0.2;
const FULL_UPSWING = 0.55;
const STILL_FOOT_TRAVEL = 0.12;
const PLANT_DURATION_MS = 150;
/** A runner's feet pass closer than this; a kicker's have half the ball between them. */
const STRIDE_SEPARATION = 0.13;

/** In units of the template's score. */
const FULL_ARC_EVIDENCE = 13;
export const MIN_KICK_EVIDENCE = 9;

function measureArc(swing: Swing, contactMs: number): Arc {
  const listLifts = (fromMs: number, toMs: number): number[] =>
    listTimesMs(fromMs, toMs, 10).map((tMs) => sampleSwing(swing, 'lift', contactMs + tMs));
  const contactLift = Math.max(0, Math.min(...listLifts(-30, 30)));
  return {
    contactLift,
    downswing: Math.max(...listLifts(-170, -30)) - contactLift,
    upswing: Math.max(...listLifts(30, 330)) - contactLift,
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
  const { contactLift, downswing, upswing, plantFootTravel, separation } = measureArc(
    swing,
    contactMs,
  );
  if (contactLift > MAX_CONTACT_LIFT || Math.max(downswing, upswing) < MIN_SWING) return -Infinity;
  const arcFraction =
    clamp(downswing / FULL_DOWNSWING, 0, 1) *
    clamp(upswing / FULL_UPSWING, 0, 1) *
    clamp(separation / STRIDE_SEPARATION - 1, 0, 1) *
    clamp(2 - plantFootTravel / STILL_FOOT_TRAVEL, 0, 1);
  // Any raised foot fits the straight-on template, so its score counts only with the arc.
  const templateEvidence = match.style === 'soccer' ? match.score : match.score * arcFraction;
  return templateEvidence + FULL_ARC_EVIDENCE * arcFraction;
}
