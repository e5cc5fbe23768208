import {
  measureCandidate,
  screenCandidate,
  type Examination,
  type KickerHints,
} from './examineCandidate';
import { isAtRest, isCertain, MIN_KICK_INTERVAL_MS, type KickCandidate } from './findCandidates';
import { MIN_KICK_EVIDENCE } from './kickEvidence';
import type { ClipReader } from '../tracking/ClipReader';

const MAX_CANDIDATE_COUNT = 3;
/** Lower than `MIN_KICK_EVIDENCE`: the screening frames can miss a part of the swing. */
const MIN_SCREENING_EVIDENCE = 0;
/** Further from the middle of the screening frames, a part of the swing was outside them. */
const MAX_SCREENED_SHIFT_MS = 90;
/** With fewer frames left in the budget, the swing could not be measured. */
const MIN_MEASURING_FRAME_COUNT = 8;
const SCREENING_FRAME_COUNT = 4;

/** A practice swing matches as well as a kick, and comes before it. */
function preferLastKick(candidates: KickCandidate[]): KickCandidate[] {
  if (candidates.length === 0) return [];
  const lastKick = candidates
    .filter(isCertain)
    .reduce(
      (last, next) =>
        next.match.contactMs - last.match.contactMs > MIN_KICK_INTERVAL_MS ? next : last,
      candidates[0],
    );
  return [lastKick, ...candidates.filter((candidate) => candidate !== lastKick)];
}

async function screenSwing(
  clip: ClipReader,
  candidate: KickCandidate,
  hints?: KickerHints,
): Promise<Examination> {
  const screened = await screenCandidate(clip, candidate, hints);
  const shiftMs = Math.abs(screened.match.contactMs - candidate.match.contactMs);
  return shiftMs > MAX_SCREENED_SHIFT_MS ? screenCandidate(clip, screened, hints) : screened;
}

/** The first of `swings` that still passes as a kick once it is measured. */
async function measureSwings(
  clip: ClipReader,
  swings: Examination[],
  hints?: KickerHints,
): Promise<Examination | null> {
  for (const swing of swings) {
    if (clip.getRemainingCount() < MIN_MEASURING_FRAME_COUNT) break;
    const measured = await measureCandidate(clip, swing, hints);
    if (measured.evidence >= MIN_KICK_EVIDENCE) return measured;
  }
  return null;
}

/** Spends the frame budget on the likeliest of `candidates`. Null when none is a kick. */
export async function confirmKick(
  clip: ClipReader,
  candidates: KickCandidate[],
  hints?: KickerHints,
): Promise<Examination | null> {
  const movements = preferLastKick(candidates.filter((candidate) => !isAtRest(candidate)));
  // The budget seldom allows two swings to be measured, so a doubtful one waits for the others.
  const doubtfulSwings: Examination[] = [];
  for (const candidate of movements.slice(0, MAX_CANDIDATE_COUNT)) {
    if (clip.getRemainingCount() < SCREENING_FRAME_COUNT + MIN_MEASURING_FRAME_COUNT) break;
    const swing = await screenSwing(clip, candidate, hints);
    if (swing.evidence >= MIN_KICK_EVIDENCE) {
      const kick = await measureSwings(clip, [swing], hints);
      if (kick) return kick;
    } else if (Math.max(swing.evidence, swing.match.score) >= MIN_SCREENING_EVIDENCE) {
      doubtfulSwings.push(swing);
    }
  }
  doubtfulSwings.sort((a, b) => b.evidence - a.evidence);
  return measureSwings(clip, doubtfulSwings, hints);
}
