import { BlobSource, BufferTarget, Conversion, Mp4OutputFormat, Output, Quality } from 'mediabunny';

import type { TimeRange } from '../../../domain/clips/clipLimits';
import { ClipRefusedError } from '../../../domain/clips/clipRefusal';
import type { Encoding } from '../../../services/video/encoding';
import { readClipInfo } from '../../../services/video/readClipInfo';
import { readVideoTrack } from '../../../services/video/readVideoTrack';
import { snapToFrames } from '../../../services/video/snapToFrames';
import type { ClipInfo } from '../../../services/video/VideoService';

/** Each decoded frame costs a run from the key frame before it. */
const KEY_FRAME_INTERVAL_SECONDS = 0.25;

/** Encodes `range` with WebCodecs, without sound or tags. */
export async function encodeBrowserClip(
  blob: Blob,
  getEncoding: (clip: ClipInfo) => Encoding,
  range: TimeRange = { startMs: 0, endMs: Infinity },
): Promise<Blob> {
  const clip = await readClipInfo(new BlobSource(blob));
  const { startMs, endMs } = snapToFrames(range, clip);
  const { width, height, bitsPerSecond } = getEncoding(clip);
  const target = new BufferTarget();
  await readVideoTrack(new BlobSource(blob), async ({ input }) => {
    const conversion = await Conversion.init({
      input,
      output: new Output({ target, format: new Mp4OutputFormat() }),
      tracks: 'primary',
      trim: { start: startMs / 1000, end: endMs / 1000 },
      video: {
        width,
        height,
        fit: 'fill',
        quality: new Quality({ bitrate: bitsPerSecond }),
        keyFrameInterval: KEY_FRAME_INTERVAL_SECONDS,
      },
      audio: { discard: true },
      tags: {},
      showWarnings: false,
    });
    if (conversion.isValid) await conversion.execute();
  });
  if (!target.buffer) throw new ClipRefusedError('undecodable');
  return new Blob([target.buffer], { type: 'video/mp4' });
}
