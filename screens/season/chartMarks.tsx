import type { ReactElement } from 'react';
import { Circle, G, Line, Rect } from 'react-native-svg';

import type { SeasonMetric } from './seasonMetrics';
import type { PeriodSummary } from '../../domain/progress/seasonPeriods';
import { useTheme } from '../../hooks/useTheme';

/** Fractions of a column's width, and of the chart's. */
const BAR_COLUMN_FRACTION = 0.64;
const MAX_BAR_CHART_FRACTION = 0.12;

export interface ChartLayout {
  metric: SeasonMetric;
  summaries: PeriodSummary[];
  selectedIndex: number;
  /** The centre of a column, as a percentage. `index` may be fractional. */
  toX: (index: number) => string;
  toY: (value: number) => number;
}

/** Each period's make rate, with a dash at the rate expected from its distances. */
export function RateBars({ summaries, selectedIndex, toX, toY }: ChartLayout): ReactElement {
  const { colors } = useTheme();
  const width = Math.min(BAR_COLUMN_FRACTION, MAX_BAR_CHART_FRACTION * summaries.length);
  return (
    <G>
      {summaries.map(({ makeRate: { percent }, expectedPercent }, index) =>
        percent === null || expectedPercent === null ? null : (
          <G key={index}>
            <Rect
              x={toX(index - width / 2)}
              y={toY(percent)}
              width={`${(100 * width) / summaries.length}%`}
              // The extra point keeps a rate of 0% visible.
              height={toY(0) - toY(percent) + 1}
              rx={4}
              fill={colors.link}
              stroke={colors.link}
              fillOpacity={index === selectedIndex ? 1 : 0.3}
            />
            <Line
              x1={toX(index - width / 2)}
              x2={toX(index + width / 2)}
              y1={toY(expectedPercent)}
              y2={toY(expectedPercent)}
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </G>
        ),
      )}
    </G>
  );
}

export function ValueLine({
  metric,
  summaries,
  selectedIndex,
  toX,
  toY,
}: ChartLayout): ReactElement {
  const { colors } = useTheme();
  const breakIndexes = summaries.flatMap(({ isNewScale }, index) =>
    isNewScale && metric.kind === 'score' ? index : [],
  );
  const points = summaries.flatMap((summary, index) => {
    const value = metric.getValue(summary);
    const scaleIndex = breakIndexes.filter((breakIndex) => breakIndex <= index).length;
    return value === null ? [] : { index, scaleIndex, x: toX(index), y: toY(value) };
  });
  const segments = points
    .slice(1)
    .map((end, index) => ({ start: points[index], end }))
    .filter(({ start, end }) => start.scaleIndex === end.scaleIndex);

  return (
    <G>
      {breakIndexes.map((index) => (
        <Line
          key={index}
          x1={toX(index - 0.5)}
          x2={toX(index - 0.5)}
          y2="100%"
          stroke={colors.outline}
          strokeDasharray="3 4"
        />
      ))}
      <G stroke={colors.link} strokeWidth={2.5}>
        {segments.map(({ start, end }) => (
          <Line key={end.index} x1={start.x} y1={start.y} x2={end.x} y2={end.y} />
        ))}
        {points.map(({ index, x, y }) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={index === selectedIndex ? 6 : 3.5}
            fill={index === selectedIndex ? colors.link : colors.surface}
          />
        ))}
      </G>
    </G>
  );
}
