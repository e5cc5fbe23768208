// react-native-video-trim, which runs FFmpeg with the phone's hardware encoder.
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { cleanFiles, compress, trim } from 'react-native-video-trim';

import { estimateFrameRate, type Encoding } from './encoding';
import type { ClipInfo } from './VideoService';
import { prepareTemporaryFile } from '../storage/fileSystem';

// The library names its output after the current second, so two calls at once would share a file.
const ffmpegMutex = new Mutex();

/** Runs `job` alone, and resolves with a temporary URI for its file. Removes its other outputs. */
export function runFfmpegJob(job: () => Promise<File>): Promise<string> {
  return ffmpegMutex.runExclusive(async () => {
    try {
      const outputFile = prepareTemporaryFile(`${randomUUID()}.mp4`);
      await (await job()).move(outputFile);
      return outputFile.uri;
    } finally {
      await cleanFiles();
    }
  });
}

export function encodeFile(
  uri: string,
  { timestampsMs }: ClipInfo,
  { width, height, bitsPerSecond }: Encoding,
): Promise<File> {
  // On iOS the output has a constant rate, and for irregular frame times FFmpeg would take the time
  // scale as that rate. On Android the option conflicts with the library's `-fps_mode vfr`.
  const rateOption = Platform.OS === 'ios' ? { frameRate: estimateFrameRate(timestampsMs) } : {};
  return waitForOutputFile(compress(uri, { width, height, bitrate: bitsPerSecond, ...rateOption }));
}

/** A stream copy of the frames that start before `endMs`. */
export function truncateFile(uri: string, endMs: number): Promise<File> {
  return waitForOutputFile(trim(uri, { startTime: 0, endTime: endMs }));
}

async function waitForOutputFile(operation: Promise<{ outputPath: string }>): Promise<File> {
  const { outputPath } = await operation;
  // iOS returns a URI, and Android a path.
  return new File(outputPath.startsWith('file:') ? outputPath : `file://${outputPath}`);
}
