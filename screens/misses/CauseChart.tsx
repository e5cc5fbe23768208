import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { FACTOR_LABELS, formatFactorValue } from './missWording';
import { Text } from '../../components/ui';
import type { LikelyCause } from '../../domain/progress/missAnalysis';
import { useKicker } from '../../hooks/useKicker';
import { useTheme } from '../../hooks/useTheme';
import { formatCount } from '../../utils/formatCount';
import { computeMean, interpolate } from '../../utils/statistics';

const STRIP_HEIGHT = 48;
const INSET_PERCENT = 5;
/** Consecutive dots take these heights in turn, so that equal values do not hide each other. */
const DOT_Y_POSITIONS = [24, 12, 30, 18, 36];

interface CauseChartProps {
  cause: LikelyCause;
  missLabel: string;
}

/** A strip of makes over a strip of misses, on one axis: a dot for each kick, a bar at the mean. */
export function CauseChart({ cause, missLabel }: CauseChartProps): ReactElement {
  const { colors } = useTheme();
  const { heightIn } = useKicker().answers;
  const { factorKey, makeValues, missValues } = cause;
  const min = Math.min(...makeValues, ...missValues);
  const max = Math.max(...makeValues, ...missValues);
  const toX = (value: number): string =>
    `${interpolate(INSET_PERCENT, 100 - INSET_PERCENT, (value - min) / (max - min))}%`;
  const strips = [
    { label: 'Makes', values: makeValues, color: colors.success },
    { label: missLabel, values: missValues, color: colors.link },
  ];

  return (
    <View className="gap-3">
      {strips.map(({ label, values, color }) => {
        const mean = computeMean(values);
        const meanLabel = formatFactorValue(factorKey, mean, heightIn);
        const countLabel = formatCount(values.length, 'kick');
        return (
          <View
            key={label}
            accessible
            role="img"
            aria-label={`${label}: ${meanLabel} on average, over ${countLabel}`}
            className="gap-1"
          >
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="caption" color="secondary">
                <Text variant="captionStrong">{label}</Text> · {countLabel}
              </Text>
              <Text variant="captionStrong">{meanLabel}</Text>
            </View>
            <Svg width="100%" height={STRIP_HEIGHT}>
              <Rect width="100%" height={STRIP_HEIGHT} rx={10} fill={colors.background} />
              {values.map((value, index) => (
                <Circle
                  key={index}
                  cx={toX(value)}
                  cy={DOT_Y_POSITIONS[index % DOT_Y_POSITIONS.length]}
                  r={4.5}
                  fill={color}
                  fillOpacity={0.65}
                />
              ))}
              <Line
                x1={toX(mean)}
                x2={toX(mean)}
                y1={4}
                y2={STRIP_HEIGHT - 4}
                stroke={colors.primary}
                strokeWidth={3}
                strokeLinecap="round"
              />
            </Svg>
          </View>
        );
      })}
      <Text variant="footnote" color="secondary">
        {FACTOR_LABELS[factorKey]}: a dot for each kick, and a bar at the average.
      </Text>
    </View>
  );
}
