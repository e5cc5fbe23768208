// Slow motion that is baked into a file leaves no trace in its metadata: only the kick shows it.
import { assignSides } from './assignSides';
import { examineCandidate, type Examination } from './examineCandidate';
import { findCandidates } from './findCandidates';
import { SCREENING_WINDOWS } from './framePlan';
import { MIN_KICK_EVIDENCE } from './kickEvidence';
import { matchTemplate } from './matchTemplate';
import { clamp } from '../../utils/clamp';
import { computeWeightedMean, interpolate } from '../../utils/statistics';
import { findBracket, interpolateAt, listTimesMs } from '../../utils/timeSeries';
import type { ClipReader } from '../tracking/ClipReader';
import type { Track } from '../tracking/Track';

const TIME_SCALES = [2, 4, 8];
const SEARCH_RANGE_MS = 160;
const SEARCH_STEP_MS = 20;
/** A real downswing takes about 110 ms, and seldom measures more than the first of these. */
const MAX_NORMAL_DOWNSWING_MS = 155;
const SLOWED_DOWNSWING_MS = 205;
/** The margin in score that a slowed template needs at each of them. Half speed gives about 3. */
const NORMAL_DOWNSWING_SCORE_MARGIN = 5;
const SLOWED_DOWNSWING_SCORE_MARGIN = -4;
/** Sparse frames already show a slowed kick in detail, so a weak match is something else. */
const MIN_SLOWED_SCORE = 6;

const BACKSWING_SEARCH_MS = 340;
/** The heel counts as high above this fraction of its rise. */
const HIGH_HEEL_FRACTION = 0.4;

/** From the peak of the kicking ankle over its own knee to contact. */
function measureDownswingMs({ track, match }: Examination): number {
  const frames = assignSides(track, match);
  const timesMs = frames.map(({ tMs }) => tMs);
  const frameLiftsPx = frames.map(({ kicking }) => kicking.knee.y - kicking.ankle.y);
  const leadsMs = listTimesMs(0, BACKSWING_SEARCH_MS, 10).map((leadMs) => leadMs * match.timeScale);
  const liftsPx = leadsMs.map((leadMs) =>
    interpolateAt(frameLiftsPx, findBracket(timesMs, match.contactMs - leadMs)),
  );
  const highLiftPx = interpolate(liftsPx[0], Math.max(...liftsPx), HIGH_HEEL_FRACTION);
  const weights = liftsPx.map((liftPx) => Math.max(Number.EPSILON, liftPx - highLiftPx));
  return computeWeightedMean(leadsMs, weights);
}

/** For a kick that passed as one at normal speed, as half speed can. */
export function isSlowed(kick: Examination): boolean {
  const { track, match } = kick;
  const fraction =
    (measureDownswingMs(kick) - MAX_NORMAL_DOWNSWING_MS) /
    (SLOWED_DOWNSWING_MS - MAX_NORMAL_DOWNSWING_MS);
  const scoreMargin = interpolate(
    NORMAL_DOWNSWING_SCORE_MARGIN,
    SLOWED_DOWNSWING_SCORE_MARGIN,
    clamp(fraction, 0, 1),
  );
  const minScore = Math.max(MIN_SLOWED_SCORE, match.score + scoreMargin);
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
    const kick = await examineCandidate(clip, candidate, SCREENING_WINDOWS);
    if (kick.evidence >= MIN_KICK_EVIDENCE && measureDownswingMs(kick) >= MAX_NORMAL_DOWNSWING_MS)
      return true;
  }
  return false;
}
