import type { LevelKick } from './levelKick';
import { computeAngleDeg } from '../../utils/geometry';
import { findMaxBy } from '../../utils/statistics';
import type { BallAnalysis } from '../ball/followBall';

/** From the vertical. A soccer-style kicker tilts the plant leg further, and a punter does not. */
const MAX_PLANT_LEG_TILT_DEG = 25;

/** From behind, a punter moves like a straight-on kicker, but no ball lay on the ground. */
export function isPunt(
  { frames, eventsMs }: LevelKick,
  { hasEmptyLaunchSpot }: Pick<BallAnalysis, 'hasEmptyLaunchSpot'>,
): boolean {
  const { hip, ankle } = findMaxBy(frames, ({ tMs }) => -Math.abs(tMs - eventsMs.contact)).plant;
  const tiltDeg = computeAngleDeg(hip, ankle, { x: ankle.x, y: hip.y });
  return hasEmptyLaunchSpot && tiltDeg < MAX_PLANT_LEG_TILT_DEG;
}
