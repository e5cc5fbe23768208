import { createKickSelector, isLikely } from './createKickSelector';
import { judgeFraming } from './judgeFraming';
import type { LiveDetector, LiveKick, LiveUpdate } from './LiveDetector';
import type { KickStyle } from '../../schemas/terms';
import { selectBetween } from '../../utils/timeSeries';
import type { DecodedFrame, Size } from '../FrameSource';
import { matchTemplate } from '../kick/matchTemplate';
import type { PoseEstimator } from '../pose/createPoseEstimator';
import type { ClipFrame } from '../tracking/ClipReader';
import { createMotionDetector, UNKNOWN_MOTION } from '../tracking/createMotionDetector';
import { createPeopleTracker, TRACK_TIMEOUT_MS } from '../tracking/createPeopleTracker';
import { insertFrame } from '../tracking/refineTrack';
import { getLegLengthPx, type PoseSample, type Track } from '../tracking/Track';
import { isCrouching, isMoving } from '../tracking/trackMotion';

/** The lite model watches for a swing, and the full one, which takes longer, judges it. */
type LiveEstimators = Record<'lite' | 'full', PoseEstimator>;

interface LiveFrame extends Pick<ClipFrame, 'frameIndex' | 'tMs'> {
  image: DecodedFrame;
}

/** While nobody swings, frames are tracked at most this far apart: every second one of five. */
const MAX_IDLE_INTERVAL_MS = 450;
/** The span of the kick template, each way from contact. */
const SWING_RADIUS_MS = 480;
const SWING_SEARCH_STEP_MS = 60;
/** A straight-on match starts from a prior of -4. */
const MIN_SWING_SCORES: Record<KickStyle, number> = { soccer: 1.5, straight_on: -1.5 };
/** In leg lengths. A walker lifts a foot less. */
const MIN_SWING_LIFT = 0.33;

function hasRaisedFoot(sample: PoseSample): boolean {
  const { left, right } = sample.pose;
  return Math.abs(left.ankle.y - right.ankle.y) > MIN_SWING_LIFT * getLegLengthPx(sample);
}

/** Whether the latest poses of `track` fit some moment of a kick. */
function isSwinging(track: Track, tMs: number): boolean {
  const [startMs, endMs] = [tMs - SWING_RADIUS_MS, tMs + SWING_RADIUS_MS];
  const samples = selectBetween(track, startMs, endMs);
  if (isCrouching(samples) || !isMoving(track)) return false;
  if (samples.some(hasRaisedFoot)) return true;
  const search = { startMs, endMs, stepMs: SWING_SEARCH_STEP_MS, timeScales: [1] };
  return matchTemplate(samples, search).some(
    ({ style, score }) => score >= MIN_SWING_SCORES[style],
  );
}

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
  let previousFrameMs = -Infinity;
  let trackedEndMs = -Infinity;
  let samples: PoseSample[] = [];
  let swingingTracks: Track[] = [];
  /** It is tracked after all if the next frame shows a swing. */
  let skippedFrame: LiveFrame | undefined;

  function releaseSkippedFrame(): void {
    skippedFrame?.image.release();
    skippedFrame = undefined;
  }

  /** A straight-on swing can escape the lite model, or show in the skipped frames alone. */
  function isLowRateMode(): boolean {
    return swingingTracks.length === 0 && style !== 'straight_on';
  }

  function attachModel(frame: LiveFrame, model: keyof LiveEstimators): ClipFrame {
    return { ...frame, ...estimators[model](frame.image, frameSize) };
  }

  async function trackFrame(frame: LiveFrame): Promise<void> {
    const motion = await detectMotion(frame.image);
    // After a gap the tracks have ended, so people who stand still must be found again.
    const isAfterGap = frame.tMs - trackedEndMs >= TRACK_TIMEOUT_MS;
    trackedEndMs = frame.tMs;
    const model = isLowRateMode() ? 'lite' : 'full';
    samples = await tracker.trackFrame(
      attachModel(frame, model),
      isAfterGap ? UNKNOWN_MOTION : motion,
    );
    swingingTracks = tracker.tracks.filter((track) => isSwinging(track, frame.tMs));
    if (model === 'full') return;
    for (const track of swingingTracks) {
      await insertFrame(track, attachModel(frame, 'full'), false);
      if (skippedFrame) await insertFrame(track, attachModel(skippedFrame, 'full'), false);
    }
    swingingTracks = swingingTracks.filter((track) => isSwinging(track, frame.tMs));
  }

  async function selectKicks(isLastCall: boolean): Promise<LiveKick[]> {
    const kicks = await selector.selectKicks(previousFrameMs, isLastCall);
    return kicks.map(({ candidate, ...kick }) => ({ ...kick, isLikely: isLikely(candidate) }));
  }

  function createUpdate(kicks: LiveKick[]): LiveUpdate {
    const isKicking = swingingTracks.length > 0 || selector.hasPendingCandidate();
    const presence = samples.length > 0 ? 'person_in_view' : 'idle';
    const framing = judgeFraming(samples, frameSize);
    return { kicks, activity: isKicking ? 'kicking' : presence, framing };
  }

  return {
    async processFrame(image, tMs) {
      const frame = { image, tMs, frameIndex: frameCount++ };
      const nextFrameMs = tMs + (tMs - previousFrameMs);
      previousFrameMs = tMs;
      if (isLowRateMode() && !skippedFrame && nextFrameMs - trackedEndMs <= MAX_IDLE_INTERVAL_MS) {
        skippedFrame = frame;
        return createUpdate([]);
      }
      try {
        await trackFrame(frame);
      } finally {
        image.release();
        releaseSkippedFrame();
      }
      return createUpdate(await selectKicks(false));
    },
    finish() {
      releaseSkippedFrame();
      return selectKicks(true);
    },
  };
}
