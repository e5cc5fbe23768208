import type { KickEvents } from './findEvents';
import type { KickMatch } from './matchTemplate';
import { clamp } from '../../utils/clamp';
import { getLastSample, type Track } from '../tracking/Track';

export const MIN_KICK_EVIDENCE = 7;
/** A track that is shorter on either side of contact lacks the plant or the follow-through. */
const MIN_COVERAGE_MS = 170;
/** The template's features overlap, so its score overstates the log-odds about this many times. */
export const SCORE_TEMPERATURE = 2;
/** The network is overconfident about movements that it was not fitted to. */
const MAX_KICK_LOGIT = 7;

/** In units of the template's score. A high `kickLogit` offsets a low `match.score`. */
export function computeKickEvidence(track: Track, match: KickMatch, events: KickEvents): number {
  const { contact } = events.eventsMs;
  const coverageMs = Math.min(contact - track[0].tMs, getLastSample(track).tMs - contact);
  if (coverageMs < MIN_COVERAGE_MS * match.timeScale) return -Infinity;
  return match.score + SCORE_TEMPERATURE * clamp(events.kickLogit, -MAX_KICK_LOGIT, MAX_KICK_LOGIT);
}
