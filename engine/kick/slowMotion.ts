// Slow motion that is baked into a file leaves no trace in its metadata: only the kick shows it.
import { examineCandidate, type Examination } from './examineCandidate';
import { findCandidates } from './findCandidates';
import { SCREENING_WINDOWS } from './framePlan';
import { MIN_KICK_EVIDENCE } from './kickEvidence';
import { matchTemplate } from './matchTemplate';
import { clamp } from '../../utils/clamp';
import { interpolate } from '../../utils/statistics';
import type { ClipReader } from '../tracking/ClipReader';
import type { Track } from '../tracking/Track';

const TIME_SCALES = [2, 4, 8];
const SEARCH_RANGE_MS = 160;
const SEARCH_STEP_MS = 20;
/** A real downswing takes about 110 ms, and seldom measures more than the first of these. */
const DOUBTFUL_DOWNSWING_MS = 155;
const SLOWED_DOWNSWING_MS = 205;
/** The lead in score that a slowed template needs at each of them. Half speed gives about 3. */
const DOUBTFUL_SCORE_LEAD = 5;
const SLOWED_SCORE_LEAD = -4;
/** Sparse frames already show a slowed kick in detail, so a weak match is something else. */
const MIN_SLOWED_SCORE = 6;

/** For a kick that passed as one at normal speed, as half speed can. */
export function isSlowed({ track, match, downswingMs }: Examination): boolean {
  const fraction =
    (downswingMs - DOUBTFUL_DOWNSWING_MS) / (SLOWED_DOWNSWING_MS - DOUBTFUL_DOWNSWING_MS);
  const scoreLead = interpolate(DOUBTFUL_SCORE_LEAD, SLOWED_SCORE_LEAD, clamp(fraction, 0, 1));
  const minScore = Math.max(MIN_SLOWED_SCORE, match.score + scoreLead);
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
