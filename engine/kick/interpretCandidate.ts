import { assignSides } from './assignSides';
import type { KickCandidate } from './findCandidates';
import { findEvents } from './findEvents';
import { isKick } from './isKick';
import { matchTemplate } from './matchTemplate';
import { createSwing } from './swing';
import type { TrackedKick } from './TrackedKick';
import type { Foot } from '../../schemas/terms';
import { computeMedian, findMaxBy } from '../math/statistics';
import { getLegLengthPx, listNearestSamples } from '../tracking/Track';

export interface Interpretation extends KickCandidate, Omit<TrackedKick, 'frameSize'> {
  isKick: boolean;
}

const REMATCH_RANGE_MS = 120;
/** The lead in template score by which a clip plainly shows the other foot than expected. */
const PLAIN_FOOT_MARGIN = 6;

/** Reads the foot, legs and events from a candidate whose track has gained dense frames. */
export function interpretCandidate(candidate: KickCandidate, expectedFoot?: Foot): Interpretation {
  const { track } = candidate;
  const { contactMs, timeScale } = candidate.match;
  const matches = matchTemplate(track, {
    startMs: contactMs - REMATCH_RANGE_MS * timeScale,
    endMs: contactMs + REMATCH_RANGE_MS * timeScale,
    stepMs: 8,
    timeScales: [timeScale],
  });
  const match = findMaxBy(
    matches,
    ({ foot, score }) => score + (foot === expectedFoot ? PLAIN_FOOT_MARGIN : 0),
  );

  const frames = assignSides(track, match);
  const legLengthPx = computeMedian(
    listNearestSamples(track, match.contactMs, 7).map(getLegLengthPx),
  );
  const swing = createSwing(frames, match, legLengthPx);
  const events = findEvents(swing);
  const convertTime = (tMs: number): number => Math.max(0, match.contactMs + tMs * timeScale);
  return {
    track,
    match,
    foot: match.foot,
    frames,
    eventsMs: {
      drive_step: convertTime(events.drive_step),
      backswing: convertTime(events.backswing),
      contact: convertTime(events.contact),
    },
    isKick: isKick(swing, events.contact, match.score),
  };
}
