import { measureChecks } from './checks/measureChecks';
import type { FrameSource } from './FrameSource';
import { trackKick } from './kick/trackKick';
import type { AnalyzeOptions } from './KickEngine';
import type { PoseEstimator } from './pose/createPoseEstimator';
import { buildPoseFrames } from './review/buildPoseFrames';
import { createClipReader } from './tracking/ClipReader';
import { throwIfCancelled } from '../domain/cancellation';
import type { KickAnalysis } from '../schemas/analysis';

export async function analyzeClip(
  poseEstimator: PoseEstimator,
  frameSource: FrameSource,
  { signal, onProgress }: AnalyzeOptions = {},
): Promise<KickAnalysis> {
  const { frameSize, timestampsMs } = frameSource;
  const plannedCount = timestampsMs[timestampsMs.length - 1] / 167 + 24;
  const clip = createClipReader(frameSource, poseEstimator, {
    signal,
    onFrameRead: (readCount) => onProgress?.(readCount / plannedCount),
  });
  const kick = await trackKick(clip);
  const checks = await measureChecks(kick, frameSource);
  throwIfCancelled(signal);
  const frames = buildPoseFrames(kick, timestampsMs);
  onProgress?.(1);
  return { foot: kick.foot, eventsMs: kick.eventsMs, ...checks, frameSize, frames };
}
