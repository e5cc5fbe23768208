import { matchTemplate, type KickMatch } from './matchTemplate';
import type { KickStyle } from '../../schemas/terms';
import { selectBetween } from '../../utils/timeSeries';
import { getLastSample, type Track } from '../tracking/Track';
import { computeAnkleTravel } from '../tracking/trackMotion';

export interface KickCandidate {
  track: Track;
  match: KickMatch;
}

const SEARCH_STEP_MS = 40;
const MIN_SCORE = -4;
/** Matches closer than this, at normal speed, describe the same movement. */
const MIN_SEPARATION_MS = 200;
export const MIN_KICK_INTERVAL_MS = 900;
/** Running, marching, pitching and dancing stay under this soccer-style score. */
const CERTAIN_SCORE = 13;
/** In region sides, within `SWING_RADIUS_MS` of contact. */
const MIN_SWING_TRAVEL = 0.06;
const SWING_RADIUS_MS = 450;

export function isCertain({ match }: KickCandidate): boolean {
  return match.style === 'soccer' && match.score >= CERTAIN_SCORE;
}

/** A person who stands still can fit the straight-on template better than a kick does. */
export function isAtRest({ track, match: { contactMs } }: KickCandidate): boolean {
  const samples = selectBetween(track, contactMs - SWING_RADIUS_MS, contactMs + SWING_RADIUS_MS);
  return samples.every((sample) => computeAnkleTravel(samples[0], sample) < MIN_SWING_TRAVEL);
}

function isSameMovement(a: KickCandidate, b: KickCandidate): boolean {
  const separationMs = Math.abs(a.match.contactMs - b.match.contactMs);
  return a.track === b.track && separationMs < MIN_SEPARATION_MS * a.match.timeScale;
}

/** The moments of sparse tracks that look like a kick, the likeliest first. */
export function findCandidates(
  tracks: Track[],
  timeScales = [1],
  expectedStyle?: KickStyle,
): KickCandidate[] {
  const matches = tracks.flatMap((track) => {
    const range = { startMs: track[0].tMs, endMs: getLastSample(track).tMs };
    return matchTemplate(track, { ...range, stepMs: SEARCH_STEP_MS, timeScales, expectedStyle })
      .filter(({ score }) => score >= MIN_SCORE)
      .map((match) => ({ track, match }));
  });

  const candidates: KickCandidate[] = [];
  for (const candidate of matches.sort((a, b) => b.match.score - a.match.score)) {
    if (!candidates.some((better) => isSameMovement(better, candidate))) candidates.push(candidate);
  }
  return candidates;
}
