import type { Image } from 'react-native-nitro-image';
import { HybridFrameConverter, type Frame } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { createDecodedFrame } from './createDecodedFrame';
import { LIVE_FRAME_INTERVAL_MS, type CameraFeed, type LiveFrame } from './LiveCamera';
import { DEGREES_PER_RADIAN } from '../../utils/geometry';

/** Of the vertical focal length, in pixels, in the column-major intrinsic matrix. */
const FOCAL_LENGTH_INDEX = 4;

interface FrameReader extends Pick<CameraFeed, 'readFrame'> {
  /** A worklet, for the camera's frame output. */
  handleFrame(frame: Frame): void;
}

/** Converts a camera frame only when one is requested, so frames never queue up. */
export function createFrameReader(): FrameReader {
  /** The worklet takes the first frame from this time on. Infinite while none is requested. */
  const dueMs = createSynchronizable(Infinity);
  let resolveRequest: ((frame: LiveFrame | null) => void) | undefined;
  let lastFrameMs = 0;

  function receiveImage(image: Image, timeMs: number, focalLengthPx?: number): void {
    if (!resolveRequest) return image.dispose();
    const { width, height } = image;
    lastFrameMs = timeMs;
    resolveRequest({
      image: createDecodedFrame(image),
      frameSize: { width, height },
      timeMs,
      verticalFovDeg: focalLengthPx
        ? 2 * Math.atan(height / 2 / focalLengthPx) * DEGREES_PER_RADIAN
        : undefined,
    });
  }

  function handleFrame(frame: Frame): void {
    'worklet';
    try {
      // `frame.timestamp` has another unit on each platform, and no clock in JavaScript matches it.
      const timeMs = Date.now();
      if (timeMs < dueMs.getBlocking()) return;
      const image = HybridFrameConverter.convertFrameToImage(frame);
      dueMs.setBlocking(Infinity);
      scheduleOnRN(receiveImage, image, timeMs, frame.cameraIntrinsicMatrix?.[FOCAL_LENGTH_INDEX]);
    } finally {
      frame.dispose();
    }
  }

  function readFrame(signal: AbortSignal): Promise<LiveFrame | null> {
    return new Promise((resolve) => {
      if (signal.aborted) return resolve(null);
      const cancelRequest = (): void => resolveRequest?.(null);
      signal.addEventListener('abort', cancelRequest);
      resolveRequest = (frame) => {
        signal.removeEventListener('abort', cancelRequest);
        resolveRequest = undefined;
        resolve(frame);
      };
      dueMs.setBlocking(Math.min(lastFrameMs, Date.now()) + LIVE_FRAME_INTERVAL_MS);
    });
  }

  return { handleFrame, readFrame };
}
