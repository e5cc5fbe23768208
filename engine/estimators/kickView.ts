import { computeLocalMean } from './smoothing';
import type { Foot } from '../../schemas/terms';
import { computeDistance, computeMidpoint, type Point } from '../../utils/geometry';
import { interpolatePoint } from '../pose/interpolation';
import type { Landmark } from '../pose/Pose';

/** The arms are left out: their habits differ between kickers and predict no check. */
export const VIEW_JOINTS = ['shoulder', 'hip', 'knee', 'ankle', 'foot_index'] as const;
export type ViewJoint = (typeof VIEW_JOINTS)[number];
export const VIEW_SIDES = ['plant', 'kicking'] as const;
export type ViewSide = (typeof VIEW_SIDES)[number];

export type ViewPoint = Omit<Landmark, 'visibility'>;
export type Body<Value = ViewPoint> = Record<ViewSide, Record<ViewJoint, Value>>;

export interface BodyFrame extends Body {
  tMs: number;
}

/**
 * A kick in coordinates that are the same for either foot and any resolution: milliseconds from
 * contact, and leg lengths from the planted ankle, with x toward the kicking side and y up.
 */
export interface KickView {
  frames: BodyFrame[];
  /** Where the ball meets the ground; null when it was not found. */
  ballBase: Point | null;
}

interface ViewOrigin {
  foot: Foot;
  contactMs: number;
  timeScale?: number;
}

/** From the clip's time and image coordinates to those of a `KickView`. */
export interface ViewConverter {
  legLengthPx: number;
  convertPoint(pixel: ViewPoint): ViewPoint;
  convertFrame(pixelFrame: BodyFrame): BodyFrame;
}

/** Trunk, plant thigh and plant shank, as the pose model draws them, in leg lengths. */
const STANCE_LENGTH = 1.4;
const STANCE_WINDOW = { centerMs: 30, spreadMs: 170 };
const PLANTED_WINDOW = { centerMs: -25, spreadMs: 55 };
/** In leg lengths. A planted ankle that seems to move further is the other foot, passing it. */
const PLANTED_ANKLE_ERROR = 0.03;
/** In leg lengths. The pose model often draws a hidden leg, confidently, on the one that it sees. */
const DISTINCT_ANKLE_DISTANCE = 0.2;
const DISTINCT_SHANK_DISTANCE = 0.16;
/** From contact. After it the kicking foot is beyond the plant leg, which can hide it. */
const FOOT_PASSED_MS = 40;
const SHANK_FRACTIONS = [0.25, 0.5, 0.75, 1];
const MIN_HEATMAP_PEAK = 0.05;

export function createBody<Value>(
  getValue: (side: ViewSide, joint: ViewJoint) => Value,
): Body<Value> {
  const createJoints = (side: ViewSide): Record<ViewJoint, Value> => ({
    shoulder: getValue(side, 'shoulder'),
    hip: getValue(side, 'hip'),
    knee: getValue(side, 'knee'),
    ankle: getValue(side, 'ankle'),
    foot_index: getValue(side, 'foot_index'),
  });
  return { plant: createJoints('plant'), kicking: createJoints('kicking') };
}

export function computeCenter({ plant, kicking }: Body<Point>, joint: ViewJoint): Point {
  return computeMidpoint(plant[joint], kicking[joint]);
}

/** Near 0 when the pose model guessed the position. */
export function getPointWeight({ heatmapPeak }: ViewPoint): number {
  return Math.max(MIN_HEATMAP_PEAK, heatmapPeak) ** 2;
}

function measureStanceLength(body: Body): number {
  const { hip, knee, ankle } = body.plant;
  const trunkLength = computeDistance(computeCenter(body, 'shoulder'), computeCenter(body, 'hip'));
  return trunkLength + computeDistance(hip, knee) + computeDistance(knee, ankle);
}

/** From 0, when the kicking ankle is drawn on the plant leg, to 1, when it is clear of it. */
function measureFootSeparation({ tMs, plant, kicking }: BodyFrame): number {
  const measureDistance = (point: Point): number => computeDistance(point, kicking.ankle);
  const shankSeparations = (tMs > FOOT_PASSED_MS ? SHANK_FRACTIONS : []).map(
    (fraction) =>
      measureDistance(interpolatePoint(plant.ankle, plant.knee, fraction)) /
      DISTINCT_SHANK_DISTANCE,
  );
  return Math.min(1, measureDistance(plant.ankle) / DISTINCT_ANKLE_DISTANCE, ...shankSeparations);
}

/** `pixelFrames` are in image coordinates. */
export function createViewConverter(
  pixelFrames: BodyFrame[],
  { foot, contactMs, timeScale = 1 }: ViewOrigin,
): ViewConverter {
  const convertTime = (tMs: number): number => (tMs - contactMs) / timeScale;
  const stanceLengths = pixelFrames.map((frame) => ({
    tMs: convertTime(frame.tMs),
    value: measureStanceLength(frame),
    weight: 1,
  }));
  const legLengthPx = computeLocalMean(stanceLengths, STANCE_WINDOW) / STANCE_LENGTH;
  const [originX, originY] = (['x', 'y'] as const).map((axis) => {
    const positions = pixelFrames.map((frame) => ({
      tMs: convertTime(frame.tMs),
      value: frame.plant.ankle[axis],
      weight: getPointWeight(frame.plant.ankle),
    }));
    return computeLocalMean(positions, PLANTED_WINDOW, PLANTED_ANKLE_ERROR * legLengthPx);
  });

  const direction = foot === 'right' ? 1 : -1;
  const convertPoint = ({ x, y, heatmapPeak }: ViewPoint): ViewPoint => ({
    x: (direction * (x - originX)) / legLengthPx,
    y: (originY - y) / legLengthPx,
    heatmapPeak,
  });
  function convertFrame(frame: BodyFrame): BodyFrame {
    const { plant, kicking } = createBody((side, joint) => convertPoint(frame[side][joint]));
    return { tMs: convertTime(frame.tMs), plant, kicking };
  }
  return { legLengthPx, convertPoint, convertFrame };
}

/** `pixelFrames` and `ballBasePx` are in image coordinates. */
export function createKickView(
  pixelFrames: BodyFrame[],
  origin: ViewOrigin,
  ballBasePx: Point | null = null,
): KickView {
  const { convertFrame, convertPoint } = createViewConverter(pixelFrames, origin);
  const frames = pixelFrames.map(convertFrame);
  for (const frame of frames) {
    const footPeakFactor = measureFootSeparation(frame) ** 2;
    frame.kicking.ankle.heatmapPeak *= footPeakFactor;
    frame.kicking.foot_index.heatmapPeak *= footPeakFactor;
  }
  return {
    frames,
    ballBase: ballBasePx && convertPoint({ ...ballBasePx, heatmapPeak: 1 }),
  };
}
