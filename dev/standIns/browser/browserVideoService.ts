import { BlobSource, BufferTarget } from 'mediabunny';

import { encodeBrowserClip } from './encodeBrowserClip';
import { fetchBlob } from './fetchBlob';
import { drawRegion, openBrowserFrameSource } from './openBrowserFrameSource';
import { ClipRefusedError } from '../../../domain/clips/clipRefusal';
import { copyFrames } from '../../../services/video/copyFrames';
import { getStoredEncoding, getTrimEncoding } from '../../../services/video/encoding';
import { readClipInfo } from '../../../services/video/readClipInfo';
import { readVideoTrack } from '../../../services/video/readVideoTrack';
import { snapToFrames } from '../../../services/video/snapToFrames';
import type { VideoService } from '../../../services/video/VideoService';
import { findNearestIndex } from '../../../utils/timeSeries';

function fetchClip(uri: string): Promise<Blob> {
  return fetchBlob(uri).catch((cause: unknown) => {
    throw new ClipRefusedError('damaged_file', { cause });
  });
}

export const browserVideoService: VideoService = {
  readClipInfo: async (uri, maxDurationMs) =>
    readClipInfo(new BlobSource(await fetchClip(uri)), maxDurationMs),

  async copyClip(uri, range) {
    const blob = await fetchClip(uri);
    const frames = snapToFrames(range, await readClipInfo(new BlobSource(blob), Infinity));
    const target = new BufferTarget();
    await readVideoTrack(new BlobSource(blob), (track) => copyFrames(track, frames, target));
    return URL.createObjectURL(new Blob([target.buffer ?? ''], { type: 'video/mp4' }));
  },

  trimClip: async (uri, range) =>
    URL.createObjectURL(await encodeBrowserClip(await fetchClip(uri), getTrimEncoding, range)),

  compressClip: async (uri) =>
    URL.createObjectURL(await encodeBrowserClip(await fetchClip(uri), getStoredEncoding)),

  async createThumbnails(uri, timesMs, maxSidePx) {
    const source = await openBrowserFrameSource(await fetchClip(uri));
    const { width, height } = source.frameSize;
    const scale = Math.min(1, maxSidePx / Math.max(width, height));
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };

    async function createThumbnail(timeMs: number): Promise<string> {
      const frame = await source.decodeCanvas(findNearestIndex(source.timestampsMs, timeMs));
      const { canvas } = drawRegion(frame, { x: 0, y: 0, width, height }, size);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
    }

    return Promise.all(timesMs.map(createThumbnail)).finally(source.close);
  },

  openFrameSource: async (uri) => openBrowserFrameSource(await fetchClip(uri)),

  removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri),

  // Object URLs end with the page.
  removeTemporaryFiles: async () => undefined,
};
