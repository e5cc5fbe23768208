import { isFullBody, MIN_FULL_BODY_FRACTION } from './bodyVisibility';
import { findCandidates, type KickCandidate } from './findCandidates';
import {
  getFrameBudget,
  listFramesAround,
  listSparseFrames,
  MEASURED_OFFSETS_MS,
  SWING_OFFSETS_MS,
} from './framePlan';
import { interpretCandidate, type Interpretation } from './interpretCandidate';
import type { TrackedKick } from './TrackedKick';
import { ClipRefusedError } from '../../domain/clipRefusal';
import type { Foot } from '../../schemas/terms';
import type { ClipReader } from '../tracking/ClipReader';
import { createPeopleTracker } from '../tracking/createPeopleTracker';
import { refineTrack } from '../tracking/refineTrack';
import { getLastSample, type Track } from '../tracking/Track';

async function trackPeople(clip: ClipReader): Promise<Track[]> {
  const frameIndices = listSparseFrames(clip.timestampsMs);
  const tracker = createPeopleTracker(clip.frameSize);
  let missCount = 0;
  await clip.readFrames(frameIndices, async (frame) => {
    await tracker.trackFrame(frame);
    const samples = tracker.tracks.map(getLastSample).filter(({ tMs }) => tMs === frame.tMs);
    if (!samples.some((sample) => isFullBody(sample, clip.frameSize))) missCount += 1;
    if (1 - missCount / frameIndices.length < MIN_FULL_BODY_FRACTION) {
      throw new ClipRefusedError('body_not_visible');
    }
  });
  return tracker.tracks;
}

async function examineCandidate(
  clip: ClipReader,
  candidate: KickCandidate,
  expectedFoot?: Foot,
): Promise<Interpretation> {
  const inferredFrames = new Set<number>();
  async function refine(
    { track, match }: KickCandidate,
    contactMs: number,
    offsetsMs: number[],
  ): Promise<Interpretation> {
    const frameIndices = listFramesAround(
      clip.timestampsMs,
      { ...match, contactMs },
      offsetsMs,
    ).filter(
      (index) =>
        !inferredFrames.has(index) &&
        ![...inferredFrames].some(
          (other) => Math.abs(clip.timestampsMs[other] - clip.timestampsMs[index]) < 20,
        ),
    );
    frameIndices.forEach((index) => inferredFrames.add(index));
    const refinedTrack = await refineTrack(clip, track, {
      frameIndices,
      modelName: 'landmarksFull',
      isMirrored: match.foot === 'left',
    });
    return interpretCandidate({ track: refinedTrack, match }, expectedFoot);
  }
  const swing = await refine(candidate, candidate.match.contactMs, SWING_OFFSETS_MS);
  if (!swing.isKick) return swing;
  return refine(swing, swing.eventsMs.contact, MEASURED_OFFSETS_MS);
}

export async function trackKick(clip: ClipReader, expectedFoot?: Foot): Promise<TrackedKick> {
  for (const candidate of findCandidates(await trackPeople(clip), 2)) {
    if (getFrameBudget(clip.timestampsMs) - clip.getReadCount() < MEASURED_OFFSETS_MS.length) break;
    const { isKick, match, foot, eventsMs, frames } = await examineCandidate(
      clip,
      candidate,
      expectedFoot,
    );
    if (!isKick) continue;
    if (match.timeScale > 1) throw new ClipRefusedError('slow_motion');
    return { foot, eventsMs, frames, frameSize: clip.frameSize };
  }
  throw new ClipRefusedError('no_kick');
}
