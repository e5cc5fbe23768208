import { randomUUID } from 'expo-crypto';
import { FileMode, type File } from 'expo-file-system';

import { copyFrames } from './copyFrames';
import { createFileSource } from './createFileSource';
import { createFileTarget } from './createFileTarget';
import { readClipInfo } from './readClipInfo';
import { createInput, getVideoTrack } from './readVideoTrack';
import { snapToFrames, type FrameRange } from './snapToFrames';
import type { TimeRange } from '../../domain/clips/clipLimits';
import type { RotationDeg } from '../../domain/clips/tilt';
import { deleteIfExists, prepareTemporaryFile } from '../storage/fileSystem';

/** `VideoService.copyClip`, which can also turn the picture clockwise by `rotationDeg`. */
export async function copyClip(
  uri: string,
  range: TimeRange,
  rotationDeg?: RotationDeg,
): Promise<string> {
  const frames = snapToFrames(range, await readClipInfo(createFileSource(uri), Infinity));
  return (await copyFramesToFile(uri, frames, rotationDeg)).uri;
}

export async function copyFramesToFile(
  uri: string,
  frames: FrameRange,
  rotationDeg?: RotationDeg,
): Promise<File> {
  const file = prepareTemporaryFile(`${randomUUID()}.mp4`);
  file.create();
  const input = createInput(createFileSource(uri));
  const handle = file.open(FileMode.ReadWrite);
  try {
    await copyFrames(await getVideoTrack(input), frames, createFileTarget(handle), rotationDeg);
    return file;
  } catch (error) {
    deleteIfExists(file);
    throw error;
  } finally {
    handle.close();
    input.dispose();
  }
}
