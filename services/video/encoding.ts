import { limitFrameSize } from '../../engine/FrameSource';
import type { Size } from '../../engine/FrameSource';

/** 15 MB for the longest trim. */
export const ENCODED_BITS_PER_SECOND = 12_000_000;

/** The frame size of a stored clip. H.264 encoders need even sides. */
export function getEncodedSize(frameSize: Size): Size {
  const { width, height } = limitFrameSize(frameSize);
  return { width: width - (width % 2), height: height - (height % 2) };
}
