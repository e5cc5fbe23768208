import { BlobSource, CanvasSink } from 'mediabunny';

import { ClipRefusedError } from '../../../domain/clips/clipRefusal';
import { limitFrameSize } from '../../../engine/FrameSource';
import type { DecodedFrame, FrameSource, PixelRect, Size } from '../../../engine/FrameSource';
import { readClipInfo } from '../../../services/video/readClipInfo';
import { createInput, getVideoTrack } from '../../../services/video/readVideoTrack';

interface BrowserFrameSource extends FrameSource {
  decodeCanvas(frameIndex: number): Promise<CanvasImageSource>;
}

/** Decodes with WebCodecs, which addresses frames exactly; a `<video>` element's seek does not. */
export async function openBrowserFrameSource(
  blob: Blob,
  maxDurationMs?: number,
): Promise<BrowserFrameSource> {
  const clip = await readClipInfo(new BlobSource(blob), maxDurationMs);
  const frameSize = limitFrameSize(clip.frameSize);
  const input = createInput(new BlobSource(blob));
  const sink = new CanvasSink(await getVideoTrack(input), { ...frameSize, fit: 'fill' });

  async function decodeCanvas(frameIndex: number): Promise<CanvasImageSource> {
    const timeSeconds = (clip.firstFrameMs + clip.timestampsMs[frameIndex]) / 1000;
    const frame = await sink.getCanvas(timeSeconds).catch((cause: unknown) => {
      throw new ClipRefusedError('undecodable', { cause });
    });
    if (!frame) throw new ClipRefusedError('damaged_file');
    return frame.canvas;
  }

  return {
    frameSize,
    timestampsMs: clip.timestampsMs,
    decodeCanvas,
    decodeFrame: async (frameIndex) => createCanvasFrame(await decodeCanvas(frameIndex)),
    close: () => input.dispose(),
  };
}

export function createCanvasFrame(canvas: CanvasImageSource): DecodedFrame {
  return {
    async readRegion(region, { width, height }) {
      const context = drawRegion(canvas, region, { width, height });
      const pixels = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
      return { pixels, width, height, channelOrder: 'RGBA' };
    },
    // The canvas is garbage-collected.
    release: () => undefined,
  };
}

export function drawRegion(
  image: CanvasImageSource,
  region: PixelRect,
  { width, height }: Size,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${width}x${height} canvas context.`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, region.x, region.y, region.width, region.height, 0, 0, width, height);
  return context;
}
