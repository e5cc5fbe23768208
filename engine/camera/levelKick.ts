import type { Camera } from './Camera';
import { mapFrameLandmarks, type TrackedFrame, type TrackedKick } from '../kick/TrackedKick';

/** A kick whose landmarks are in the camera's steady frame. */
export interface LevelKick extends TrackedKick {
  rollErrorDeg: number;
}

function convertFrame(frame: TrackedFrame, convertPoint: Camera['convertToSteady']): TrackedFrame {
  return mapFrameLandmarks(frame, (landmark) => ({
    ...landmark,
    ...convertPoint(landmark, frame.tMs),
  }));
}

export function levelKick(kick: TrackedKick, camera: Camera): LevelKick {
  const frames = kick.frames.map((frame) => convertFrame(frame, camera.convertToSteady));
  return { ...kick, frames, rollErrorDeg: camera.rollErrorDeg };
}

/** The inverse of `levelKick`. */
export function convertKickToVideo(kick: LevelKick, camera: Camera): TrackedKick {
  const frames = kick.frames.map((frame) => convertFrame(frame, camera.convertToVideo));
  return { ...kick, frames };
}
