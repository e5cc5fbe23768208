import { createKickSelector, isLikely } from './createKickSelector';
import { isSwinging } from './isSwinging';
import { judgeNearestPerson, NOBODY } from './judgeNearestPerson';
import type { LiveDetector, LiveKick, LiveUpdate } from './LiveDetector';
import type { KickStyle } from '../../schemas/terms';
import type { DecodedFrame, Size } from '../FrameSource';
import type { PoseEstimator } from '../pose/createPoseEstimator';
import type { ClipFrame } from '../tracking/ClipReader';
import {
  createMotionDetector,
  UNKNOWN_MOTION,
  type FrameMotion,
} from '../tracking/createMotionDetector';
import { createPeopleTracker, TRACK_TIMEOUT_MS } from '../tracking/createPeopleTracker';
import { insertFrame } from '../tracking/refineTrack';
import { getLastSample, type Track } from '../tracking/Track';
import { isMoving } from '../tracking/trackMotion';

/** The lite model watches for a swing, and the full one, which takes longer, judges it. */
type LiveEstimators = Record<'lite' | 'full', PoseEstimator>;

interface LiveFrame extends Pick<ClipFrame, 'frameIndex' | 'tMs'> {
  image: DecodedFrame;
}

/** While nobody moves, every second frame is skipped if the frames come this close together. */
const MAX_SKIPPED_INTERVAL_MS = 225;
/** Feeds live frames to the scan's tracker and selector, and saves the model calls that it can. */
export function createLiveDetector(
  estimators: LiveEstimators,
  frameSize: Size,
  style?: KickStyle,
): LiveDetector {
  const tracker = createPeopleTracker(frameSize);
  // A camera offers no frames between these, so the analysis of the recording confirms the kick.
  const selector = createKickSelector(tracker, frameSize, style, async (candidate) => candidate);
  const detectMotion = createMotionDetector(frameSize);
  let frameCount = 0;
  let latestMs = -Infinity;
  let trackedEndMs = -Infinity;
  let seenTracks: Track[] = [];
  let swingingTracks: Track[] = [];
  let nearestPerson = NOBODY;
  /** The full model infers it after all if the next frame shows a swing. */
  let previousFrame: LiveFrame | undefined;

  function replacePreviousFrame(frame?: LiveFrame): void {
    previousFrame?.image.release();
    previousFrame = frame;
  }

  /** A straight-on swing can escape the lite model, or show in the skipped frames alone. */
  function isLowRateMode(): boolean {
    return swingingTracks.length === 0 && style !== 'straight_on';
  }

  /** While someone moves, any frame can be the only one that shows a swing. */
  function canSkipFrame(tMs: number): boolean {
    const hasMovement = seenTracks.some(
      (track) => isMoving(track) || track.slice(-2).some(({ isOutdated }) => isOutdated),
    );
    const followsTrackedFrame =
      latestMs === trackedEndMs && tMs - latestMs <= MAX_SKIPPED_INTERVAL_MS;
    return isLowRateMode() && !hasMovement && followsTrackedFrame;
  }

  function attachModel(frame: LiveFrame, model: keyof LiveEstimators): ClipFrame {
    return { ...frame, ...estimators[model](frame.image, frameSize) };
  }

  function limitMotion(motion: FrameMotion, tMs: number): FrameMotion {
    // After a gap the tracks have ended, so people who stand still must be found again.
    if (tMs - trackedEndMs >= TRACK_TIMEOUT_MS) return UNKNOWN_MOTION;
    // Some frames of a swing are as narrow as a walk.
    return swingingTracks.length > 0 ? { ...motion, measureChange: () => null } : motion;
  }

  async function refineSwing(track: Track, frame: LiveFrame, isLite: boolean): Promise<void> {
    if (isLite) await insertFrame(track, attachModel(frame, 'full'), false);
    if (previousFrame && (isLite || track[track.length - 2]?.isOutdated))
      await insertFrame(track, attachModel(previousFrame, 'full'), false);
  }

  async function trackFrame(frame: LiveFrame): Promise<void> {
    const { image, tMs } = frame;
    const motion = await detectMotion(image);
    const isLite = isLowRateMode();
    await tracker.trackFrame(
      attachModel(frame, isLite ? 'lite' : 'full'),
      limitMotion(motion, tMs),
    );
    trackedEndMs = tMs;
    const possibleTracks = tracker.tracks.filter((track) => isSwinging(track, tMs));
    for (const track of possibleTracks) await refineSwing(track, frame, isLite);
    swingingTracks = possibleTracks.filter((track) => !isLite || isSwinging(track, tMs));
    seenTracks = tracker.tracks.filter((track) => getLastSample(track).tMs === tMs);
    nearestPerson = judgeNearestPerson(seenTracks, motion, frameSize);
  }

  async function selectKicks(isLastCall: boolean): Promise<LiveKick[]> {
    const kicks = await selector.selectKicks(latestMs, isLastCall);
    return kicks.map(({ candidate, ...kick }) => ({ ...kick, isLikely: isLikely(candidate) }));
  }

  function createUpdate(kicks: LiveKick[]): LiveUpdate {
    const isKicking = swingingTracks.length > 0 || selector.hasPendingCandidate();
    const presence = nearestPerson.framing === 'nobody' ? 'idle' : 'person_in_view';
    return { kicks, activity: isKicking ? 'kicking' : presence, ...nearestPerson };
  }

  return {
    async processFrame(image, tMs) {
      const frame = { image, tMs, frameIndex: frameCount++ };
      const isSkipped = canSkipFrame(tMs);
      if (tMs - latestMs >= TRACK_TIMEOUT_MS) replacePreviousFrame();
      latestMs = tMs;
      try {
        if (!isSkipped) await trackFrame(frame);
      } finally {
        replacePreviousFrame(frame);
      }
      return createUpdate(isSkipped ? [] : await selectKicks(false));
    },
    finish() {
      replacePreviousFrame();
      return selectKicks(true);
    },
  };
}
