import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getKickTone } from './scoreTones';
import { FontScaleLimit, Text } from './ui';
import { TONES } from './ui/tones';
import { useTheme } from '../hooks/useTheme';
import type { KickScores } from '../schemas/kick';

const SIZE = 88;
const RING_WIDTH = 6;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - RING_WIDTH) / 2, strokeWidth: RING_WIDTH };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** The score inside a ring that it fills clockwise. */
export function OverallScore({ scores }: { scores: KickScores }): ReactElement {
  const { colors } = useTheme();
  const score = scores.overallScore;
  const { color } = TONES[getKickTone(scores)];
  return (
    <View accessible role="group" aria-label={`Overall score ${score} out of 100`}>
      <Svg width={SIZE} height={SIZE} fill="none">
        <Circle {...RING} stroke={colors.muted} />
        <Circle
          {...RING}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[(RING_LENGTH * score) / 100, RING_LENGTH]}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      <View className="absolute items-center justify-center" style={{ width: SIZE, height: SIZE }}>
        <FontScaleLimit maxScale={1}>
          <Text variant="display" color={color} isTabular>
            {score}
          </Text>
          <Text variant="footnote" color="secondary" className="-mt-1">
            of 100
          </Text>
        </FontScaleLimit>
      </View>
    </View>
  );
}
