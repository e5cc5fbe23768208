import type { TimeRange } from '../../domain/clips/clipLimits';
import { selectBetween } from '../../utils/timeSeries';
import { isSwingVisible } from '../kick/bodyVisibility';
import { examineCandidate } from '../kick/examineCandidate';
import {
  findCandidates,
  isCertain,
  MIN_KICK_INTERVAL_MS,
  type KickCandidate,
} from '../kick/findCandidates';
import { SCREENING_WINDOWS } from '../kick/framePlan';
import { MIN_KICK_EVIDENCE } from '../kick/kickEvidence';
import { computePoseFeatures } from '../kick/poseFeatures';
import type { ClipReader } from '../tracking/ClipReader';
import type { Track } from '../tracking/Track';

/** Enough of a track before contact to propose a trim from. */
const HISTORY_MS = 2500;
/** A weaker candidate this near a rejected one is the next stride of the same run. */
const STRIDE_MS = 450;
/** In leg lengths. From behind, a straight-on kicker's feet are never this far apart. */
const STRIDE_WIDTH = 1.1;
/** From this template score, a candidate that is not certain gets more frames. */
const MIN_DOUBTFUL_SCORE = 2;

function isNear({ match }: KickCandidate, others: KickCandidate[], rangeMs: number): boolean {
  return others.some((other) => Math.abs(other.match.contactMs - match.contactMs) < rangeMs);
}

/** A run across the frame fits the straight-on template, and would use up the frame budget. */
function isSidewaysRun({ track, match }: KickCandidate): boolean {
  const samples = selectBetween(track, match.contactMs - STRIDE_MS, match.contactMs + STRIDE_MS);
  return (
    match.style === 'straight_on' &&
    samples.some((sample) => computePoseFeatures(sample, match.foot).ankleSeparation > STRIDE_WIDTH)
  );
}

async function isKick(clip: ClipReader, candidate: KickCandidate): Promise<boolean> {
  if (!isSwingVisible(candidate.track, candidate.match.contactMs, clip.frameSize)) return false;
  if (isCertain(candidate)) return true;
  if (isSidewaysRun(candidate)) return false;
  const { evidence } = await examineCandidate(clip, candidate, SCREENING_WINDOWS);
  return evidence >= MIN_KICK_EVIDENCE;
}

/** The kicks whose contact is in `range`, in time order. The tracks extend past its end. */
export async function selectKicks(
  clip: ClipReader,
  tracks: Track[],
  range: TimeRange,
): Promise<KickCandidate[]> {
  const recentTracks = tracks
    .map((track) => selectBetween(track, range.startMs - HISTORY_MS, Infinity))
    .filter((track) => track.length > 0);
  const candidates = findCandidates(recentTracks).filter(
    ({ match }) => match.score >= MIN_DOUBTFUL_SCORE && match.contactMs >= range.startMs,
  );

  const kicks: KickCandidate[] = [];
  const rejected: KickCandidate[] = [];
  for (const candidate of candidates) {
    if (isNear(candidate, kicks, MIN_KICK_INTERVAL_MS)) continue;
    if (!isCertain(candidate) && isNear(candidate, rejected, STRIDE_MS)) continue;
    // A kick past the range only rules out its own approach strides; the next range reports it.
    const isInRange = candidate.match.contactMs < range.endMs;
    const isAccepted = isInRange ? await isKick(clip, candidate) : isCertain(candidate);
    (isAccepted ? kicks : rejected).push(candidate);
  }
  return kicks
    .filter(({ match }) => match.contactMs < range.endMs)
    .sort((a, b) => a.match.contactMs - b.match.contactMs);
}
