// Slow motion that is baked into a file leaves no trace in its metadata: only the kick shows it.
import { screenCandidate } from './examineCandidate';
import { findCandidates, type KickCandidate } from './findCandidates';
import { findEvents } from './findEvents';
import { MIN_KICK_EVIDENCE } from './kickEvidence';
import type { ClipReader } from '../tracking/ClipReader';
import type { Track } from '../tracking/Track';

const TIME_SCALES = [2, 4, 8];
/** Sparse frames already show a slowed kick in detail, so a weak match is something else. */
const MIN_SLOWED_SCORE = 3;

/** Even at quarter speed, a kick can pass as one at normal speed. */
export function isSlowed({ track, match }: KickCandidate): boolean {
  return findEvents(track, { ...match, timeScale: 1 }).slowMotionLogit > 0;
}

/** For a clip in which no kick passed at normal speed. */
export async function hasSlowedKick(clip: ClipReader, tracks: Track[]): Promise<boolean> {
  for (const timeScale of TIME_SCALES) {
    const [candidate] = findCandidates(tracks, [timeScale]);
    if (!candidate || candidate.match.score < MIN_SLOWED_SCORE) continue;
    const kick = await screenCandidate(clip, candidate);
    if (kick.evidence >= MIN_KICK_EVIDENCE && isSlowed(kick)) return true;
  }
  return false;
}
