import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { cleanFiles, compress, trim } from 'react-native-video-trim';

import { createFileSource } from './createFileSource';
import { getEncodedSize, MAX_BITS_PER_SECOND, TARGET_BITS_PER_SECOND } from './encoding';
import { extractVideoTrack } from './extractVideoTrack';
import { readClipInfo } from './readClipInfo';
import type { ContainerInfo } from './readClipInfo';
import { snapToFrames } from './snapToFrames';
import type { TimeRange } from '../../domain/clipLimits';
import { MAX_FRAME_SIDE_PX } from '../../engine/FrameSource';
import { prepareTemporaryFile, toFile } from '../storage/fileSystem';

/** Keeps the frame after the range out despite rounding; under half a frame at 240 fps. */
const END_MARGIN_MS = 2;

// The library names its output after the current second, so two calls at once would share a file.
const trimMutex = new Mutex();

export function trimClip(uri: string, range: TimeRange): Promise<string> {
  return trimMutex.runExclusive(async () => {
    const clip = await readClipInfo(createFileSource(new File(uri)));
    try {
      const encodedFile = await compressIfLarge(await encodeRange(uri, range, clip));
      const outputFile = prepareTemporaryFile(`${randomUUID()}.mp4`);
      // FFmpeg copies the location tag to its output.
      outputFile.write(await extractVideoTrack(createFileSource(encodedFile)));
      return outputFile.uri;
    } finally {
      await cleanFiles();
    }
  });
}

function encodeRange(uri: string, range: TimeRange, clip: ContainerInfo): Promise<File> {
  const { startMs, endMs } = snapToFrames(range, clip);
  return waitForOutputFile(
    trim(uri, {
      // Unlike a player, FFmpeg counts from the first whole frame, or from earlier sound.
      startTime: Math.floor(startMs + clip.pictureDelayMs),
      endTime: Math.round(endMs + clip.pictureDelayMs) - END_MARGIN_MS,
      enablePreciseTrimming: true,
      removeAudio: true,
    }),
  );
}

/** `trim` keeps the source's resolution and bit rate. */
async function compressIfLarge(file: File): Promise<File> {
  const { frameSize, durationMs } = await readClipInfo(createFileSource(file));
  const bitsPerSecond = (file.size * 8) / (durationMs / 1000);
  const longSidePx = Math.max(frameSize.width, frameSize.height);
  if (longSidePx <= MAX_FRAME_SIDE_PX && bitsPerSecond <= MAX_BITS_PER_SECOND) return file;
  return waitForOutputFile(
    compress(file.uri, {
      ...getEncodedSize(frameSize),
      bitrate: TARGET_BITS_PER_SECOND,
      removeAudio: true,
    }),
  );
}

async function waitForOutputFile(operation: Promise<{ outputPath: string }>): Promise<File> {
  try {
    return toFile((await operation).outputPath);
  } catch (error) {
    // The later lines are FFmpeg's log. It lists the clip's location, so it must not be reported.
    throw new Error(`FFmpeg could not encode the clip. ${String(error).split('\n')[0]}`);
  }
}
