import type { Camera } from './Camera';
import type { TrackedFrame, TrackedKick } from '../kick/TrackedKick';
import { createSide, type Landmark } from '../pose/Pose';

/** A kick whose landmarks are in the camera's steady frame. */
export interface LevelKick extends TrackedKick {
  rollErrorDeg: number;
}

function levelFrame(frame: TrackedFrame, camera: Camera): TrackedFrame {
  const convertLandmark = (landmark: Landmark): Landmark => ({
    ...landmark,
    ...camera.convertToSteady(landmark, frame.tMs),
  });
  return {
    ...frame,
    nose: convertLandmark(frame.nose),
    plant: createSide((joint) => convertLandmark(frame.plant[joint])),
    kicking: createSide((joint) => convertLandmark(frame.kicking[joint])),
  };
}

export function levelKick(kick: TrackedKick, camera: Camera): LevelKick {
  const frames = kick.frames.map((frame) => levelFrame(frame, camera));
  return { ...kick, frames, rollErrorDeg: camera.rollErrorDeg };
}
