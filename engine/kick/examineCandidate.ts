import { assignSides } from './assignSides';
import type { KickCandidate } from './findCandidates';
import { findEvents, measureDownswingMs } from './findEvents';
import { listWindowFrames, type FrameWindow } from './framePlan';
import { computeKickEvidence } from './kickEvidence';
import { matchTemplate, type KickMatch } from './matchTemplate';
import { createSwing } from './swing';
import { FEET, type EventKey, type Foot } from '../../schemas/terms';
import { computeWeightedMean, findMaxBy } from '../../utils/statistics';
import type { ClipReader } from '../tracking/ClipReader';
import { refineTrack } from '../tracking/refineTrack';
import { getSteadySidePx, LEG_LENGTHS_PER_REGION_SIDE, type Track } from '../tracking/Track';

export interface Examination extends KickCandidate {
  eventsMs: Record<EventKey, number>;
  downswingMs: number;
  evidence: number;
}

const REMATCH_RANGE_MS = 120;
const REMATCH_STEP_MS = 10;
/** The lead in evidence by which a clip plainly shows the other foot than expected. */
const PLAIN_FOOT_MARGIN = 4;
/** The features overlap, so their summed score overstates the evidence about this many times. */
const SCORE_TEMPERATURE = 2;

function combineMatches(matches: KickMatch[]): KickMatch {
  const best = findMaxBy(matches, ({ score }) => score);
  // The mean by likelihood is steadier than the peak of a flat or double-peaked score.
  const timesMs = matches.map(({ contactMs }) => contactMs);
  const weights = matches.map(({ score }) => Math.exp((score - best.score) / SCORE_TEMPERATURE));
  return { ...best, contactMs: computeWeightedMean(timesMs, weights) };
}

function examineMatch(track: Track, match: KickMatch): Examination {
  const legLengthPx = getSteadySidePx(track, match.contactMs) / LEG_LENGTHS_PER_REGION_SIDE;
  const swing = createSwing(assignSides(track, match), match, legLengthPx);
  const events = findEvents(swing);
  const convertTime = (tMs: number): number =>
    Math.max(0, Math.round(match.contactMs + tMs * match.timeScale));
  return {
    track,
    match,
    eventsMs: {
      drive_step: convertTime(events.drive_step),
      backswing: convertTime(events.backswing),
      contact: convertTime(events.contact),
    },
    downswingMs: measureDownswingMs(swing, events.contact) * match.timeScale,
    evidence: computeKickEvidence(swing, events.contact, match),
  };
}

/** Infers the frames of `windows` around a candidate, then reads its foot and events again. */
export async function examineCandidate(
  clip: ClipReader,
  { track, match }: KickCandidate,
  windows: FrameWindow[],
  expectedFoot?: Foot,
): Promise<Examination> {
  const frameIndices = listWindowFrames(clip.timestampsMs, match, windows);
  // The model sees every kick as right-footed, so that its errors are the same for both feet.
  await refineTrack(clip, track, frameIndices, match.foot === 'left');

  const matches = matchTemplate(track, {
    startMs: match.contactMs - REMATCH_RANGE_MS * match.timeScale,
    endMs: match.contactMs + REMATCH_RANGE_MS * match.timeScale,
    stepMs: REMATCH_STEP_MS,
    timeScales: [match.timeScale],
  });
  const examinations = FEET.map((foot) =>
    examineMatch(track, combineMatches(matches.filter((other) => other.foot === foot))),
  );
  // The template tells a soccer-style kicker's foot; for a straight-on kicker only the arc does.
  return findMaxBy(
    examinations,
    ({ match: { foot, score }, evidence }) =>
      Math.max(score, evidence) + (foot === expectedFoot ? PLAIN_FOOT_MARGIN : 0),
  );
}
