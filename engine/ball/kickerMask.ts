import { computeBounds } from './alignedImages';
import { computeSegmentDistance, type Point } from '../../utils/geometry';
import { findBracket } from '../../utils/timeSeries';
import type { TrackedKick } from '../kick/TrackedKick';
import { interpolatePoint, interpolateSide } from '../pose/interpolation';
import type { BodySide } from '../pose/Pose';

type Segment = [from: Point, to: Point];

/** The head and the hand reach past the last landmark, to this multiple of the segment before. */
const EXTREMITY_REACH = 1.3;

function listSegments(side: BodySide, nose: Point): Segment[] {
  return [
    [side.shoulder, interpolatePoint(side.shoulder, nose, EXTREMITY_REACH)],
    [side.shoulder, side.elbow],
    [side.elbow, interpolatePoint(side.elbow, side.wrist, EXTREMITY_REACH)],
    [side.shoulder, side.hip],
    [side.hip, side.knee],
    [side.knee, side.ankle],
    [side.ankle, side.foot_index],
  ];
}

/** Tests whether a pixel of the frame at `tMs` is within `radiusPx` of the kicker's skeleton. */
export function createKickerMask(
  { frames }: TrackedKick,
  tMs: number,
  radiusPx: number,
): (pixel: Point) => boolean {
  const timesMs = frames.map((frame) => frame.tMs);
  const { fromIndex, toIndex, fraction } = findBracket(timesMs, tMs);
  const [from, to] = [frames[fromIndex], frames[toIndex]];
  const nose = interpolatePoint(from.nose, to.nose, fraction);
  const segments = (['plant', 'kicking'] as const).flatMap((role) =>
    listSegments(interpolateSide(from[role], to[role], fraction), nose),
  );
  const { x, y, width, height } = computeBounds(segments.flat());
  return (pixel) =>
    Math.abs(pixel.x - x - width / 2) < width / 2 + radiusPx &&
    Math.abs(pixel.y - y - height / 2) < height / 2 + radiusPx &&
    segments.some((segment) => computeSegmentDistance(pixel, segment[0], segment[1]) < radiusPx);
}
