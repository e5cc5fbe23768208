import { copyFramesToFile } from './copyClip';
import { createFileSource } from './createFileSource';
import { getTrimEncoding } from './encoding';
import { encodeFile, runFfmpegJob, truncateFile } from './ffmpeg';
import { readClipInfo } from './readClipInfo';
import { snapToFrames } from './snapToFrames';
import type { TimeRange } from '../../domain/clips/clipLimits';
import { deleteIfExists } from '../storage/fileSystem';

/** Keeps the frame after the range out despite rounding; under half a frame at 240 fps. */
const END_MARGIN_MS = 2;

/**
 * Copies the range, encodes the copy, and cuts the frames that follow the range. The library's
 * precise trim would take one call, but it encodes at the source's size and bit rate: 4K exceeds
 * many encoders, and a messaging app's low bit rate loses detail a second time.
 */
export function trimClip(uri: string, range: TimeRange): Promise<string> {
  return runFfmpegJob(async () => {
    const clip = await readClipInfo(createFileSource(uri));
    const frames = snapToFrames(range, clip);
    const copiedFile = await copyFramesToFile(uri, frames);
    try {
      const encodedFile = await encodeFile(copiedFile.uri, clip, getTrimEncoding(clip));
      const endMs = Math.round(frames.endMs - frames.startMs) - END_MARGIN_MS;
      return await truncateFile(encodedFile.uri, endMs);
    } finally {
      deleteIfExists(copiedFile);
    }
  });
}
