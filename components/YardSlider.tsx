import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createSliderProps } from './sliderAccessibility';
import { SliderTouchArea } from './SliderTouchArea';
import { Text } from './ui';
import { useTheme } from '../hooks/useTheme';
import { MAKE_RANGE_YD } from '../schemas/profile';

const HEIGHT = 136;
const GROUND_Y = 116;
const CROSSBAR_Y = 84;
const THUMB_RADIUS = 16;
const YARD_LINES = [10, 20, 30, 40, 50, 60, 70];

interface YardSliderProps {
  /** For a screen reader. */
  label: string;
  distanceYd: number;
  /** `requestedYd` is neither rounded nor limited to the range. */
  onChange: (requestedYd: number) => void;
}

/** A field seen from the sideline, with the posts at 0 yards and the ball as the thumb. */
export function YardSlider({ label, distanceYd, onChange }: YardSliderProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const pointsPerYard = (width - 2 * THUMB_RADIUS) / MAKE_RANGE_YD.max;
  const toX = (yards: number): number => THUMB_RADIUS + yards * pointsPerYard;
  const [postX, ballX] = [toX(0), toX(distanceYd)];

  return (
    <View
      {...createSliderProps({
        label,
        value: distanceYd,
        maxValue: MAKE_RANGE_YD.max,
        valueText: `${distanceYd} yards`,
        onStep: (direction) => onChange(distanceYd + direction),
      })}
      aria-valuemin={MAKE_RANGE_YD.min}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden className="pb-6">
        <Svg width={width} height={HEIGHT} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={`M${postX} ${GROUND_Y}H${toX(MAKE_RANGE_YD.max)}${YARD_LINES.map((yards) => `M${toX(yards)} ${GROUND_Y - 6}v12`).join('')}`}
            stroke={colors.outline}
            strokeWidth={2}
          />
          <Path d={`M${postX} ${GROUND_Y}H${ballX}`} stroke={colors.accent} strokeWidth={4} />
          <Path
            d={`M${ballX} ${GROUND_Y}Q${postX + (ballX - postX) * 0.45} -50 ${postX} 52`}
            stroke={colors.link}
            strokeWidth={2.5}
            strokeDasharray="1 7"
          />
          <Path
            d={`M${postX} ${GROUND_Y}V${CROSSBAR_Y}m-13 -52v56l26 -8v-56`}
            stroke={colors.primary}
            strokeWidth={3}
          />
          <Circle cx={ballX} cy={GROUND_Y} r={THUMB_RADIUS} fill={colors.accent} />
          <Path
            d={`M${ballX} ${GROUND_Y - 10}q12 10 0 20q-12 -10 0 -20`}
            fill={colors['on-accent']}
          />
        </Svg>
        {YARD_LINES.map((yards) => (
          <Text
            key={yards}
            variant="footnote"
            color="secondary"
            maxFontSizeMultiplier={1.4}
            className="absolute text-center"
            style={{ top: HEIGHT, left: toX(yards) - THUMB_RADIUS, width: 2 * THUMB_RADIUS }}
          >
            {yards}
          </Text>
        ))}
      </View>
      <SliderTouchArea
        trackInset={THUMB_RADIUS}
        onMove={(fraction) => onChange(fraction * MAKE_RANGE_YD.max)}
      />
    </View>
  );
}
