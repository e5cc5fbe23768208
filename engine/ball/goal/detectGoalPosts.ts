import { readColor } from '../alignedImages';
import { computeDirection, isClosedBy, listGoalOutlines, type GoalOutline } from './goalOutlines';
import { createRidgeMeter, findRidges, isYellow, MIN_RIDGE_CONTRAST, type Ridge } from './ridges';
import type { Uprights } from '../../../schemas/flight';
import { computeDistance, computeMidpoint, type Point } from '../../../utils/geometry';
import { computeMedian, findMaxBy } from '../../../utils/statistics';
import type { PixelImage } from '../../FrameSource';

/** Points are pixels of `image`. */
interface GoalSearch {
  image: PixelImage;
  /** How far level lines are turned counterclockwise in the image. */
  tiltRad: number;
  isHidden(point: Point): boolean;
  /** Whether a goal of this size could stand here. */
  isPlausible(corners: Uprights): boolean;
}

interface LineSample {
  /** The share of the visible line that is a ridge. NaN when most of the line is hidden. */
  support: number;
  contrast: number;
  isYellow: boolean;
}

const SAMPLE_COUNT = 12;
const MIN_VISIBLE_COUNT = 3;
const EDGE_MARGIN_PX = 5;
const STEM_FLANK_PX = 6;
// In widths of the goal.
const UPRIGHT_HEIGHT = 0.7;
const STEM_HEIGHT = 0.35;
const OVERHANG_LENGTH = 0.15;

/** Little else on a field is a thin yellow line, so a holder may hide most of a yellow crossbar. */
const MIN_CROSSBAR_SUPPORT = { yellow: 0.3, white: 0.55 };
/** A white upright vanishes against a cloud. */
const MIN_UPRIGHT_SUPPORT = 0.4;
const MIN_LINE_SUPPORT = 0.5;
/** Of the crossbar's contrast. A fainter line beyond its end is a row of seats behind it. */
const MIN_OVERHANG_CONTRAST = 0.6;
const CONTRAST_PER_SCORE_POINT = 100;

function sampleLine(
  { image, isHidden }: GoalSearch,
  from: Point,
  direction: Point,
  lengthPx: number,
  flankPx?: number,
): LineSample {
  const isVertical = Math.abs(direction.y) > Math.abs(direction.x);
  const measure = createRidgeMeter(image, isVertical ? 'vertical' : 'horizontal', flankPx);
  const contrasts: number[] = [];
  let [ridgeCount, yellowCount] = [0, 0];
  for (let index = 1; index <= SAMPLE_COUNT; index++) {
    const distancePx = (lengthPx * index) / (SAMPLE_COUNT + 1);
    const x = Math.round(from.x + distancePx * direction.x);
    const y = Math.round(from.y + distancePx * direction.y);
    const contrast = isVertical
      ? Math.max(measure(x - 1, y), measure(x, y), measure(x + 1, y))
      : Math.max(measure(x, y - 1), measure(x, y), measure(x, y + 1));
    const isRidge = contrast >= MIN_RIDGE_CONTRAST;
    const isInside = Math.min(x, y, image.width - x) > EDGE_MARGIN_PX;
    if (isHidden({ x, y }) || !(isRidge || isInside)) continue;
    contrasts.push(contrast);
    if (isRidge) ridgeCount += 1;
    if (isRidge && isYellow(readColor(image, { x, y }))) yellowCount += 1;
  }
  return {
    support: contrasts.length < MIN_VISIBLE_COUNT ? NaN : ridgeCount / contrasts.length,
    contrast: computeMedian(contrasts),
    isYellow: yellowCount > ridgeCount / 2,
  };
}

function isLine({ support }: LineSample): boolean {
  return support >= MIN_LINE_SUPPORT;
}

/** 0 unless the outline has the shape of a football goal, in one colour. */
function scoreOutline(search: GoalSearch, outline: GoalOutline, bars: Ridge[]): number {
  const { left, right, lengthPx, isMirrored } = outline;
  const widthPx = computeDistance(left, right);
  const across = computeDirection(left, right);
  const crossbar = sampleLine(search, left, across, widthPx);
  if (!(crossbar.support >= MIN_CROSSBAR_SUPPORT[crossbar.isYellow ? 'yellow' : 'white'])) return 0;

  const sampleCorners = (height: number): LineSample[] =>
    [left, right].map((corner) => sampleLine(search, corner, corner.up, height * widthPx));
  const uprights = sampleCorners(UPRIGHT_HEIGHT).filter(({ support }) => !Number.isNaN(support));
  const matchesCrossbar = (line: LineSample): boolean =>
    line.support >= MIN_UPRIGHT_SUPPORT && line.isYellow === crossbar.isYellow;
  if (uprights.length < (isMirrored ? 1 : 2) || !uprights.every(matchesCrossbar)) return 0;

  // Poles behind a soccer goal make an outline too, but its lines run on past the corners.
  const hasOverhang = [
    sampleLine(search, left, across, -OVERHANG_LENGTH * widthPx),
    sampleLine(search, right, across, OVERHANG_LENGTH * widthPx),
  ].some((line) => isLine(line) && line.contrast > MIN_OVERHANG_CONTRAST * crossbar.contrast);
  const up = computeMidpoint(left.up, right.up);
  const stem = sampleLine(
    search,
    computeMidpoint(left, right),
    up,
    -STEM_HEIGHT * widthPx,
    STEM_FLANK_PX,
  );
  if (isMirrored && !(isLine(stem) && matchesCrossbar(stem))) return 0;
  const hasFreeCorner = sampleCorners(-STEM_HEIGHT).some(
    ({ support }) => support < MIN_LINE_SUPPORT,
  );
  if (hasOverhang || !(hasFreeCorner || crossbar.isYellow || (isLine(stem) && !isMirrored)))
    return 0;
  // Two posts of a soccer goal, or the sides of a window, end under a bar.
  if (!crossbar.isYellow && bars.some((bar) => isClosedBy(outline, bar))) return 0;

  const supportSum = [crossbar, stem, ...uprights].reduce(
    (sum, line) => sum + (line.support || 0),
    0,
  );
  return supportSum + lengthPx / widthPx + crossbar.contrast / CONTRAST_PER_SCORE_POINT;
}

/** Where the uprights meet the crossbar, in pixels of the image. */
export function detectGoalPosts(search: GoalSearch): Uprights | null {
  const { image, tiltRad, isPlausible } = search;
  const verticals = findRidges(image, 'vertical', tiltRad);
  if (verticals.length < 2) return null;
  const bars = findRidges(image, 'horizontal', tiltRad);
  const goals = bars
    .flatMap((crossbar) => listGoalOutlines(crossbar, verticals))
    .filter(isPlausible)
    .map((outline) => ({ ...outline, score: scoreOutline(search, outline, bars) }))
    .filter(({ score }) => score > 0);
  return goals.length > 0 ? findMaxBy(goals, ({ score }) => score) : null;
}
