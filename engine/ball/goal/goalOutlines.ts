import type { Ridge } from './ridges';
import { computeDistance, type Point } from '../../../utils/geometry';
import { interpolatePoint } from '../../pose/interpolation';

/** Where the line of a vertical ridge meets that of a horizontal one. */
export interface Junction extends Point {
  /** A unit vector along the vertical ridge. */
  up: Point;
  /** How far that ridge reaches above and below the junction; negative when it stops short. */
  abovePx: number;
  belowPx: number;
}

/** Three ridges that could be part of a goal. */
export interface GoalOutline {
  left: Junction;
  right: Junction;
  /** Of the three ridges together. */
  lengthPx: number;
  /** True when one corner is the mirror image of the other about the stem. */
  isMirrored: boolean;
}

/** In lengths of a ridge: how far from the crossbar its near end can be. */
const MAX_UPRIGHT_GAP = 0.6;
const MAX_STEM_GAP = 0.3;
const MAX_JOINT_GAP_PX = 10;
/** In widths of the goal. */
const MIN_BAR_OVERLAP = 0.7;
/** A stem is 0.86 or 1.08 of half the goal's width, and padding hides its foot. */
const STEM_LENGTHS_PER_HALF_WIDTH = { min: 0.3, max: 1.2 };

export function computeDirection(from: Point, to: Point): Point {
  const length = computeDistance(from, to);
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

function findJunction({ start, end }: Ridge, { start: top, end: bottom }: Ridge): Junction {
  const up = computeDirection(bottom, top);
  const slope = (end.y - start.y) / (end.x - start.x);
  const belowPx = (start.y + slope * (bottom.x - start.x) - bottom.y) / (up.y - slope * up.x);
  const y = bottom.y + belowPx * up.y;
  return { x: bottom.x + belowPx * up.x, y, up, abovePx: y - top.y, belowPx };
}

function getLengthPx({ abovePx, belowPx }: Junction): number {
  return abovePx + belowPx;
}

function isUpright(junction: Junction): boolean {
  return Math.abs(junction.belowPx) < MAX_UPRIGHT_GAP * getLengthPx(junction);
}

function isStemOf(corner: Junction, junction: Junction): boolean {
  const ratio = junction.belowPx / Math.abs(junction.x - corner.x);
  const { min, max } = STEM_LENGTHS_PER_HALF_WIDTH;
  return Math.abs(junction.abovePx) < MAX_STEM_GAP * junction.belowPx && ratio > min && ratio < max;
}

/** Each pair of uprights on `crossbar`; and, as one can be out of view, each upright and stem. */
export function listGoalOutlines(crossbar: Ridge, verticals: Ridge[]): GoalOutline[] {
  const junctions = verticals.map((vertical) => findJunction(crossbar, vertical));
  const corners = junctions.filter(isUpright);

  function createOutline(corner: Junction, other: Junction, isMirrored: boolean): GoalOutline {
    const opposite = isMirrored ? { ...corner, ...interpolatePoint(corner, other, 2) } : other;
    const [left, right] = corner.x < opposite.x ? [corner, opposite] : [opposite, corner];
    const lengthPx = getLengthPx(corner) + getLengthPx(other) + crossbar.end.x - crossbar.start.x;
    return { left, right, lengthPx, isMirrored };
  }

  const middleX = (crossbar.start.x + crossbar.end.x) / 2;
  return corners
    .flatMap((corner) => [
      ...corners
        .filter(({ x }) => x > corner.x)
        .map((other) => createOutline(corner, other, false)),
      ...junctions
        .filter((other) => isStemOf(corner, other))
        .map((stem) => createOutline(corner, stem, true)),
    ])
    .filter(
      ({ left, right, lengthPx }) =>
        left.x < middleX && right.x > middleX && lengthPx > right.x - left.x,
    );
}

/** Whether `bar` spans the outline above its crossbar, and ends on one of its uprights. */
export function isClosedBy({ left, right }: GoalOutline, { start, end }: Ridge): boolean {
  const overlapPx = Math.min(end.x, right.x) - Math.max(start.x, left.x);
  const isOnUpright = (point: Point, { x, y, up }: Junction): boolean =>
    point.y < y - MAX_JOINT_GAP_PX &&
    Math.abs(point.x - x - ((point.y - y) * up.x) / up.y) < MAX_JOINT_GAP_PX;
  return (
    overlapPx > MIN_BAR_OVERLAP * (right.x - left.x) &&
    (isOnUpright(start, left) || isOnUpright(end, right))
  );
}
