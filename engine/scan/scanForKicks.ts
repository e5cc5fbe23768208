import { proposeTrim } from './proposeTrim';
import { selectKicks } from './selectKicks';
import type { FrameSource } from '../FrameSource';
import { MIN_KICK_INTERVAL_MS } from '../kick/findCandidates';
import { listSparseFrames } from '../kick/framePlan';
import type { ScannedKick, ScanOptions } from '../KickEngine';
import type { PoseEstimator } from '../pose/createPoseEstimator';
import { createClipReader, type ClipReader } from '../tracking/ClipReader';
import { createPeopleTracker } from '../tracking/createPeopleTracker';

/** The sparse pass takes five of these; the rest settle doubtful candidates. */
const FRAMES_PER_SECOND = 6;
const CHUNK_FRAME_COUNT = 10;
/** A candidate is judged once the scan is this far past it. */
const LOOKAHEAD_MS = 1000;

export async function scanForKicks(
  poseEstimator: PoseEstimator,
  frameSource: FrameSource,
  { signal, onProgress, onKickFound }: ScanOptions = {},
): Promise<ScannedKick[]> {
  const { frameSize, timestampsMs } = frameSource;
  const durationMs = timestampsMs[timestampsMs.length - 1];
  const sparseFrames = listSparseFrames(timestampsMs);
  const createReader = (frameBudget: number): ClipReader =>
    createClipReader(frameSource, poseEstimator, { frameBudget, signal });
  const totalBudget = Math.floor((FRAMES_PER_SECOND * durationMs) / 1000);
  const sparseReader = createReader(sparseFrames.length);
  const denseReader = createReader(totalBudget - sparseFrames.length);
  const tracker = createPeopleTracker(frameSize);

  const kicks: ScannedKick[] = [];
  let startMs = 0;
  while (sparseFrames.length > 0) {
    await sparseReader.readFrames(sparseFrames.splice(0, CHUNK_FRAME_COUNT), async (frame) => {
      await tracker.trackFrame(frame);
      onProgress?.(frame.tMs / durationMs);
    });
    const endMs = sparseFrames.length > 0 ? timestampsMs[sparseFrames[0]] - LOOKAHEAD_MS : Infinity;
    const candidates = await selectKicks(denseReader, tracker.tracks, { startMs, endMs });
    startMs = endMs;
    for (const candidate of candidates) {
      const contactMs = Math.round(candidate.match.contactMs);
      const kick = {
        contactMs,
        range: proposeTrim(candidate, kicks[kicks.length - 1], frameSource),
      };
      kicks.push(kick);
      onKickFound?.(kick);
      startMs = Math.max(startMs, contactMs + MIN_KICK_INTERVAL_MS);
    }
  }
  return kicks;
}
