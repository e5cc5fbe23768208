import { BlobSource, BufferTarget, Quality } from 'mediabunny';

import { fetchBlob } from './fetchBlob';
import { drawRegion, openBrowserFrameSource } from './openBrowserFrameSource';
import { ClipRefusedError } from '../../domain/clipRefusal';
import { ENCODED_BITS_PER_SECOND, getEncodedSize } from '../../services/video/encoding';
import { extractRange } from '../../services/video/extractRange';
import { readClipInfo } from '../../services/video/readClipInfo';
import { readVideoTrack } from '../../services/video/readVideoTrack';
import { snapToFrames } from '../../services/video/snapToFrames';
import type { VideoService } from '../../services/video/VideoService';

/** Each decoded frame costs a run from the key frame before it. */
const KEY_FRAME_INTERVAL_SECONDS = 0.25;

function fetchClip(uri: string): Promise<Blob> {
  return fetchBlob(uri).catch((cause: unknown) => {
    throw new ClipRefusedError('damaged_file', { cause });
  });
}

export const browserVideoService: VideoService = {
  readClipInfo: async (uri) => readClipInfo(new BlobSource(await fetchClip(uri))),

  async trimClip(uri, range) {
    const blob = await fetchClip(uri);
    const clip = await readClipInfo(new BlobSource(blob));
    const target = new BufferTarget();
    await readVideoTrack(new BlobSource(blob), ({ input }) =>
      extractRange(input, target, snapToFrames(range, clip), {
        ...getEncodedSize(clip.frameSize),
        fit: 'fill',
        quality: new Quality({ bitrate: ENCODED_BITS_PER_SECOND }),
        keyFrameInterval: KEY_FRAME_INTERVAL_SECONDS,
      }),
    );
    return URL.createObjectURL(new Blob([target.buffer!], { type: 'video/mp4' }));
  },

  async createThumbnails(uri, timesMs, maxSidePx) {
    const source = await openBrowserFrameSource(await fetchClip(uri));
    const { width, height } = source.frameSize;
    const scale = Math.min(1, maxSidePx / Math.max(width, height));
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };

    async function createThumbnail(timeMs: number): Promise<string> {
      const frameIndex = source.timestampsMs.findLastIndex((frameMs) => frameMs < timeMs + 1);
      const frame = await source.decodeCanvas(frameIndex);
      const { canvas } = drawRegion(frame, { x: 0, y: 0, width, height }, size);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
    }

    return Promise.all(timesMs.map(createThumbnail)).finally(source.close);
  },

  openFrameSource: async (uri) => openBrowserFrameSource(await fetchClip(uri)),

  // Object URLs end with the page.
  removeTemporaryFiles: async () => undefined,
};
