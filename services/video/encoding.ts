import { limitFrameSize } from '../../engine/FrameSource';
import type { Size } from '../../engine/FrameSource';

/** Above what phones record in 1080p at up to 60 fps; 25 MB for the longest trim. */
export const MAX_BITS_PER_SECOND = 20_000_000;
/** The bit rate of a clip that had to be compressed. */
export const TARGET_BITS_PER_SECOND = 12_000_000;

/** The frame size of a stored clip. H.264 encoders need even sides. */
export function getEncodedSize(frameSize: Size): Size {
  const { width, height } = limitFrameSize(frameSize);
  return { width: width - (width % 2), height: height - (height % 2) };
}
