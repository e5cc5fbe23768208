/** Every adapter scales frames down so that their longer side is at most this. */
export const MAX_FRAME_SIDE_PX = 1920;

export interface Size {
  width: number;
  height: number;
}

/** Whole pixels of the upright frame, from its top-left corner. */
export interface PixelRect extends Size {
  x: number;
  y: number;
}

/** The order of a pixel's four bytes in memory. The engine ignores alpha. */
export type ChannelOrder = 'RGBA' | 'BGRA' | 'ARGB' | 'ABGR';

export interface PixelImage extends Size {
  /** Four bytes a pixel, row by row from the top, with no row padding; 4-byte aligned. */
  pixels: Uint8Array;
  channelOrder: ChannelOrder;
}

/** A frame in the decoder's memory. Decoding is the costly step; reading a region is cheap. */
export interface DecodedFrame {
  /** Crops `region`, which lies inside the frame, and resizes it to `outputSize`. */
  readRegion(region: PixelRect, outputSize: Size): Promise<PixelImage>;
  release(): void;
}

/** An open video file. It offers only what the phone's libraries can do. */
export interface FrameSource {
  /** The upright frame, after the scaling to `MAX_FRAME_SIDE_PX`. */
  readonly frameSize: Size;
  /** Ascending and unrounded, 0 for the first displayed frame. The spacing can vary. */
  readonly timestampsMs: readonly number[];
  /** Rejects with `ClipRefusedError` when the frame cannot be decoded. */
  decodeFrame(frameIndex: number): Promise<DecodedFrame>;
  close(): void;
}

export function limitFrameSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_FRAME_SIDE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
