import { assignSides } from './assignSides';
import { isSwingVisible } from './bodyVisibility';
import { examineCandidate, type Examination, type KickerHints } from './examineCandidate';
import {
  findCandidates,
  isCertain,
  MIN_KICK_INTERVAL_MS,
  type KickCandidate,
} from './findCandidates';
import { listGapFrames, MEASURING_WINDOWS, SCREENING_WINDOWS } from './framePlan';
import { MIN_KICK_EVIDENCE } from './kickEvidence';
import { hasSlowedKick, isSlowed } from './slowMotion';
import type { TrackedKick } from './TrackedKick';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import { findFailureView, findWrongView } from '../camera/kickerView';
import type { ClipReader } from '../tracking/ClipReader';
import { refineTrack } from '../tracking/refineTrack';
import { trackPeople } from '../tracking/trackPeople';

const MAX_CANDIDATE_COUNT = 3;
/** Lower than `MIN_KICK_EVIDENCE`: the screening frames can miss a part of the swing. */
const MIN_SCREENING_EVIDENCE = 0;
/** With fewer frames left in the budget, the swing could not be measured. */
const MIN_EXAMINATION_FRAME_COUNT = 14;
const MAX_GAP_FRAME_COUNT = 8;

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

async function confirmKick(
  clip: ClipReader,
  candidate: KickCandidate,
  hints?: KickerHints,
): Promise<Examination | null> {
  const screened = await examineCandidate(clip, candidate, SCREENING_WINDOWS, hints);
  if (Math.max(screened.evidence, screened.match.score) < MIN_SCREENING_EVIDENCE) return null;
  const measured = await examineCandidate(clip, screened, MEASURING_WINDOWS, hints);
  return measured.evidence >= MIN_KICK_EVIDENCE ? measured : null;
}

/** Finds the kick in a trimmed clip, or rejects with `ClipRefusedError`. */
export async function findConfirmedCandidate(
  clip: ClipReader,
  hints?: KickerHints,
): Promise<Examination> {
  const { frameSize, timestampsMs } = clip;
  const { tracks, isBodyVisible } = await trackPeople(clip);
  const candidates = findCandidates(tracks, [1], hints?.style);
  for (const candidate of preferLastKick(candidates).slice(0, MAX_CANDIDATE_COUNT)) {
    if (clip.getRemainingCount() < MIN_EXAMINATION_FRAME_COUNT) break;
    const kick = await confirmKick(clip, candidate, hints);
    if (!kick) continue;
    const { track, match, eventsMs } = kick;
    const wrongView = findWrongView(kick);
    if (wrongView) throw new ClipRefusedError(wrongView);
    if (isSlowed(kick)) throw new ClipRefusedError('slow_motion');
    if (!isBodyVisible(eventsMs.contact) || !isSwingVisible(track, eventsMs.contact, frameSize))
      throw new ClipRefusedError('body_not_visible');

    const gapFrames = listGapFrames(timestampsMs, track, eventsMs.contact);
    await refineTrack(clip, track, gapFrames.slice(0, MAX_GAP_FRAME_COUNT), match.foot === 'left');
    return kick;
  }
  if (!isBodyVisible(Infinity)) throw new ClipRefusedError('body_not_visible');
  if (await hasSlowedKick(clip, tracks)) throw new ClipRefusedError('slow_motion');
  throw new ClipRefusedError(findFailureView(candidates[0]) ?? 'no_kick');
}

export async function trackKick(clip: ClipReader, hints?: KickerHints): Promise<TrackedKick> {
  const { track, match, eventsMs } = await findConfirmedCandidate(clip, hints);
  return {
    foot: match.foot,
    eventsMs,
    frameSize: clip.frameSize,
    frames: assignSides(track, match),
  };
}
