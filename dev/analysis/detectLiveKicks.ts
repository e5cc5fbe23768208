import { decodeYuvFrames } from './decodeYuvFrames';
import { recycleFrame } from './framePool';
import { createYuvFrame } from './readYuvRegion';
import { limitFrameSize } from '../../engine/FrameSource';
import type { AnalyzeOptions, KickEngine } from '../../engine/KickEngine';
import type { LiveKick } from '../../engine/scan/LiveDetector';
import type { ContainerInfo } from '../../services/video/readClipInfo';

export interface LiveOptions extends Pick<AnalyzeOptions, 'style'> {
  framesPerSecond?: number;
}

/** Plays a file to the live detector as a camera would: in order, and each frame once. */
export async function* detectLiveKicks(
  engine: KickEngine,
  clipPath: string,
  clipInfo: ContainerInfo,
  { framesPerSecond = 5, style }: LiveOptions,
): AsyncGenerator<LiveKick> {
  const frameSize = limitFrameSize(clipInfo.frameSize);
  const detector = engine.createLiveDetector(frameSize, style);
  let frameCount = 0;
  for await (const frame of decodeYuvFrames(clipPath, clipInfo, { framesPerSecond })) {
    const tMs = (1000 * frameCount++) / framesPerSecond;
    const image = { ...createYuvFrame(frame, frameSize), release: () => recycleFrame(frame) };
    yield* (await detector.processFrame(image, tMs)).kicks;
  }
  yield* await detector.finish();
}
