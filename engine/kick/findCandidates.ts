import { matchTemplate, type KickMatch } from './matchTemplate';
import { getLastSample, type Track } from '../tracking/Track';

export interface KickCandidate {
  track: Track;
  match: KickMatch;
}

const SEARCH_STEP_MS = 25;
/** Normal speed, and the slow motion that phones and broadcasts bake into a file. */
const TIME_SCALES = [1, 2, 4, 8];
const MIN_SCORE = -6;
/** Matches closer than this describe the same movement. */
const MIN_SEPARATION_MS = 200;

/** The moments of sparse tracks that look most like a kick, the likeliest first. */
export function findCandidates(tracks: Track[], maxCount: number): KickCandidate[] {
  const matches = tracks.flatMap((track) =>
    matchTemplate(track, {
      startMs: track[0].tMs,
      endMs: getLastSample(track).tMs,
      stepMs: SEARCH_STEP_MS,
      timeScales: TIME_SCALES,
    })
      .filter(({ score }) => score >= MIN_SCORE)
      .map((match) => ({ track, match })),
  );

  const candidates: KickCandidate[] = [];
  for (const { track, match } of matches.sort((a, b) => b.match.score - a.match.score)) {
    const isRepeat = candidates.some(
      (other) =>
        other.track === track &&
        (match.timeScale > 1 ||
          (other.match.timeScale === 1 &&
            Math.abs(other.match.contactMs - match.contactMs) < MIN_SEPARATION_MS)),
    );
    if (!isRepeat) candidates.push({ track, match });
    if (candidates.length === maxCount) break;
  }
  return candidates;
}
