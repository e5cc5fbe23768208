import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { CROSSBAR_HEIGHT_M } from '../domain/flight/goalPosts';
import { useTheme } from '../hooks/useTheme';
import { clamp } from '../utils/clamp';
import type { Point } from '../utils/geometry';

// The picture shows this much of the plane of the posts.
const HALF_WIDTH_M = 7;
const HEIGHT_M = 14;
const UPRIGHT_TOP_M = 11;
const LINE_WIDTH = 3;

export interface Crossing {
  /** `x` is right of the middle of the posts, and `y` is above the ground. */
  pointM: Point;
  /** Null when the result is not known. */
  isGood: boolean | null;
}

interface GoalPostPictureProps {
  /** One outside the picture is drawn at its edge. */
  crossings: Crossing[];
  postWidthM: number;
  /** The side of the square, in points. */
  size: number;
  /** For a screen reader. */
  label: string;
}

/** Where balls crossed the plane of the posts: a dot for a make, and a cross for a miss. */
export function GoalPostPicture({
  crossings,
  postWidthM,
  size,
  label,
}: GoalPostPictureProps): ReactElement {
  const { colors } = useTheme();
  const toX = (xM: number): number => (size * (xM + HALF_WIDTH_M)) / (2 * HALF_WIDTH_M);
  const toY = (yM: number): number => size * (1 - yM / HEIGHT_M) - LINE_WIDTH;
  const [left, right] = [toX(-postWidthM / 2), toX(postWidthM / 2)];
  const [groundY, crossbarY, topY] = [0, CROSSBAR_HEIGHT_M, UPRIGHT_TOP_M].map(toY);

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rect x={left} width={right - left} height={crossbarY} fill={colors['success-tint']} />
        <Path d={`M${LINE_WIDTH} ${groundY}H${size - LINE_WIDTH}`} stroke={colors.outline} />
        <Path
          d={`M${left} ${topY}V${crossbarY}H${right}V${topY}M${toX(0)} ${crossbarY}V${groundY}`}
          stroke={colors.primary}
          strokeWidth={LINE_WIDTH}
        />
        {crossings.map(({ pointM, isGood }, index) => {
          const radius = crossings.length === 1 ? 6 : 3.5;
          const margin = radius + LINE_WIDTH;
          const x = clamp(toX(pointM.x), margin, size - margin);
          const y = clamp(toY(pointM.y), margin, size - margin);
          return isGood !== false ? (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={radius + 1}
              fill={isGood ? colors.success : colors.outline}
              stroke={colors.surface}
            />
          ) : (
            <Path
              key={index}
              d={`M${x - radius} ${y - radius}L${x + radius} ${y + radius}M${x + radius} ${y - radius}L${x - radius} ${y + radius}`}
              stroke={colors.danger}
              strokeWidth={radius / 2}
            />
          );
        })}
      </Svg>
    </View>
  );
}
