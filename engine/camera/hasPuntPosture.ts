import type { LevelKick } from './levelKick';
import { computeAngleDeg } from '../../utils/geometry';
import { selectNearest } from '../../utils/timeSeries';

/** From the vertical. A soccer-style kicker tilts the plant leg further, and a punter does not. */
const MAX_PLANT_LEG_TILT_DEG = 25;

/** From behind, a punter moves like a straight-on kicker. Only the ball tells them apart. */
export function hasPuntPosture({ frames, eventsMs }: LevelKick): boolean {
  const { hip, ankle } = selectNearest(frames, eventsMs.contact, 1)[0].plant;
  const tiltDeg = computeAngleDeg(hip, ankle, { x: ankle.x, y: hip.y });
  return tiltDeg < MAX_PLANT_LEG_TILT_DEG;
}
