import { Mutex } from 'async-mutex';

import { analyzeClip } from './analyzeClip';
import type { InferenceRuntime } from './InferenceRuntime';
import type { KickEngine } from './KickEngine';
import { createPoseEstimator, type PoseEstimator } from './pose/createPoseEstimator';
import { createLiveDetector } from './scan/createLiveDetector';
import { scanForKicks } from './scan/scanForKicks';

/** Live detection runs during an analysis, and the runtime takes one call at a time. */
function serializeCalls(poseEstimator: PoseEstimator, mutex: Mutex): PoseEstimator {
  return (frame, frameSize) => {
    const { detectPeople, estimatePose } = poseEstimator(frame, frameSize);
    return {
      detectPeople: (region) => mutex.runExclusive(() => detectPeople(region)),
      estimatePose: (region) => mutex.runExclusive(() => estimatePose(region)),
    };
  };
}

export function createKickEngine(runtime: InferenceRuntime): KickEngine {
  const runtimeMutex = new Mutex();
  const poseEstimator = serializeCalls(createPoseEstimator(runtime), runtimeMutex);
  const liteEstimator = serializeCalls(createPoseEstimator(runtime, 'landmarksLite'), runtimeMutex);
  const mutex = new Mutex();
  return {
    analyzeClip: (frameSource, options) =>
      mutex.runExclusive(() => analyzeClip(poseEstimator, frameSource, options)),
    scanForKicks: (frameSource, options) =>
      mutex.runExclusive(() => scanForKicks(poseEstimator, frameSource, options)),
    createLiveDetector: (frameSize, style) =>
      createLiveDetector({ full: poseEstimator, lite: liteEstimator }, frameSize, style),
  };
}
