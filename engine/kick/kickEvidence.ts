import type { KickMatch } from './matchTemplate';
import { computePlantFootTravel, sampleSwing, type Swing } from './swing';
import { clamp } from '../../domain/clamp';
import { listTimesMs } from '../math/timeSeries';

/** The kicking ankle's path down to the ball and up again, in leg lengths. */
interface Arc {
  contactLift: number;
  downswing: number;
  upswing: number;
  plantFootTravel: number;
}

/** The ball is on the ground or a tee. */
const MAX_CONTACT_LIFT = 0.35;
const MIN_SWING = 0.15;

/** An arc of this size over a still plant foot is a kick in any style. */
const FULL_DOWNSWING = 0.2;
const FULL_UPSWING = 0.55;
const STILL_FOOT_TRAVEL = 0.12;

/** In units of the template's score. */
const FULL_ARC_EVIDENCE = 13;
export const MIN_KICK_EVIDENCE = 9;

function measureArc(swing: Swing, contactMs: number): Arc {
  const listLifts = (fromMs: number, toMs: number): number[] =>
    listTimesMs(fromMs, toMs, 10).map((tMs) => sampleSwing(swing, 'lift', contactMs + tMs));
  const contactLift = Math.min(...listLifts(-30, 30));
  return {
    contactLift,
    downswing: Math.max(...listLifts(-170, -30)) - contactLift,
    upswing: Math.max(...listLifts(30, 330)) - contactLift,
    plantFootTravel: computePlantFootTravel(swing, contactMs - 60, contactMs + 60),
  };
}

/** The whole body's match with the template and the arc of the foot make up for each other. */
export function computeKickEvidence(swing: Swing, contactMs: number, match: KickMatch): number {
  const { contactLift, downswing, upswing, plantFootTravel } = measureArc(swing, contactMs);
  if (contactLift > MAX_CONTACT_LIFT || Math.max(downswing, upswing) < MIN_SWING) return -Infinity;
  const arcFraction =
    clamp(downswing / FULL_DOWNSWING, 0, 1) *
    clamp(upswing / FULL_UPSWING, 0, 1) *
    clamp(2 - plantFootTravel / STILL_FOOT_TRAVEL, 0, 1);
  // Any raised foot fits the straight-on template, so its score counts only with the arc.
  const templateEvidence = match.style === 'soccer' ? match.score : match.score * arcFraction;
  return templateEvidence + FULL_ARC_EVIDENCE * arcFraction;
}
