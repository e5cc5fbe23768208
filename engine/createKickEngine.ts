import { Mutex } from 'async-mutex';

import { analyzeClip } from './analyzeClip';
import type { InferenceRuntime } from './InferenceRuntime';
import type { KickEngine } from './KickEngine';
import { createPoseEstimator } from './pose/createPoseEstimator';
import { scanForKicks } from './scan/scanForKicks';

export function createKickEngine(runtime: InferenceRuntime): KickEngine {
  const poseEstimator = createPoseEstimator(runtime);
  const mutex = new Mutex();
  return {
    analyzeClip: (frameSource, options) =>
      mutex.runExclusive(() => analyzeClip(poseEstimator, frameSource, options)),
    scanForKicks: (frameSource, options) =>
      mutex.runExclusive(() => scanForKicks(poseEstimator, frameSource, options)),
  };
}
