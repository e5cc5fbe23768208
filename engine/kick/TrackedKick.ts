import type { EventKey, Foot } from '../../schemas/terms';
import type { Size } from '../FrameSource';
import type { BodySide, Landmark } from '../pose/Pose';

/** A frame that the model inferred, with each side of the body named for its part in the kick. */
export interface TrackedFrame {
  frameIndex: number;
  tMs: number;
  nose: Landmark;
  plant: BodySide;
  kicking: BodySide;
}

export interface TrackedKick {
  foot: Foot;
  /** An event can fall between two frames. */
  eventsMs: Record<EventKey, number>;
  frameSize: Size;
  /** In time order: close together from the plant to the follow-through, sparse elsewhere. */
  frames: TrackedFrame[];
}
