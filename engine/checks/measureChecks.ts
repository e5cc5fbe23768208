import type { KickMeasurements } from '../../schemas/analysis';
import type { FrameSource } from '../FrameSource';
import type { TrackedFrame, TrackedKick } from '../kick/TrackedKick';
import {
  computeAngleDeg,
  computeDistance,
  computeMidpoint,
  DEGREES_PER_RADIAN,
} from '../math/geometry';
import { findMaxBy } from '../math/statistics';

export async function measureChecks(
  { foot, eventsMs, frames }: TrackedKick,
  _frameSource: FrameSource,
): Promise<Pick<KickMeasurements, 'measured' | 'readouts'>> {
  const findFrame = (tMs: number): TrackedFrame =>
    findMaxBy(frames, (frame) => -Math.abs(frame.tMs - tMs));
  const side = foot === 'right' ? 1 : -1;
  const contactFrame = findFrame(eventsMs.contact);
  const { plant, kicking } = contactFrame;
  const legPx = computeDistance(plant.hip, plant.knee) + computeDistance(plant.knee, plant.ankle);
  const hips = computeMidpoint(plant.hip, kicking.hip);
  const shoulders = computeMidpoint(plant.shoulder, kicking.shoulder);

  function measurePeakHeight(startMs: number, endMs: number): number {
    const rows = frames
      .filter(({ tMs }) => tMs >= startMs && tMs <= endMs)
      .map((frame) => frame.kicking.ankle.y);
    return (100 * (plant.ankle.y - Math.min(kicking.ankle.y, ...rows))) / legPx;
  }

  function measureYawDeg(frame: TrackedFrame): number {
    const [from, to] = [frame.plant.hip.world, frame.kicking.hip.world];
    return Math.atan2(from.z - to.z, side * (to.x - from.x)) * DEGREES_PER_RADIAN;
  }

  return {
    measured: {
      plant_depth: 100 * (plant.ankle.world.z - kicking.foot_index.world.z),
      plant_knee_flex: 180 - computeAngleDeg(plant.hip, plant.knee, plant.ankle),
      hip_rotation: measureYawDeg(findFrame(eventsMs.drive_step)) - measureYawDeg(contactFrame),
      backswing_height: measurePeakHeight(eventsMs.drive_step - 100, eventsMs.contact),
      contact_trunk_lean:
        Math.atan2(side * (hips.x - shoulders.x), hips.y - shoulders.y) * DEGREES_PER_RADIAN,
      follow_through_height: measurePeakHeight(eventsMs.contact, eventsMs.contact + 500),
    },
    readouts: { plantWidthPercent: null, firstStepToContactMs: null },
  };
}
