import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { File, FileMode } from 'expo-file-system';
import { cleanFiles, compress, trim } from 'react-native-video-trim';

import { copyFrames } from './copyFrames';
import { createFileSource } from './createFileSource';
import { createFileTarget } from './createFileTarget';
import { ENCODED_BITS_PER_SECOND, getEncodedSize } from './encoding';
import { readClipInfo } from './readClipInfo';
import { createInput, getVideoTrack } from './readVideoTrack';
import { snapToFrames, type FrameRange } from './snapToFrames';
import type { TimeRange } from '../../domain/clips/clipLimits';
import { deleteIfExists, prepareTemporaryFile } from '../storage/fileSystem';

/** Keeps the frame after the range out despite rounding; under half a frame at 240 fps. */
const END_MARGIN_MS = 2;

// The library names its output after the current second, so two calls at once would share a file.
const trimMutex = new Mutex();

/**
 * Copies the range, encodes the copy, and cuts the frames that follow the range. The library's
 * precise trim would take one call, but it encodes at the source's size and bit rate: 4K exceeds
 * many encoders, and a messaging app's low bit rate loses detail a second time.
 */
export function trimClip(uri: string, range: TimeRange): Promise<string> {
  return trimMutex.runExclusive(async () => {
    const clip = await readClipInfo(createFileSource(uri));
    const frames = snapToFrames(range, clip);
    const copiedFile = prepareTemporaryFile('range.mp4');
    try {
      await copyFramesToFile(uri, frames, copiedFile);
      const encoding = { ...getEncodedSize(clip.frameSize), bitrate: ENCODED_BITS_PER_SECOND };
      const encodedFile = await waitForOutputFile(compress(copiedFile.uri, encoding));
      const endTime = Math.round(frames.endMs - frames.startMs) - END_MARGIN_MS;
      const trimmedFile = await waitForOutputFile(trim(encodedFile.uri, { startTime: 0, endTime }));
      const outputFile = prepareTemporaryFile(`${randomUUID()}.mp4`);
      await trimmedFile.move(outputFile);
      return outputFile.uri;
    } finally {
      deleteIfExists(copiedFile);
      await cleanFiles();
    }
  });
}

async function copyFramesToFile(uri: string, frames: FrameRange, destination: File): Promise<void> {
  destination.create();
  const input = createInput(createFileSource(uri));
  const handle = destination.open(FileMode.ReadWrite);
  try {
    await copyFrames(await getVideoTrack(input), frames, createFileTarget(handle));
  } finally {
    handle.close();
    input.dispose();
  }
}

async function waitForOutputFile(operation: Promise<{ outputPath: string }>): Promise<File> {
  const { outputPath } = await operation;
  // iOS returns a URI, and Android a path.
  return new File(outputPath.startsWith('file:') ? outputPath : `file://${outputPath}`);
}
