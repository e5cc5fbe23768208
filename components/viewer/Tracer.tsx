import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { toViewportPoint, type VideoLayout } from './videoLayout';
import { VIDEO_COLORS } from '../../constants/colors';
import { convertToContactFrame, listTracerPoints } from '../../domain/flight/tracer';
import type { BallTrack } from '../../schemas/flight';
import { computeDistance, type Point } from '../../utils/geometry';

const LINE_WIDTH = 3;
const GLOW_WIDTH = 8;
const TIP_RADIUS = 3.5;

/** The Bézier handle at `point` toward `next`, parallel to the line from `previous` to `next`. */
function formatHandle(previous: Point, point: Point, next: Point): string {
  const length = computeDistance(point, next);
  const scale = length / (3 * (computeDistance(previous, point) + length) || 1);
  return `${point.x + scale * (next.x - previous.x)} ${point.y + scale * (next.y - previous.y)}`;
}

/** A smooth SVG path through `points`, which need not be evenly spaced. */
function drawCurve(points: Point[]): string {
  return points
    .map((end, index) => {
      if (index === 0) return `M${end.x} ${end.y}`;
      const start = points[index - 1];
      const startHandle = formatHandle(points[index - 2] ?? start, start, end);
      const endHandle = formatHandle(points[index + 1] ?? end, end, start);
      return `C${startHandle} ${endHandle} ${end.x} ${end.y}`;
    })
    .join('');
}

interface TracerProps {
  track: BallTrack;
  /** The time of the frame under the tracer. */
  frameMs: number;
  /** True draws the whole flight over the frame at contact; false, the flight up to `frameMs`. */
  isComplete: boolean;
  layout: VideoLayout;
}

/** Draws inside an `Svg` the size of the viewport. */
export function Tracer({ track, frameMs, isComplete, layout }: TracerProps): ReactElement | null {
  const framePoints = isComplete
    ? track.path.map((point) => convertToContactFrame(track, point, point.tMs))
    : listTracerPoints(track, frameMs);
  const points = framePoints.map((point) => toViewportPoint(layout, point));
  if (points.length === 0) return null;

  const curve = drawCurve(points);
  const tip = points[points.length - 1];
  return (
    <G testID="tracer" fill="none" stroke={VIDEO_COLORS.tracer} strokeLinecap="round">
      <Path d={curve} strokeWidth={GLOW_WIDTH} strokeOpacity={0.3} />
      <Path d={curve} strokeWidth={LINE_WIDTH} />
      <Circle cx={tip.x} cy={tip.y} r={TIP_RADIUS} fill={VIDEO_COLORS.body} strokeWidth={1.5} />
    </G>
  );
}
