import { computeLocalMean } from './smoothing';
import { listLengths, listPositions, type ViewFrame, type WeightedPoint } from './ViewFrame';
import { computeMidpoint, type Point } from '../../utils/geometry';
import type { TrackedKick } from '../kick/TrackedKick';
import type { Landmark } from '../pose/Pose';

/**
 * The image of a kick, in coordinates that are the same for either foot and any resolution: leg
 * lengths from the planted ankle, with x toward the kicking side and y up.
 */
export interface KickView {
  frames: ViewFrame[];
  toPixel(point: Point): Point;
  fromPixel(pixel: Point): Point;
}

/** The pose model's planted ankle above the ground, in leg lengths. */
export const ANKLE_HEIGHT = 0.115;

/** Trunk plus plant shank, as the pose model draws them around contact, in leg lengths. */
const TRUNK_AND_SHANK_LENGTH = 0.945;
const STANCE_WINDOW = { centerMs: 50, spreadMs: 170 };
const PLANTED_WINDOW = { centerMs: -35, spreadMs: 55 };
/** In leg lengths. A planted ankle that seems to move further is the other foot, passing it. */
const PLANTED_ANKLE_ERROR = 0.03;
const MIN_HEATMAP_PEAK = 0.02;

function projectFrames(kick: TrackedKick, project: (pixel: Point) => Point): ViewFrame[] {
  const toTrunkPoint = (pixel: Point): WeightedPoint => ({ ...project(pixel), weight: 1 });
  const toLegPoint = (landmark: Landmark): WeightedPoint => ({
    ...project(landmark),
    weight: Math.max(MIN_HEATMAP_PEAK, landmark.heatmapPeak) ** 2,
  });
  return kick.frames.map(({ frameIndex, tMs, plant, kicking }) => ({
    frameIndex,
    tMs: tMs - kick.eventsMs.contact,
    shoulders: toTrunkPoint(computeMidpoint(plant.shoulder, kicking.shoulder)),
    hips: toTrunkPoint(computeMidpoint(plant.hip, kicking.hip)),
    plantShoulder: toTrunkPoint(plant.shoulder),
    plantHip: toTrunkPoint(plant.hip),
    plantKnee: toLegPoint(plant.knee),
    plantAnkle: toLegPoint(plant.ankle),
    kickingShoulder: toTrunkPoint(kicking.shoulder),
    kickingHip: toTrunkPoint(kicking.hip),
    kickingKnee: toLegPoint(kicking.knee),
    kickingAnkle: toLegPoint(kicking.ankle),
    kickingToe: toLegPoint(kicking.foot_index),
  }));
}

export function createKickView(kick: TrackedKick): KickView {
  const pixelFrames = projectFrames(kick, ({ x, y }) => ({ x, y }));
  // The plant thigh points away from the camera, so its image says little about its length.
  const trunkPx = computeLocalMean(listLengths(pixelFrames, 'hips', 'shoulders'), STANCE_WINDOW);
  const shankPx = computeLocalMean(
    listLengths(pixelFrames, 'plantAnkle', 'plantKnee'),
    STANCE_WINDOW,
  );
  const legLengthPx = (trunkPx + shankPx) / TRUNK_AND_SHANK_LENGTH;

  const locateOrigin = (axis: keyof Point): number =>
    computeLocalMean(
      listPositions(pixelFrames, 'plantAnkle', axis),
      PLANTED_WINDOW,
      PLANTED_ANKLE_ERROR * legLengthPx,
    );
  const origin = { x: locateOrigin('x'), y: locateOrigin('y') };
  const scale = { x: kick.foot === 'right' ? legLengthPx : -legLengthPx, y: -legLengthPx };

  const fromPixel = ({ x, y }: Point): Point => ({
    x: (x - origin.x) / scale.x,
    y: (y - origin.y) / scale.y,
  });
  return {
    frames: projectFrames(kick, fromPixel),
    toPixel: ({ x, y }) => ({ x: origin.x + x * scale.x, y: origin.y + y * scale.y }),
    fromPixel,
  };
}
