import { createBallTrack } from './createBallTrack';
import { estimateFlight } from './estimateFlight';
import { BACKGROUND_MS } from './flightFrames';
import { createFrameCache, type FrameCache, type FrameCacheOptions } from './FrameCache';
import { findUprights } from './goal/findUprights';
import { measurePadding } from './measurePadding';
import { findPath } from './path/findPath';
import { findRestingBall } from './spot/findRestingBall';
import { isSpotEmpty, SPOT_FRAME_COUNT } from './spot/isSpotEmpty';
import { createSpotView, type SpotView } from './SpotView';
import type { BallTrack, Flight } from '../../schemas/flight';
import { throwIfCancelled } from '../../utils/cancellation';
import type { Point } from '../../utils/geometry';
import type { Camera } from '../camera/Camera';
import type { FrameSource } from '../FrameSource';
import type { TrackedKick } from '../kick/TrackedKick';
import type { AnalyzeOptions } from '../KickEngine';

interface BallOptions extends AnalyzeOptions, FrameCacheOptions {
  /** Without it, `hasEmptyLaunchSpot` is false, which can save four frames. */
  testsLaunchSpot?: boolean;
}

export interface BallAnalysis {
  /** Where the ball at rest meets the ground or its tee, in the steady frame. */
  base: Point | null;
  /** True only when the swing plainly had no ball. A ball that is hard to see is not missing. */
  isMissing: boolean;
  /** True when a ball flew although none lay on the ground. */
  hasEmptyLaunchSpot: boolean;
  ballTrack: BallTrack | null;
  flight: Flight | null;
}

type FlightAnalysis = Omit<BallAnalysis, 'base'>;

/** A shorter path shows that a ball was kicked, and says too little about where it went. */
const MIN_TRACED_MS = 350;
const UNSEEN_FLIGHT: FlightAnalysis = {
  isMissing: false,
  hasEmptyLaunchSpot: false,
  ballTrack: null,
  flight: null,
};

async function analyzeFlight(
  view: SpotView,
  frameCache: FrameCache,
  restingBase: Point | null,
  options: BallOptions,
): Promise<FlightAnalysis> {
  const [background] = await frameCache.getFrames([view.contactMs + BACKGROUND_MS]);
  const padding = await measurePadding(background, view.frameSize);
  const testsLaunchSpot = options.testsLaunchSpot === true && !restingBase;
  // That test evicts every cached frame, so the uprights need one more.
  const path = await findPath(view, frameCache, testsLaunchSpot ? SPOT_FRAME_COUNT + 1 : 0);
  if (path.length === 0)
    return { ...UNSEEN_FLIGHT, isMissing: await isSpotEmpty(view, frameCache) };
  const hasEmptyLaunchSpot = testsLaunchSpot && (await isSpotEmpty(view, frameCache));
  const lastFlightMs = path[path.length - 1].flightMs;
  if (lastFlightMs < MIN_TRACED_MS) return { ...UNSEEN_FLIGHT, hasEmptyLaunchSpot };
  const uprights = await findUprights(view, frameCache, lastFlightMs);
  const ballTrack = createBallTrack(
    view,
    frameCache.timestampsMs,
    { restingBase, path, uprights },
    padding,
    options.camera,
  );
  return {
    isMissing: false,
    hasEmptyLaunchSpot,
    ballTrack,
    flight: estimateFlight(ballTrack, options),
  };
}

/** Rejects only when cancelled: a kick is scored whatever becomes of its ball. */
export async function followBall(
  kick: TrackedKick,
  camera: Camera,
  frameSource: FrameSource,
  options: BallOptions = {},
): Promise<BallAnalysis> {
  const frameCache = createFrameCache(frameSource, camera, options);
  // The checks read `base`, so it outlasts an error in the flight.
  let base: Point | null = null;
  try {
    const view = createSpotView(kick, camera);
    const restingBall = await findRestingBall(view, frameCache);
    if (restingBall && !restingBall.isCovered) base = view.convertToSteady(restingBall.base);
    const analysis = await analyzeFlight(view, frameCache, restingBall?.base ?? null, options);
    return { ...analysis, base: analysis.isMissing ? null : base };
  } catch (error) {
    throwIfCancelled(options.signal);
    options.onBallError?.(error);
    return { ...UNSEEN_FLIGHT, base };
  } finally {
    frameCache.releaseFrames();
  }
}

/** `followBall`'s `isMissing` alone, false after an error. With a ball it decodes four frames. */
export async function isBallMissing(
  kick: TrackedKick,
  camera: Camera,
  frameSource: FrameSource,
  { signal, onBallError }: Pick<AnalyzeOptions, 'signal' | 'onBallError'> = {},
): Promise<boolean> {
  const view = createSpotView(kick, camera);
  const frameCache = createFrameCache(frameSource, camera, { signal });
  try {
    return (await isSpotEmpty(view, frameCache)) && (await findPath(view, frameCache)).length === 0;
  } catch (error) {
    throwIfCancelled(signal);
    onBallError?.(error);
    return false;
  } finally {
    frameCache.releaseFrames();
  }
}
