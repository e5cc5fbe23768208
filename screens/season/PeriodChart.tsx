import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { RateBars, ValueLine, type ChartLayout } from './chartMarks';
import { formatMetric, type SeasonMetric } from './seasonMetrics';
import { FontScaleLimit, Text } from '../../components/ui';
import type { PeriodSummary } from '../../domain/progress/seasonPeriods';
import { useTheme } from '../../hooks/useTheme';
import { formatLocalDate } from '../../utils/formatLocalDate';

const HEIGHT = 168;
/** Half the height of an axis label, so that each label is centred on its grid line. */
const VERTICAL_INSET = 8;
const AXIS_STEP = 10;
const MAX_FONT_SCALE = 1.1;

interface PeriodChartProps {
  metric: SeasonMetric;
  /** Oldest first. */
  summaries: PeriodSummary[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The values of the three grid lines, top first. */
function listTicks(metric: SeasonMetric, values: number[]): number[] {
  if (metric.kind === 'rate') return [100, 50, 0];
  const max = AXIS_STEP * Math.max(1, Math.ceil(Math.max(...values) / AXIS_STEP));
  const min = Math.min(max - AXIS_STEP, AXIS_STEP * Math.floor(Math.min(...values) / AXIS_STEP));
  return [max, (min + max) / 2, min];
}

/** The day of each column, with the month under its first column. */
function DateAxis({ summaries, selectedIndex }: PeriodChartProps): ReactElement {
  const months = summaries.map(({ startDate }) => formatLocalDate(startDate, 'MMM'));
  return (
    <View className="flex-row">
      {summaries.map(({ startDate }, index) => (
        <View key={index} className="flex-1 items-center">
          <Text
            variant="footnote"
            color={index === selectedIndex ? 'link' : 'secondary'}
            className={index === selectedIndex ? 'font-extrabold' : ''}
          >
            {formatLocalDate(startDate, 'd')}
          </Text>
          {months[index] !== months[index - 1] && (
            <Text variant="footnote" color="secondary" className="w-10 text-center">
              {months[index]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

/** Tapping a column is a shortcut: the stepper reaches each one with full-size buttons. */
export function PeriodChart(props: PeriodChartProps): ReactElement {
  const { colors } = useTheme();
  const { metric, summaries, selectedIndex, onSelect } = props;
  const values = summaries.flatMap((summary) => metric.getValue(summary) ?? []);
  if (values.length === 0) {
    return (
      <Text color="secondary" className="py-12 text-center">
        {metric.emptyMessage}
      </Text>
    );
  }

  const ticks = listTicks(metric, values);
  const pointsPerUnit = (HEIGHT - 2 * VERTICAL_INSET) / (ticks[0] - ticks[2]);
  const layout: ChartLayout = {
    metric,
    summaries,
    selectedIndex,
    toX: (index) => `${(100 * (index + 0.5)) / summaries.length}%`,
    toY: (value) => VERTICAL_INSET + (ticks[0] - value) * pointsPerUnit,
  };
  const spokenValues = summaries.map((summary) => formatMetric(metric, summary) ?? 'none');

  return (
    <View
      accessible
      role="img"
      aria-label={`${metric.label} chart, oldest first: ${spokenValues.join(', ')}`}
      className="flex-row items-start gap-2"
    >
      <FontScaleLimit maxScale={MAX_FONT_SCALE}>
        <View className="flex-1">
          <Svg width="100%" height={HEIGHT}>
            {ticks.map(layout.toY).map((y) => (
              <Line key={y} x2="100%" y1={y} y2={y} stroke={colors.divider} />
            ))}
            {metric.kind === 'rate' ? <RateBars {...layout} /> : <ValueLine {...layout} />}
          </Svg>
          <DateAxis {...props} />
          <View className="absolute inset-0 flex-row">
            {summaries.map((_, index) => (
              <Pressable
                key={index}
                aria-hidden
                focusable={false}
                testID={`period-column-${index}`}
                onPress={() => onSelect(index)}
                className="flex-1"
              />
            ))}
          </View>
        </View>
        <View className="min-w-9 items-end justify-between" style={{ height: HEIGHT }}>
          {ticks.map((tick) => (
            <Text key={tick} variant="footnote" color="secondary">
              {metric.formatValue(tick)}
            </Text>
          ))}
        </View>
      </FontScaleLimit>
    </View>
  );
}
