import type { ClipReader } from './ClipReader';
import { createPeopleTracker } from './createPeopleTracker';
import type { Track } from './Track';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import { isFullBody, MIN_FULL_BODY_FRACTION } from '../kick/bodyVisibility';
import { listSparseFrames } from '../kick/framePlan';

interface TrackedPeople {
  tracks: Track[];
  /** Whether enough frames show a full body. `contactMs` is Infinity for a clip without a kick. */
  isBodyVisible(contactMs: number): boolean;
}

/** From contact. The camera can follow the ball then, so the kicker need not show. */
const FLIGHT_START_MS = 500;
const FLIGHT_END_MS = 3200;

/** The sparse pass. It rejects with `ClipRefusedError` once too many frames lack a full body. */
export async function trackPeople(clip: ClipReader): Promise<TrackedPeople> {
  const { frameSize, timestampsMs } = clip;
  const frameIndices = listSparseFrames(timestampsMs);
  const timesMs = frameIndices.map((frameIndex) => timestampsMs[frameIndex]);
  /** Of the frames without a full body. A frame that is not read yet counts as showing one. */
  const missingTimesMs: number[] = [];

  function isBodyVisible(contactMs: number): boolean {
    const missingCount = missingTimesMs.filter(
      (tMs) => tMs < contactMs + FLIGHT_START_MS || tMs > contactMs + FLIGHT_END_MS,
    ).length;
    const visibleCount = timesMs.length - missingTimesMs.length;
    return visibleCount / (visibleCount + missingCount) >= MIN_FULL_BODY_FRACTION;
  }

  const tracker = createPeopleTracker(frameSize);
  await clip.readFrames(frameIndices, async (frame) => {
    const samples = await tracker.trackFrame(frame);
    if (samples.some((sample) => isFullBody(sample, frameSize))) return;
    missingTimesMs.push(frame.tMs);
    if (!timesMs.some(isBodyVisible)) throw new ClipRefusedError('body_not_visible');
  });
  return { tracks: tracker.tracks, isBodyVisible };
}
