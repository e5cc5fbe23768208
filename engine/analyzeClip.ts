import { followBall } from './ball/followBall';
import { createCamera } from './camera/createCamera';
import { createCameraTracker } from './camera/createCameraTracker';
import { hasPuntPosture } from './camera/hasPuntPosture';
import { convertKickToVideo, levelKick } from './camera/levelKick';
import { correctKick } from './checks/correctKick';
import { measureChecks } from './checks/measureChecks';
import type { FrameSource } from './FrameSource';
import { getFrameBudget, listSparseFrames } from './kick/framePlan';
import { trackKick } from './kick/trackKick';
import type { AnalyzeOptions } from './KickEngine';
import type { PoseEstimator } from './pose/createPoseEstimator';
import { buildPoseFrames } from './review/buildPoseFrames';
import { listPhases } from './review/phases';
import { createClipReader } from './tracking/ClipReader';
import { ClipRefusedError } from '../domain/clips/clipRefusal';
import type { KickAnalysis } from '../schemas/analysis';
import { throwIfCancelled } from '../utils/cancellation';

/** The frames that follow the sparse pass when the first candidate is the kick. */
const USUAL_REFINED_FRAME_COUNT = 24;
const USUAL_BALL_FRAME_COUNT = 14;

function isUnseenKick(error: unknown): boolean {
  return error instanceof ClipRefusedError && ['no_kick', 'body_not_visible'].includes(error.code);
}

export async function analyzeClip(
  poseEstimator: PoseEstimator,
  frameSource: FrameSource,
  options: AnalyzeOptions = {},
): Promise<KickAnalysis> {
  const { camera: measuredCamera, signal, onProgress } = options;
  const { frameSize, timestampsMs } = frameSource;
  const plannedCount =
    listSparseFrames(timestampsMs).length + USUAL_REFINED_FRAME_COUNT + USUAL_BALL_FRAME_COUNT;
  let readCount = 0;
  function onFrameRead(): void {
    readCount += 1;
    onProgress?.(readCount / Math.max(plannedCount, readCount + 2));
  }
  const cameraTracker = createCameraTracker(frameSize, measuredCamera);
  const clip = createClipReader(frameSource, poseEstimator, {
    frameBudget: getFrameBudget(timestampsMs),
    signal,
    observeFrame: cameraTracker.observeFrame,
    onFrameRead,
  });
  const kick = await trackKick(clip, options).catch((error: unknown) => {
    throw isUnseenKick(error) && cameraTracker.isDark() ? new ClipRefusedError('too_dark') : error;
  });
  const camera = createCamera(cameraTracker.getEstimate(), kick.eventsMs.contact);
  const steadyKick = levelKick(kick, camera);
  const testsLaunchSpot = hasPuntPosture(steadyKick);
  const ball = await followBall(kick, camera, frameSource, {
    ...options,
    testsLaunchSpot,
    onFrameRead,
  });
  if (!options.allowsMissingBall) {
    if (ball.isMissing) throw new ClipRefusedError('no_ball');
    if (ball.hasEmptyLaunchSpot) throw new ClipRefusedError('punt');
  }
  const correctedKick = correctKick(steadyKick);
  const checks = measureChecks(correctedKick, ball);
  throwIfCancelled(signal);
  const measurements = { foot: kick.foot, eventsMs: kick.eventsMs, ...checks };
  const frames = buildPoseFrames(
    convertKickToVideo(correctedKick, camera),
    timestampsMs,
    listPhases(measurements, timestampsMs),
    camera.rollDeg,
  );
  onProgress?.(1);
  return { ...measurements, flight: ball.flight, frameSize, frames, ballTrack: ball.ballTrack };
}
