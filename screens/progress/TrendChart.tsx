import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import type { Trend, TrendPoint } from './progressViewModel';
import { Text } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';

const HEIGHT = 88;
const VERTICAL_INSET = 8;
/** Seven values must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.1;

interface BandRun {
  startIndex: number;
  points: TrendPoint[];
}

/** Splits `points` where the band changes. */
function listBandRuns(points: TrendPoint[]): BandRun[] {
  const startIndexes = points.flatMap(({ band }, index) =>
    band.min === points[index - 1]?.band.min && band.max === points[index - 1].band.max
      ? []
      : index,
  );
  return startIndexes.map((startIndex, runIndex) => ({
    startIndex,
    points: points.slice(startIndex, startIndexes[runIndex + 1]),
  }));
}

function describeRun({ points }: BandRun): string {
  const values = points.map(({ description }) => description).join('; ');
  return `${values}. Target: ${points[0].targetLabel}.`;
}

/** Each kick's value over its own band. The line skips unclear values and joins only one series. */
export function TrendChart({ trend: { label, points } }: { trend: Trend }): ReactElement {
  const { colors } = useTheme();
  const extent = points.flatMap(({ value, band }) => [value, band.min, band.max]);
  const maxValue = Math.max(...extent);
  const pointsPerUnit = (HEIGHT - 2 * VERTICAL_INSET) / (maxValue - Math.min(...extent));
  const toY = (value: number): number => VERTICAL_INSET + (maxValue - value) * pointsPerUnit;
  const toPercent = (columnCount: number): string => `${(100 * columnCount) / points.length}%`;
  const dots = points.map((point, index) => ({
    ...point,
    x: toPercent(index + 0.5),
    y: toY(point.value),
    isLatest: index === points.length - 1,
  }));
  const clearDots = dots.filter(({ hasGap }) => !hasGap);
  const segments = clearDots
    .slice(1)
    .map((end, index) => ({ start: clearDots[index], end }))
    .filter(({ start, end }) => start.seriesKey === end.seriesKey);
  const bandRuns = listBandRuns(points);

  return (
    <View
      accessible
      role="img"
      aria-label={`${label} chart, oldest kick first: ${bandRuns.map(describeRun).join(' ')}`}
    >
      <Svg width="100%" height={HEIGHT}>
        {bandRuns.map(({ startIndex, points: runPoints }) => {
          const { min, max } = runPoints[0].band;
          return (
            <Rect
              key={startIndex}
              x={toPercent(startIndex)}
              y={toY(max)}
              width={toPercent(runPoints.length)}
              height={(max - min) * pointsPerUnit}
              rx={6}
              fill={colors.success}
              fillOpacity={0.16}
            />
          );
        })}
        {segments.map(({ start, end }) => (
          <Line
            key={end.x}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
            stroke={colors.primary}
            strokeWidth={2}
          />
        ))}
        {dots.map(({ x, y, isLatest, hasGap }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={isLatest ? 6.5 : 3.5}
            fill={isLatest ? colors.link : colors.surface}
            stroke={isLatest ? colors.surface : colors.primary}
            strokeWidth={2}
            opacity={hasGap ? 0.35 : 1}
          />
        ))}
      </Svg>
      <View className="flex-row pt-1">
        {dots.map(({ x, axisLabel, isLatest }) => (
          <Text
            key={x}
            variant="footnote"
            color={isLatest ? 'link' : 'secondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={`flex-1 text-center ${isLatest ? 'font-extrabold' : ''}`}
          >
            {axisLabel}
          </Text>
        ))}
      </View>
    </View>
  );
}
