import { alignImages } from './alignImages';
import type { CameraEstimate, FrameShift, Roll } from './Camera';
import { estimateRoll } from './estimateRoll';
import { readGrayFrame } from './GrayImage';
import { createPyramid, type ImagePyramid } from './ImagePyramid';
import type { MeasuredCamera } from '../../schemas/camera';
import { computeDistance, type Point } from '../../utils/geometry';
import { computeWeightedMean } from '../../utils/statistics';
import type { DecodedFrame, Size } from '../FrameSource';
import { interpolatePoint } from '../pose/interpolation';

interface CameraTracker {
  /** Takes frames in any order, each within a fraction of a second of an earlier one. */
  observeFrame(frame: DecodedFrame, tMs: number): Promise<void>;
  /** At least one frame must have been observed. */
  getEstimate(): CameraEstimate;
  /** Whether every observed frame is too dark for the pose model to be reliable. */
  isDark(): boolean;
}

interface AlignedFrame extends FrameShift {
  pyramid: ImagePyramid;
}

const ALIGNMENT_SIDE_PX = 160;
/** In pixels of the aligned image. Between two frames that differ by less, none is aligned. */
const MAX_STILL_SHIFT_PX = 0.5;
/** In the same pixels. With a greater error, a frame's two neighbours may be misaligned. */
const MAX_INTERPOLATION_ERROR_PX = 1.5;

export const ROLL_SIDE_PX = 640;
const SENSOR_ROLL_ERROR_DEG = 0.4;
/** Until the roll is this certain, it is estimated again in later frames. */
const MAX_CERTAIN_ERROR_DEG = 0.6;
const MAX_ROLL_FRAME_COUNT = 3;
/** Long enough for the kicker, whose legs make false edges, to have moved. */
const ROLL_INTERVAL_MS = 500;

/** In 8-bit levels. Floodlit turf is brighter. */
const MIN_LIT_LEVEL = 55;
const MIN_LIT_FRACTION = 0.05;

function isLit({ pyramid: [{ values }] }: AlignedFrame): boolean {
  return (
    values.filter((level) => level >= MIN_LIT_LEVEL).length >= MIN_LIT_FRACTION * values.length
  );
}

function computeInterpolationError([previous, frame, next]: FrameShift[]): number {
  const fraction = (frame.tMs - previous.tMs) / (next.tMs - previous.tMs);
  return computeDistance(frame, interpolatePoint(previous, next, fraction));
}

/** The frames show the same background, so their errors do not average out. */
function combineRolls(rolls: Roll[]): Roll {
  const weights = rolls.map(({ rollErrorDeg }) => rollErrorDeg ** -2);
  const anglesDeg = rolls.map((roll) => roll.rollDeg);
  const rollDeg = computeWeightedMean(anglesDeg, weights);
  const errorsDeg = rolls.map((roll) => Math.hypot(roll.rollErrorDeg, roll.rollDeg - rollDeg));
  return { rollDeg, rollErrorDeg: computeWeightedMean(errorsDeg, weights) };
}

export function createCameraTracker(
  frameSize: Size,
  { rollDeg }: MeasuredCamera = {},
): CameraTracker {
  const scale = Math.max(frameSize.width, frameSize.height) / ALIGNMENT_SIDE_PX;
  const rolls = rollDeg === undefined ? [] : [{ rollDeg, rollErrorDeg: SENSOR_ROLL_ERROR_DEG }];
  /** In time order. */
  const alignedFrames: AlignedFrame[] = [];

  function isRollDue(tMs: number): boolean {
    if (rolls.length === 0) return true;
    return (
      rolls.length < MAX_ROLL_FRAME_COUNT &&
      tMs >= rolls.length * ROLL_INTERVAL_MS &&
      combineRolls(rolls).rollErrorDeg > MAX_CERTAIN_ERROR_DEG
    );
  }

  function locatePyramid(pyramid: ImagePyramid, reference: Omit<AlignedFrame, 'tMs'>): Point {
    const shift = alignImages(reference.pyramid, pyramid);
    return { x: reference.x + scale * shift.x, y: reference.y + scale * shift.y };
  }

  /** Aligns the frame at `index` with the one before it again, and moves all later frames too. */
  function realignFramesFrom(index: number): void {
    const { x, y, pyramid } = alignedFrames[index];
    const position = locatePyramid(pyramid, alignedFrames[index - 1]);
    for (const frame of alignedFrames.slice(index)) {
      frame.x += position.x - x;
      frame.y += position.y - y;
    }
  }

  async function alignFrame(frame: DecodedFrame, tMs: number): Promise<void> {
    const index = alignedFrames.filter((other) => other.tMs < tMs).length;
    const [previous, next] = [alignedFrames[index - 1], alignedFrames[index]];
    if (next?.tMs === tMs) return;
    if (previous && next && computeDistance(previous, next) < MAX_STILL_SHIFT_PX * scale) return;

    const pyramid = createPyramid(await readGrayFrame(frame, frameSize, ALIGNMENT_SIDE_PX));
    const position = locatePyramid(pyramid, previous ?? next ?? { x: 0, y: 0, pyramid });
    alignedFrames.splice(index, 0, { ...position, tMs, pyramid });
    if (!previous || !next) return;

    // A fast pan is out of reach between two sparse frames, and within reach of those between them.
    const errorPx = computeInterpolationError(alignedFrames.slice(index - 1, index + 2));
    if (errorPx > MAX_INTERPOLATION_ERROR_PX * scale) realignFramesFrom(index + 1);
  }

  return {
    async observeFrame(frame, tMs) {
      if (isRollDue(tMs)) {
        rolls.push(estimateRoll(await readGrayFrame(frame, frameSize, ROLL_SIDE_PX)));
      }
      await alignFrame(frame, tMs);
    },
    isDark: () => !alignedFrames.some(isLit),
    getEstimate: () => ({
      frameSize,
      roll: combineRolls(rolls),
      shifts: alignedFrames.map(({ tMs, x, y }) => ({ tMs, x, y })),
    }),
  };
}
