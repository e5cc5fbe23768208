import type { ClipReader } from './ClipReader';
import { UNKNOWN_MOTION, type FrameMotion } from './createMotionDetector';
import { createPeopleTracker } from './createPeopleTracker';
import { getLastSample, type PoseSample, type Track } from './Track';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import { isFullBody, MIN_FULL_BODY_FRACTION } from '../kick/bodyVisibility';
import { findCandidates, isCertain, MIN_KICK_INTERVAL_MS } from '../kick/findCandidates';
import { listSparseFrames } from '../kick/framePlan';

interface TrackedPeople {
  tracks: Track[];
  /** Whether enough frames show a full body. `contactMs` is Infinity for a clip without a kick. */
  isBodyVisible(contactMs: number): boolean;
}

/** From contact. The camera can follow the ball then, so the kicker need not show. */
const FLIGHT_START_MS = 500;
const FLIGHT_END_MS = 3200;

/** From contact. The checks read no later pose. */
const LANDING_MS = 700;
/** A match of this score can be a kick. */
const MIN_POSSIBLE_SCORE = 3;
/** From contact. A trim that the scan or a practice proposes ends this late or later. */
const MIN_PROPOSED_TAIL_MS = 2800;

/** The track of a kicker who has landed by `tMs`, if the rest of the clip is only that flight. */
function findLandedKicker(tracks: Track[], tMs: number, clipEndMs: number): Track | undefined {
  if (clipEndMs - tMs > FLIGHT_END_MS - LANDING_MS) return undefined;
  const [kick, ...others] = findCandidates(tracks);
  if (!kick || kick.match.score < MIN_POSSIBLE_SCORE) return undefined;
  const { contactMs } = kick.match;
  if (!isCertain(kick) && clipEndMs < contactMs + MIN_PROPOSED_TAIL_MS) return undefined;
  const hasNextKick = others.some(
    ({ match }) =>
      match.score >= MIN_POSSIBLE_SCORE && match.contactMs > contactMs + MIN_KICK_INTERVAL_MS,
  );
  const isInFlight = tMs >= contactMs + LANDING_MS && clipEndMs <= contactMs + FLIGHT_END_MS;
  return isInFlight && !hasNextKick ? kick.track : undefined;
}

/** It makes the tracker infer `track` alone. */
function limitMotionTo(track: Track): FrameMotion {
  return {
    ...UNKNOWN_MOTION,
    hasPersonMoved: (region) => region === getLastSample(track).region,
    hasNewcomer: () => false,
  };
}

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
  const clipEndMs = timesMs[timesMs.length - 1];
  let samples: PoseSample[] = [];
  let landedKicker: Track | undefined;
  let isSkipped = false;
  await clip.readFrames(frameIndices, async (frame) => {
    // In the flight, every second pose is enough for the review's skeleton.
    isSkipped = landedKicker !== undefined && !isSkipped && frame.tMs < clipEndMs;
    if (!isSkipped) {
      samples = await tracker.trackFrame(
        frame,
        landedKicker ? limitMotionTo(landedKicker) : UNKNOWN_MOTION,
      );
      landedKicker = findLandedKicker(tracker.tracks, frame.tMs, clipEndMs);
    }
    if (samples.some((sample) => isFullBody(sample, frameSize))) return;
    missingTimesMs.push(frame.tMs);
    if (!timesMs.some(isBodyVisible)) throw new ClipRefusedError('body_not_visible');
  });
  return { tracks: tracker.tracks, isBodyVisible };
}
