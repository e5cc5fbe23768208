import type { KickStyle } from '../../schemas/terms';
import { selectBetween } from '../../utils/timeSeries';
import { matchTemplate } from '../kick/matchTemplate';
import {
  getLegLengthPx,
  omitOutdatedSamples,
  type PoseSample,
  type Track,
} from '../tracking/Track';
import {
  isCrossingFrame,
  isCrouching,
  isMoving,
  isUprightInProfile,
} from '../tracking/trackMotion';

/** The span of the kick template, each way from contact. */
const SWING_RADIUS_MS = 480;
const SWING_SEARCH_STEP_MS = 60;
/** A straight-on match starts from a prior of -4. */
const MIN_SWING_SCORES: Record<KickStyle, number> = { soccer: 1.5, straight_on: -0.5 };
/** In leg lengths. A walker lifts a foot less. */
const MIN_SWING_LIFT = 0.33;
/** A walker leans less, also for a phone that is 7° crooked. */
const MIN_SWING_LEAN_RAD = 0.23;

function isSwingPosture(sample: PoseSample): boolean {
  const { left, right } = sample.pose;
  const lift = Math.abs(left.ankle.y - right.ankle.y) / getLegLengthPx(sample);
  return lift > MIN_SWING_LIFT || Math.abs(sample.region.rotationRad) > MIN_SWING_LEAN_RAD;
}

/** Whether the latest poses of `track` fit some moment of a kick. */
export function isSwinging(track: Track, tMs: number): boolean {
  const [startMs, endMs] = [tMs - SWING_RADIUS_MS, tMs + SWING_RADIUS_MS];
  const samples = selectBetween(omitOutdatedSamples(track), startMs, endMs);
  if (isCrouching(samples) || !isMoving(track) || isCrossingFrame(track)) return false;
  if (samples.some(isSwingPosture)) return true;
  // From the side, a walker's stride fits the template's last step.
  if (samples.every(isUprightInProfile)) return false;
  const search = { startMs, endMs, stepMs: SWING_SEARCH_STEP_MS, timeScales: [1] };
  return matchTemplate(samples, search).some(
    ({ style, score }) => score >= MIN_SWING_SCORES[style],
  );
}
