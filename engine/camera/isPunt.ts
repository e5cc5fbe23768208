import type { LevelKick } from './levelKick';
import { computeAngleDeg } from '../../utils/geometry';
import { selectNearest } from '../../utils/timeSeries';
import type { BallAnalysis } from '../ball/followBall';

/** From the vertical. A soccer-style kicker tilts the plant leg further, and a punter does not. */
const MAX_PLANT_LEG_TILT_DEG = 25;

/** From behind, a punter moves like a straight-on kicker, but no ball lay on the ground. */
export function isPunt(
  { frames, eventsMs }: LevelKick,
  { hasEmptyLaunchSpot }: Pick<BallAnalysis, 'hasEmptyLaunchSpot'>,
): boolean {
  const { hip, ankle } = selectNearest(frames, eventsMs.contact, 1)[0].plant;
  const tiltDeg = computeAngleDeg(hip, ankle, { x: ankle.x, y: hip.y });
  return hasEmptyLaunchSpot && tiltDeg < MAX_PLANT_LEG_TILT_DEG;
}
