import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import type { Trend } from './progressViewModel';
import { Text } from '../../components/ui';
import { describeValue, formatCheckValue } from '../../domain/scoring/checkWording';
import { useTheme } from '../../hooks/useTheme';

const HEIGHT = 104;
const VERTICAL_INSET = 8;
/** Seven values must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.1;

/** The measured values over the target band, which a paler margin widens by the tolerance. */
export function TrendChart({ trend }: { trend: Trend }): ReactElement {
  const { colors } = useTheme();
  const { checkKey, label, values, band, tolerance } = trend;
  const minValue = Math.min(band.min - tolerance, ...values);
  const maxValue = Math.max(band.max + tolerance, ...values);
  const pointsPerUnit = (HEIGHT - 2 * VERTICAL_INSET) / (maxValue - minValue);
  const toY = (value: number): number => VERTICAL_INSET + (maxValue - value) * pointsPerUnit;
  const toX = (index: number): string => `${(100 * (index + 0.5)) / values.length}%`;
  const isLatest = (index: number): boolean => index === values.length - 1;
  const spokenValues = values.map((value) => describeValue(checkKey, value)).join('; ');

  return (
    <View accessible role="img" aria-label={`${label} chart, oldest kick first: ${spokenValues}`}>
      <Svg width="100%" height={HEIGHT}>
        {[tolerance, 0].map((margin, index) => (
          <Rect
            key={index}
            y={toY(band.max + margin)}
            width="100%"
            height={(band.max - band.min + 2 * margin) * pointsPerUnit}
            rx={margin > 0 ? 6 : 0}
            fill={colors.success}
            fillOpacity={margin > 0 ? 0.07 : 0.14}
          />
        ))}
        {values.slice(1).map((value, index) => (
          <Line
            key={index}
            x1={toX(index)}
            y1={toY(values[index])}
            x2={toX(index + 1)}
            y2={toY(value)}
            stroke={colors.primary}
            strokeWidth={2}
          />
        ))}
        {values.map((value, index) => (
          <Circle
            key={index}
            cx={toX(index)}
            cy={toY(value)}
            r={isLatest(index) ? 6.5 : 3.5}
            fill={isLatest(index) ? colors.link : colors.surface}
            stroke={isLatest(index) ? colors.surface : colors.primary}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <View className="flex-row pt-1">
        {values.map((value, index) => (
          <Text
            key={index}
            variant="footnote"
            color={isLatest(index) ? 'link' : 'secondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={`flex-1 text-center ${isLatest(index) ? 'font-extrabold' : ''}`}
          >
            {formatCheckValue(checkKey, value)}
          </Text>
        ))}
      </View>
    </View>
  );
}
