import type { KickCandidate } from './findCandidates';
import { findEvents } from './findEvents';
import { listWindowFrames, type FrameWindow } from './framePlan';
import { computeKickEvidence, SCORE_TEMPERATURE } from './kickEvidence';
import { matchTemplate, type KickMatch } from './matchTemplate';
import { FEET, type EventKey } from '../../schemas/terms';
import { computeWeightedMean, findMaxBy } from '../../utils/statistics';
import type { AnalyzeOptions } from '../KickEngine';
import type { ClipReader } from '../tracking/ClipReader';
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

/** Infers the frames of `windows` around a candidate, then examines it. */
export async function examineCandidate(
  clip: ClipReader,
  candidate: KickCandidate,
  windows: FrameWindow[],
  hints?: KickerHints,
): Promise<Examination> {
  const { track, match } = candidate;
  const frameIndices = listWindowFrames(clip.timestampsMs, match, windows);
  // The model sees every kick as right-footed, so that its errors are the same for both feet.
  await refineTrack(clip, track, frameIndices, match.foot === 'left');
  return examineTrack(candidate, hints);
}
