import type { Point } from '../../utils/geometry';
import type { Size } from '../FrameSource';

export interface Roll {
  /** Positive when the phone is turned clockwise, as seen by the person who films. */
  rollDeg: number;
  /** The mean absolute error of `rollDeg`. */
  rollErrorDeg: number;
}

/** How far the background has moved in the video by `tMs`, in pixels, from any fixed origin. */
export interface FrameShift extends Point {
  tMs: number;
}

export interface CameraEstimate {
  frameSize: Size;
  roll: Roll;
  /** In time order. Empty for a camera that does not move. */
  shifts: FrameShift[];
}

/** The steady frame is the video's frame at contact, rotated about its centre until it is level. */
export interface Camera extends Roll {
  /** How far the background has moved in the video since contact, in pixels. */
  getShift(tMs: number): Point;
  convertToSteady(videoPoint: Point, tMs: number): Point;
  convertToVideo(steadyPoint: Point, tMs: number): Point;
}
