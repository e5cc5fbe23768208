// Slow motion that is baked into a file leaves no trace in its metadata: only the kick shows it.
import { examineCandidate, type Examination } from './examineCandidate';
import { findCandidates } from './findCandidates';
import { SCREENING_WINDOWS } from './framePlan';
import { MIN_KICK_EVIDENCE } from './kickEvidence';
import { matchTemplate } from './matchTemplate';
import type { ClipReader } from '../tracking/ClipReader';
import type { Track } from '../tracking/Track';

const TIME_SCALES = [2, 4, 8];
const SEARCH_RANGE_MS = 160;
const SEARCH_STEP_MS = 20;
/** A real downswing takes about 110 ms, seldom the first of these and never the second. */
const DOUBTFUL_DOWNSWING_MS = 160;
const SLOWED_DOWNSWING_MS = 215;
/** A kick at normal speed matches the slowed templates worse by more than this. */
const SCORE_MARGIN = 4;
/** Sparse frames already show a slowed kick in detail, so a weak match is something else. */
const MIN_SLOWED_SCORE = 6;

/** For a kick that passed as one at normal speed, as half speed can. */
export function isSlowed({ track, match, downswingMs }: Examination): boolean {
  if (downswingMs > SLOWED_DOWNSWING_MS) return true;
  const margin = downswingMs > DOUBTFUL_DOWNSWING_MS ? -SCORE_MARGIN : SCORE_MARGIN;
  const minScore = Math.max(MIN_SLOWED_SCORE, match.score + margin);
  return matchTemplate(track, {
    startMs: match.contactMs - SEARCH_RANGE_MS,
    endMs: match.contactMs + SEARCH_RANGE_MS,
    stepMs: SEARCH_STEP_MS,
    timeScales: TIME_SCALES,
  }).some(({ score }) => score > minScore);
}

/** For a clip in which no kick passed at normal speed. */
export async function hasSlowedKick(clip: ClipReader, tracks: Track[]): Promise<boolean> {
  for (const timeScale of TIME_SCALES) {
    const [candidate] = findCandidates(tracks, [timeScale]);
    if (!candidate || candidate.match.score < MIN_SLOWED_SCORE) continue;
    const { evidence, downswingMs } = await examineCandidate(clip, candidate, SCREENING_WINDOWS);
    if (evidence >= MIN_KICK_EVIDENCE && downswingMs >= DOUBTFUL_DOWNSWING_MS) return true;
  }
  return false;
}
