import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { cleanFiles } from 'react-native-video-trim';

import { compressClip } from './compressClip';
import { copyClip } from './copyClip';
import { createFileSource } from './createFileSource';
import { openFrameDecoder } from './openFrameDecoder';
import { readClipInfo } from './readClipInfo';
import { readImageRegion } from './readImageRegion';
import { readMovieHeaderTime } from './readMovieHeaderTime';
import { saveJpeg } from './saveJpeg';
import { trimClip } from './trimClip';
import type { VideoService } from './VideoService';
import { limitFrameSize } from '../../engine/FrameSource';
import { findNearestIndex } from '../../utils/timeSeries';
import { deleteIfExists, deleteTemporaryDirectory } from '../storage/fileSystem';

const THUMBNAIL_QUALITY = 0.8;
/** Where Expo's libraries write in the cache. A refused video stays there, at any size. */
const LIBRARY_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'ImagePicker'];

/** Android's decoder and FFmpeg do not percent-decode a URI: give files plain ASCII names. */
export const deviceVideoService: VideoService = {
  async readClipInfo(uri, maxDurationMs) {
    const clip = await readClipInfo(createFileSource(uri), maxDurationMs);
    return { ...clip, creationTimeMs: clip.creationTimeMs ?? readMovieHeaderTime(uri) };
  },

  copyClip,

  trimClip,

  compressClip,

  async createThumbnails(uri, timesMs, maxSidePx) {
    const maxSize = { width: maxSidePx, height: maxSidePx };
    const decoder = await openFrameDecoder(uri);
    const thumbnailUris: string[] = [];
    try {
      for (const timeMs of timesMs) {
        const frameIndex = findNearestIndex(decoder.clip.timestampsMs, timeMs);
        const image = await decoder.decodeImage(frameIndex, maxSize);
        const saving = saveJpeg(ImageManipulator.manipulate(image), THUMBNAIL_QUALITY);
        thumbnailUris.push(await saving.finally(() => image.release()));
      }
    } finally {
      decoder.close();
    }
    return thumbnailUris;
  },

  async openFrameSource(uri) {
    const decoder = await openFrameDecoder(uri);
    const frameSize = limitFrameSize(decoder.clip.frameSize);
    return {
      frameSize,
      timestampsMs: decoder.clip.timestampsMs,
      async decodeFrame(frameIndex) {
        const image = await decoder.decodeImage(frameIndex, frameSize);
        return {
          readRegion: (region, outputSize) => readImageRegion(image, region, outputSize),
          release: () => image.release(),
        };
      },
      close: decoder.close,
    };
  },

  removeTemporaryFile: async (uri) => deleteIfExists(new File(uri)),

  async removeTemporaryFiles() {
    deleteTemporaryDirectory();
    LIBRARY_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
    await cleanFiles();
  },
};
