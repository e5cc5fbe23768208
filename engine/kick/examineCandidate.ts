import { assignSides } from './assignSides';
import type { KickCandidate } from './findCandidates';
import { findEvents, measureDownswingMs } from './findEvents';
import { listWindowFrames, type FrameWindow } from './framePlan';
import { computeKickEvidence } from './kickEvidence';
import { matchTemplate, type KickMatch } from './matchTemplate';
import { createSwing } from './swing';
import type { EventKey, Foot } from '../../schemas/terms';
import { computeMedian, computeWeightedMean, findMaxBy } from '../math/statistics';
import type { ClipReader } from '../tracking/ClipReader';
import { refineTrack } from '../tracking/refineTrack';
import { getLegLengthPx, listNearestSamples } from '../tracking/Track';

export interface Examination extends KickCandidate {
  eventsMs: Record<EventKey, number>;
  downswingMs: number;
  evidence: number;
}

const REMATCH_RANGE_MS = 120;
const REMATCH_STEP_MS = 10;
/** The lead in template score by which a clip plainly shows the other foot than expected. */
const PLAIN_FOOT_MARGIN = 4;
/** The features overlap, so their summed score overstates the evidence about this many times. */
const SCORE_TEMPERATURE = 2;
const LEG_LENGTH_SAMPLE_COUNT = 7;

function rematchTemplate({ track, match }: KickCandidate, expectedFoot?: Foot): KickMatch {
  const matches = matchTemplate(track, {
    startMs: match.contactMs - REMATCH_RANGE_MS * match.timeScale,
    endMs: match.contactMs + REMATCH_RANGE_MS * match.timeScale,
    stepMs: REMATCH_STEP_MS,
    timeScales: [match.timeScale],
  });
  const best = findMaxBy(
    matches,
    ({ foot, score }) => score + (foot === expectedFoot ? PLAIN_FOOT_MARGIN : 0),
  );
  // The mean by likelihood is steadier than the peak of a flat or double-peaked score.
  const footMatches = matches.filter(({ foot }) => foot === best.foot);
  const weights = footMatches.map(({ score }) =>
    Math.exp((score - best.score) / SCORE_TEMPERATURE),
  );
  return {
    ...best,
    contactMs: computeWeightedMean(
      footMatches.map(({ contactMs }) => contactMs),
      weights,
    ),
  };
}

/** Infers the frames of `windows` around a candidate, then reads its foot and events again. */
export async function examineCandidate(
  clip: ClipReader,
  candidate: KickCandidate,
  windows: FrameWindow[],
  expectedFoot?: Foot,
): Promise<Examination> {
  const { track } = candidate;
  const frameIndices = listWindowFrames(clip.timestampsMs, candidate.match, windows);
  // The model sees every kick as right-footed, so that its errors are the same for both feet.
  await refineTrack(clip, track, frameIndices, candidate.match.foot === 'left');

  const match = rematchTemplate(candidate, expectedFoot);
  const contactSamples = listNearestSamples(track, match.contactMs, LEG_LENGTH_SAMPLE_COUNT);
  const legLengthPx = computeMedian(contactSamples.map(getLegLengthPx));
  const swing = createSwing(assignSides(track, match), match, legLengthPx);
  const events = findEvents(swing);
  const convertTime = (tMs: number): number => Math.max(0, match.contactMs + tMs * match.timeScale);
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
