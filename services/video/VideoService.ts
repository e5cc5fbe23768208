import type { TimeRange } from '../../domain/clips/clipLimits';
import type { FrameSource, Size } from '../../engine/FrameSource';

export interface ClipInfo {
  /** A UUID that is equal for every copy of the video. */
  contentId: string;
  durationMs: number;
  /** The upright frame, after the container's rotation. */
  frameSize: Size;
  /** Ascending and unrounded, 0 for the first displayed frame. */
  timestampsMs: number[];
  /** In epoch milliseconds, where the container states it. */
  creationTimeMs?: number;
}

/** Each method rejects with `ClipRefusedError` when the file at `uri` is at fault. */
export interface VideoService {
  /** Reads the container without decoding, and refuses a clip outside the duration limits. */
  readClipInfo(uri: string, maxDurationMs?: number): Promise<ClipInfo>;
  /**
   * Copies `range` of a file of any length to a temporary MP4 file, without encoding it, and
   * resolves with its URI. A few frames can follow the range.
   */
  copyClip(uri: string, range: TimeRange): Promise<string>;
  /**
   * Writes exactly `range` to a temporary MP4 file without the recording's sound, location or
   * other tags, and resolves with its URI. The quality is high enough for analysis.
   */
  trimClip(uri: string, range: TimeRange): Promise<string>;
  /**
   * Writes a small copy of a trim, for storage and upload, to a temporary MP4 file and resolves
   * with its URI. The copy has the trim's frame times and aspect ratio.
   */
  compressClip(uri: string): Promise<string>;
  /** Writes the frame nearest each time to a temporary JPEG file, and resolves with the URIs. */
  createThumbnails(uri: string, timesMs: number[], maxSidePx: number): Promise<string[]>;
  openFrameSource(uri: string): Promise<FrameSource>;
  /** Removes a trim, thumbnail or recorded video that was not stored. It may be missing. */
  removeTemporaryFile(uri: string): Promise<void>;
  /** Removes the trims, thumbnails and picked videos that were not stored. Call it only at launch. */
  removeTemporaryFiles(): Promise<void>;
}
