import { proposeTrim } from './proposeTrim';
import type { FrameSource } from '../FrameSource';
import { isSwingVisible } from '../kick/bodyVisibility';
import { examineCandidate } from '../kick/examineCandidate';
import { findCandidates, type KickCandidate } from '../kick/findCandidates';
import { listSparseFrames, SCREENING_WINDOWS } from '../kick/framePlan';
import { MIN_KICK_EVIDENCE } from '../kick/kickEvidence';
import type { ScannedKick, ScanOptions } from '../KickEngine';
import { selectBetween } from '../math/timeSeries';
import type { PoseEstimator } from '../pose/createPoseEstimator';
import { createClipReader, type ClipReader } from '../tracking/ClipReader';
import { createPeopleTracker } from '../tracking/createPeopleTracker';

/** The sparse pass takes five of these; the rest settle doubtful candidates. */
const FRAMES_PER_SECOND = 6;
const CHUNK_FRAME_COUNT = 10;
/** A candidate is judged once the scan is this far past it, and on as much before it. */
const LOOKAHEAD_MS = 1000;
const HISTORY_MS = 2500;
const MIN_KICK_INTERVAL_MS = 900;
/** Between these template scores, a candidate gets more frames. */
const MIN_DOUBTFUL_SCORE = 3;
const CERTAIN_SCORE = 13;

async function isKick(clip: ClipReader, candidate: KickCandidate): Promise<boolean> {
  const { track, match } = candidate;
  if (match.score < MIN_DOUBTFUL_SCORE) return false;
  if (!isSwingVisible(track, match.contactMs, clip.frameSize)) return false;
  if (match.style === 'soccer' && match.score >= CERTAIN_SCORE) return true;
  const { evidence } = await examineCandidate(clip, candidate, SCREENING_WINDOWS);
  return evidence >= MIN_KICK_EVIDENCE;
}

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
  const sparseReader = createReader(sparseFrames.length);
  const denseReader = createReader(
    Math.floor((FRAMES_PER_SECOND * durationMs) / 1000) - sparseFrames.length,
  );
  const tracker = createPeopleTracker(frameSize);
  const kicks: ScannedKick[] = [];

  async function findKicksBetween(startMs: number, endMs: number): Promise<KickCandidate[]> {
    const recentTracks = tracker.tracks
      .map((track) => selectBetween(track, startMs - HISTORY_MS, Infinity))
      .filter((track) => track.length > 0);
    const found: KickCandidate[] = [];
    const takenTimesMs = kicks.map(({ contactMs }) => contactMs);
    for (const candidate of findCandidates(recentTracks)) {
      const { contactMs, score } = candidate.match;
      const isTaken = takenTimesMs.some((tMs) => Math.abs(tMs - contactMs) < MIN_KICK_INTERVAL_MS);
      if (isTaken || contactMs < startMs) continue;
      if (contactMs >= endMs) {
        // The next chunk reports it; here it only rules out its own approach strides.
        if (score >= CERTAIN_SCORE) takenTimesMs.push(contactMs);
      } else if (await isKick(denseReader, candidate)) {
        takenTimesMs.push(contactMs);
        found.push(candidate);
      }
    }
    return found.sort((a, b) => a.match.contactMs - b.match.contactMs);
  }

  let judgedUntilMs = 0;
  while (sparseFrames.length > 0) {
    await sparseReader.readFrames(sparseFrames.splice(0, CHUNK_FRAME_COUNT), async (frame) => {
      await tracker.trackFrame(frame);
      onProgress?.(frame.tMs / durationMs);
    });
    const endMs = sparseFrames.length > 0 ? timestampsMs[sparseFrames[0]] - LOOKAHEAD_MS : Infinity;
    for (const candidate of await findKicksBetween(judgedUntilMs, endMs)) {
      const range = proposeTrim(candidate, kicks[kicks.length - 1], durationMs);
      const kick = { contactMs: Math.round(candidate.match.contactMs), range };
      kicks.push(kick);
      onKickFound?.(kick);
    }
    judgedUntilMs = endMs;
  }
  return kicks;
}
