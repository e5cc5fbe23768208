import { assignSides } from './assignSides';
import { isSwingVisible } from './bodyVisibility';
import { confirmKick } from './confirmKick';
import { needsMirror, type Examination, type KickerHints } from './examineCandidate';
import { findCandidates } from './findCandidates';
import { listGapFrames } from './framePlan';
import { hasSlowedKick, isSlowed } from './slowMotion';
import type { TrackedKick } from './TrackedKick';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import { findFailureView, findWrongView } from '../camera/kickerView';
import type { ClipReader } from '../tracking/ClipReader';
import { refineTrack } from '../tracking/refineTrack';
import { trackPeople } from '../tracking/trackPeople';

const MAX_GAP_FRAME_COUNT = 8;

/** Finds the kick in a trimmed clip, or rejects with `ClipRefusedError`. */
export async function findConfirmedCandidate(
  clip: ClipReader,
  hints?: KickerHints,
): Promise<Examination> {
  const { frameSize, timestampsMs } = clip;
  const { tracks, isBodyVisible } = await trackPeople(clip);
  const candidates = findCandidates(tracks, [1], hints?.style);
  const kick = await confirmKick(clip, candidates, hints);
  if (!kick) {
    if (!isBodyVisible(Infinity)) throw new ClipRefusedError('body_not_visible');
    if (await hasSlowedKick(clip, tracks)) throw new ClipRefusedError('slow_motion');
    throw new ClipRefusedError(findFailureView(candidates[0]) ?? 'no_kick');
  }

  const { track, match, eventsMs } = kick;
  const wrongView = findWrongView(kick);
  if (wrongView) throw new ClipRefusedError(wrongView);
  if (isSlowed(kick)) throw new ClipRefusedError('slow_motion');
  if (!isBodyVisible(eventsMs.contact) || !isSwingVisible(track, eventsMs.contact, frameSize))
    throw new ClipRefusedError('body_not_visible');

  const gapFrames = listGapFrames(timestampsMs, track, eventsMs.contact);
  await refineTrack(clip, track, gapFrames.slice(0, MAX_GAP_FRAME_COUNT), needsMirror(match));
  return kick;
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
