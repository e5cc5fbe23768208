import type { KickCandidate } from './findCandidates';
import { findEvents } from './findEvents';
import { listWindowFrames, MEASURING_WINDOWS, SCREENING_WINDOWS } from './framePlan';
import { computeKickEvidence, SCORE_TEMPERATURE } from './kickEvidence';
import { matchTemplate, type KickMatch } from './matchTemplate';
import { FEET, type EventKey } from '../../schemas/terms';
import { computeWeightedMean, findMaxBy } from '../../utils/statistics';
import type { AnalyzeOptions } from '../KickEngine';
import type { ClipReader } from '../tracking/ClipReader';
import { measureFrame } from '../tracking/measureFrame';
import { refineTrack } from '../tracking/refineTrack';

export type KickerHints = Pick<AnalyzeOptions, 'expectedFoot' | 'style'>;

export interface Examination extends KickCandidate {
  eventsMs: Record<EventKey, number>;
  evidence: number;
}

const REMATCH_RANGE_MS = 120;
const REMATCH_STEP_MS = 10;
/** The lead in evidence by which a clip plainly shows the other foot than expected. */
const MIN_FOOT_OVERRIDE_MARGIN = 8;

function combineMatches(matches: KickMatch[]): KickMatch {
  const best = findMaxBy(matches, ({ score }) => score);
  // The mean by likelihood is steadier than the peak of a flat or double-peaked score.
  const timesMs = matches.map(({ contactMs }) => contactMs);
  const weights = matches.map(({ score }) => Math.exp((score - best.score) / SCORE_TEMPERATURE));
  return { ...best, contactMs: computeWeightedMean(timesMs, weights) };
}

/** Reads a candidate's foot and events from the frames that its track has. */
export function examineTrack(
  { track, match }: KickCandidate,
  { expectedFoot, style }: KickerHints = {},
): Examination {
  const matches = matchTemplate(track, {
    startMs: match.contactMs - REMATCH_RANGE_MS * match.timeScale,
    endMs: match.contactMs + REMATCH_RANGE_MS * match.timeScale,
    stepMs: REMATCH_STEP_MS,
    timeScales: [match.timeScale],
    expectedStyle: style,
  });
  const examinations = FEET.map((foot): Examination => {
    const footMatch = combineMatches(matches.filter((other) => other.foot === foot));
    const events = findEvents(track, footMatch);
    return {
      track,
      match: { ...footMatch, contactMs: events.eventsMs.contact },
      eventsMs: events.eventsMs,
      evidence: computeKickEvidence(track, footMatch, events),
    };
  });
  return findMaxBy(
    examinations,
    ({ match: { foot }, evidence }) =>
      evidence + (foot === expectedFoot ? MIN_FOOT_OVERRIDE_MARGIN : 0),
  );
}

/** The model sees every kick as right-footed, so that its errors are the same for both feet. */
export function needsMirror({ foot }: KickMatch): boolean {
  return foot === 'left';
}

/** Infers the few frames that tell most strides from a kick, then examines the candidate. */
export async function screenCandidate(
  clip: ClipReader,
  candidate: KickCandidate,
  hints?: KickerHints,
): Promise<Examination> {
  const { track, match } = candidate;
  const frameIndices = listWindowFrames(clip.timestampsMs, match, SCREENING_WINDOWS);
  await refineTrack(clip, track, frameIndices, needsMirror(match));
  return examineTrack(candidate, hints);
}

/** Infers the frames that the events and checks are read from, then examines the candidate. */
export async function measureCandidate(
  clip: ClipReader,
  candidate: KickCandidate,
  hints?: KickerHints,
): Promise<Examination> {
  const { track, match } = candidate;
  const isTracked = (index: number): boolean =>
    track.some(({ frameIndex }) => frameIndex === index);
  // A short budget goes first to the frames that the track lacks.
  const frameIndices = listWindowFrames(clip.timestampsMs, match, MEASURING_WINDOWS)
    .sort((a, b) => Number(isTracked(a)) - Number(isTracked(b)) || a - b)
    .slice(0, clip.getRemainingCount())
    .sort((a, b) => a - b);
  await clip.readFrames(frameIndices, (frame) => measureFrame(track, frame, needsMirror(match)));
  return examineTrack(candidate, hints);
}
