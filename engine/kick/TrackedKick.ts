import type { EventKey, Foot } from '../../schemas/terms';
import type { Size } from '../FrameSource';
import {
  createSide,
  mapCandidates,
  type BodySide,
  type JointCandidates,
  type Landmark,
} from '../pose/Pose';

/** A frame that the model inferred, with each side of the body named for its part in the kick. */
export interface TrackedFrame {
  frameIndex: number;
  tMs: number;
  nose: Landmark;
  plant: BodySide;
  kicking: BodySide;
  candidates: JointCandidates;
}

export interface TrackedKick {
  foot: Foot;
  /** An event can fall between two frames. */
  eventsMs: Record<EventKey, number>;
  frameSize: Size;
  /** In time order: close together from the plant to the follow-through, sparse elsewhere. */
  frames: TrackedFrame[];
}

export function mapFrameLandmarks(
  frame: TrackedFrame,
  mapLandmark: (landmark: Landmark) => Landmark,
): TrackedFrame {
  return {
    ...frame,
    nose: mapLandmark(frame.nose),
    plant: createSide((joint) => mapLandmark(frame.plant[joint])),
    kicking: createSide((joint) => mapLandmark(frame.kicking[joint])),
    candidates: mapCandidates(frame.candidates, mapLandmark),
  };
}
