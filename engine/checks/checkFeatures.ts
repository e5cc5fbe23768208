import { correctPerspective } from './camera';
import { estimateFollowThroughPeak } from './followThrough';
import type { KickScene } from './kickScene';
import { computeLocalMean, type Sample } from './smoothing';
import { listLengths, listOffsets, listPositions, listSegmentValues } from './ViewFrame';
import type { CheckKey } from '../../schemas/terms';
import { DEGREES_PER_RADIAN } from '../../utils/geometry';
import { listTimesMs } from '../../utils/timeSeries';

/** Named quantities that a check is a weighted sum of. Lengths are in leg lengths. */
export type Features = Record<string, number>;

// Typical times from contact. They repeat better than the detected plant and backswing do.
const LANDING_MS = -150;
const LOADING_MS = -100;
const BACKSWING_MS = -75;
const CONTACT_MS = 0;
const RELEASE_MS = 70;
const SPREAD_MS = 35;

/** A slow body part that seems to move further than this between frames is misplaced. */
const OUTLIER_DISTANCE = 0.05;
/** A plant ankle further than this from where it is planted is the other foot, or not down yet. */
const PLANTED_RADIUS = 0.1;

const BACKSWING_PEAK_TIMES_MS = listTimesMs(-220, -50, 10);
const BACKSWING_PEAK_SPREAD_MS = 20;
/** The kicking ankle at each of its peaks, ahead of the planted ankle. */
const BACKSWING_DEPTH = -1.15;
const FOLLOW_THROUGH_DEPTH = 1;

function measureAt(samples: Sample[], centerMs: number, outlierDistance?: number): number {
  return computeLocalMean(samples, { centerMs, spreadMs: SPREAD_MS }, outlierDistance);
}

function measureChange(
  samples: Sample[],
  fromMs: number,
  toMs: number,
  outlierDistance?: number,
): number {
  return measureAt(samples, toMs, outlierDistance) - measureAt(samples, fromMs, outlierDistance);
}

/** The further ahead the plant, the more the thigh trails at landing and hangs down at contact. */
function measurePlantDepth({ frames, plantPosition }: KickScene): Features {
  const thighLengths = listLengths(frames, 'hips', 'kickingKnee');
  return {
    groundDepth: plantPosition.depth,
    kickingThighLengthening: measureChange(thighLengths, LANDING_MS, CONTACT_MS),
  };
}

/**
 * The knee bends away from the camera, so its angle does not show. The body sinks as it bends, and
 * under lower hips the kicking shank swings from a flatter start.
 */
function measurePlantKneeFlex({ frames }: KickScene): Features {
  const statures = listLengths(frames, 'plantAnkle', 'shoulders').map((sample, index) => {
    const { x, y } = frames[index].plantAnkle;
    return { ...sample, weight: sample.weight / (1 + (Math.hypot(x, y) / PLANTED_RADIUS) ** 4) };
  });
  const shankLengths = listLengths(frames, 'kickingKnee', 'kickingAnkle');
  return {
    stature: measureAt(statures, BACKSWING_MS, OUTLIER_DISTANCE),
    statureChange: measureChange(statures, LANDING_MS, CONTACT_MS, OUTLIER_DISTANCE),
    kickingShankLengthening: measureChange(shankLengths, BACKSWING_MS, RELEASE_MS),
  };
}

/** The pose model hardly sees the pelvis turn, but the bent plant knee turns with it. */
function measureHipRotation({ frames }: KickScene): Features {
  const kneeOffsets = listOffsets(frames, 'shoulders', 'plantKnee', 'x');
  return { plantKneeShift: measureChange(kneeOffsets, LOADING_MS, RELEASE_MS, OUTLIER_DISTANCE) };
}

function measureBackswingHeight({ frames, camera }: KickScene): Features {
  const samples = listPositions(frames, 'kickingAnkle', 'y');
  const heights = BACKSWING_PEAK_TIMES_MS.map((centerMs) =>
    computeLocalMean(samples, { centerMs, spreadMs: BACKSWING_PEAK_SPREAD_MS }),
  );
  return { peakHeight: correctPerspective(camera, Math.max(...heights), BACKSWING_DEPTH) };
}

/** A camera off the line mistakes a forward bend for lean, but not for a dropped shoulder. */
function measureTrunkLean({ frames }: KickScene): Features {
  const leansRad = listSegmentValues(frames, 'hips', 'shoulders', (hips, shoulders) =>
    Math.atan2(hips.x - shoulders.x, shoulders.y - hips.y),
  );
  const shoulderDrops = listOffsets(frames, 'plantShoulder', 'kickingShoulder', 'y');
  return {
    imageLeanDeg: measureAt(leansRad, CONTACT_MS) * DEGREES_PER_RADIAN,
    plantShoulderDrop: measureAt(shoulderDrops, CONTACT_MS),
  };
}

function measureFollowThroughHeight({ frames, camera }: KickScene): Features {
  const imageHeight = estimateFollowThroughPeak(frames);
  return { peakHeight: correctPerspective(camera, imageHeight, FOLLOW_THROUGH_DEPTH) };
}

export function measureFeatures(scene: KickScene): Record<CheckKey, Features> {
  return {
    plant_depth: measurePlantDepth(scene),
    plant_knee_flex: measurePlantKneeFlex(scene),
    hip_rotation: measureHipRotation(scene),
    backswing_height: measureBackswingHeight(scene),
    contact_trunk_lean: measureTrunkLean(scene),
    follow_through_height: measureFollowThroughHeight(scene),
  };
}
