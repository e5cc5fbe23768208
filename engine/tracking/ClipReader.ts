import { throwIfCancelled } from '../../utils/cancellation';
import { waitForTimeout } from '../../utils/waitForTimeout';
import type { DecodedFrame, FrameSource } from '../FrameSource';
import type { FramePoseEstimator, PoseEstimator } from '../pose/createPoseEstimator';

export interface ClipFrame extends FramePoseEstimator {
  frameIndex: number;
  tMs: number;
}

export interface ClipReader extends Pick<FrameSource, 'frameSize' | 'timestampsMs'> {
  /** Visits the frames in the given order, and decodes the next one during each visit. */
  readFrames(
    frameIndices: number[],
    visitFrame: (frame: ClipFrame) => Promise<void>,
  ): Promise<void>;
  /** What is left of the frame budget. */
  getRemainingCount(): number;
}

interface ClipReaderOptions {
  frameBudget: number;
  signal?: AbortSignal;
  /** Called with each frame after its visit, before it is released. */
  observeFrame?: (frame: DecodedFrame, tMs: number) => Promise<void>;
  onFrameRead?: () => void;
}

function yieldToEventLoop(): Promise<void> {
  return waitForTimeout(0);
}

export function createClipReader(
  frameSource: FrameSource,
  poseEstimator: PoseEstimator,
  { frameBudget, signal, observeFrame, onFrameRead }: ClipReaderOptions,
): ClipReader {
  const { frameSize, timestampsMs } = frameSource;
  let readCount = 0;

  const readFrames: ClipReader['readFrames'] = async (frameIndices, visitFrame) => {
    let prefetchedFrame: Promise<DecodedFrame> | undefined;
    try {
      for (const [position, frameIndex] of frameIndices.entries()) {
        throwIfCancelled(signal);
        const frame = await (prefetchedFrame ?? frameSource.decodeFrame(frameIndex));
        const isLast = position === frameIndices.length - 1;
        prefetchedFrame = isLast ? undefined : frameSource.decodeFrame(frameIndices[position + 1]);
        // The next iteration throws a failure; until then it must not count as unhandled.
        prefetchedFrame?.catch(() => {});
        const tMs = timestampsMs[frameIndex];
        const visit = visitFrame({ frameIndex, tMs, ...poseEstimator(frame, frameSize) }).then(() =>
          observeFrame?.(frame, tMs),
        );
        await Promise.all([visit, yieldToEventLoop()]).finally(() => frame.release());
        readCount += 1;
        onFrameRead?.();
      }
    } finally {
      await prefetchedFrame?.then((frame) => frame.release()).catch(() => {});
    }
  };

  return {
    frameSize,
    timestampsMs,
    readFrames,
    getRemainingCount: () => Math.max(0, frameBudget - readCount),
  };
}
