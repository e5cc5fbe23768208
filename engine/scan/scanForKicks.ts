import { createKickSelector } from './createKickSelector';
import type { ScannedKick } from './ScannedKick';
import type { KickStyle } from '../../schemas/terms';
import { isBallMissing } from '../ball/followBall';
import { createCamera } from '../camera/createCamera';
import type { FrameSource } from '../FrameSource';
import { assignSides } from '../kick/assignSides';
import { screenCandidate } from '../kick/examineCandidate';
import { isCertain, type KickCandidate } from '../kick/findCandidates';
import { listSparseFrames } from '../kick/framePlan';
import { MIN_KICK_EVIDENCE } from '../kick/kickEvidence';
import type { ScanOptions } from '../KickEngine';
import type { PoseEstimator } from '../pose/createPoseEstimator';
import { createClipReader, type ClipReader } from '../tracking/ClipReader';
import { createPeopleTracker } from '../tracking/createPeopleTracker';

/** Beside the sparse pass's five, these frames settle doubtful candidates. */
const DENSE_FRAMES_PER_SECOND = 1;
const MIN_DENSE_FRAME_COUNT = 8;
/** Weaker candidates would use up the dense frames. */
const MIN_EXAMINED_SCORE = 1;
const CHUNK_FRAME_COUNT = 5;

async function confirmSwing(
  clip: ClipReader,
  candidate: KickCandidate,
  style?: KickStyle,
): Promise<KickCandidate | null> {
  if (isCertain(candidate)) return candidate;
  if (candidate.match.score < MIN_EXAMINED_SCORE) return null;
  const examination = await screenCandidate(clip, candidate, { style });
  return examination.evidence >= MIN_KICK_EVIDENCE ? examination : null;
}

function isPracticeSwing(
  frameSource: FrameSource,
  { track, match }: KickCandidate,
  options: ScanOptions,
): Promise<boolean> {
  const { frameSize } = frameSource;
  const { foot, contactMs } = match;
  const eventsMs = { drive_step: contactMs, backswing: contactMs, contact: contactMs };
  const kick = { foot, eventsMs, frameSize, frames: assignSides(track, match) };
  // If the camera did move, the spot does not look empty, and the analysis decides.
  const roll = { rollDeg: 0, rollErrorDeg: 0 };
  const stillCamera = createCamera({ frameSize, roll, shifts: [] }, contactMs);
  return isBallMissing(kick, stillCamera, frameSource, options);
}

export async function scanForKicks(
  poseEstimator: PoseEstimator,
  frameSource: FrameSource,
  options: ScanOptions = {},
): Promise<ScannedKick[]> {
  const { style, signal, onProgress, onKickFound } = options;
  const { frameSize, timestampsMs } = frameSource;
  const durationMs = timestampsMs[timestampsMs.length - 1];
  const sparseFrames = listSparseFrames(timestampsMs);
  const createReader = (frameBudget: number): ClipReader =>
    createClipReader(frameSource, poseEstimator, { frameBudget, signal });
  const sparseReader = createReader(sparseFrames.length);
  const denseReader = createReader(
    Math.max(MIN_DENSE_FRAME_COUNT, Math.floor((DENSE_FRAMES_PER_SECOND * durationMs) / 1000)),
  );
  const tracker = createPeopleTracker(frameSize);
  const selector = createKickSelector(tracker, frameSize, style, async (candidate) => {
    const swing = await confirmSwing(denseReader, candidate, style);
    return swing && !(await isPracticeSwing(frameSource, swing, options)) ? swing : null;
  });

  const kicks: ScannedKick[] = [];
  let trackedEndMs = 0;
  while (sparseFrames.length > 0) {
    await sparseReader.readFrames(sparseFrames.splice(0, CHUNK_FRAME_COUNT), async (frame) => {
      await tracker.trackFrame(frame);
      trackedEndMs = frame.tMs;
      onProgress?.(frame.tMs / durationMs);
    });
    const selectedKicks = await selector.selectKicks(trackedEndMs, sparseFrames.length === 0);
    for (const { contactMs, range } of selectedKicks) {
      kicks.push({ contactMs, range });
      onKickFound?.({ contactMs, range });
    }
  }
  return kicks;
}
