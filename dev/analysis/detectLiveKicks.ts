import { decodeYuvFrames } from './decodeYuvFrames';
import { createYuvFrame } from './readYuvRegion';
import { limitFrameSize } from '../../engine/FrameSource';
import type { KickEngine } from '../../engine/KickEngine';
import type { LiveKick } from '../../engine/scan/LiveDetector';
import type { ContainerInfo } from '../../services/video/readClipInfo';

export const LIVE_FRAMES_PER_SECOND = 5;

/** Plays a file to the live detector as a camera would: in order, and each frame once. */
export async function* detectLiveKicks(
  engine: KickEngine,
  clipPath: string,
  clipInfo: ContainerInfo,
  framesPerSecond = LIVE_FRAMES_PER_SECOND,
): AsyncGenerator<LiveKick> {
  const frameSize = limitFrameSize(clipInfo.frameSize);
  const detector = engine.createLiveDetector(frameSize);
  let frameCount = 0;
  for await (const frame of decodeYuvFrames(clipPath, clipInfo, { framesPerSecond })) {
    const tMs = (1000 * frameCount++) / framesPerSecond;
    yield* (await detector.processFrame(createYuvFrame(frame, frameSize), tMs)).kicks;
  }
  yield* await detector.finish();
}
