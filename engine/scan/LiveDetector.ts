import type { Framing } from '../../domain/clips/framing';
import type { DecodedFrame } from '../FrameSource';
import type { ScannedKick } from './ScannedKick';

/** A movement that looks like a kick. Only `analyzeClip`, on its `range`, can confirm it. */
export interface LiveKick extends ScannedKick {
  /** False when a stride or a stretch could look the same. */
  isLikely: boolean;
}

export interface LiveUpdate {
  /** Each is reported once, when the frames have passed the end of its `range`. */
  kicks: LiveKick[];
  /** `kicking` lasts from the last stride until the kick is reported. */
  activity: 'idle' | 'person_in_view' | 'kicking';
  /** Of the person nearest to the camera. */
  framing: Framing;
  /** Whether that person is upright with both feet still. */
  isStanding: boolean;
}

/** Finds kicks in a camera's frames, 3 to 5 a second. Calls must not overlap. */
export interface LiveDetector {
  /** `tMs` ascends, with gaps of any length. The detector releases `frame`, by the next call. */
  processFrame(frame: DecodedFrame, tMs: number): Promise<LiveUpdate>;
  /** Releases the last frame, and resolves with the kicks that were not reported yet. */
  finish(): Promise<LiveKick[]>;
}
