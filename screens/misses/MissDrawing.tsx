import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import type { MissResult } from '../../domain/drills/usualCauses';
import { useTheme } from '../../hooks/useTheme';

const FLIGHTS: Record<MissResult, { path: string; ballX: number; ballY: number }> = {
  wide_left: { path: 'M120 92Q96 14 50 22', ballX: 42, ballY: 25 },
  short: { path: 'M120 92Q128 34 136 57', ballX: 139, ballY: 66 },
  wide_right: { path: 'M120 92Q144 14 190 22', ballX: 198, ballY: 25 },
};

/** The goal posts from the spot, with the flight of the selected miss. */
export function MissDrawing({ selectedResult }: { selectedResult: MissResult }): ReactElement {
  const { colors } = useTheme();
  const { path, ballX, ballY } = FLIGHTS[selectedResult];
  return (
    <View aria-hidden>
      <Svg width="100%" height={96} viewBox="0 0 240 96" fill="none" strokeLinecap="round">
        <Path d="M44 70H196L228 96H12Z" fill={colors['success-tint']} />
        <Path
          d="M94 3V44H146V3M120 44V70"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path d={path} stroke={colors.link} strokeWidth={2.5} strokeDasharray="1 6" />
        <Ellipse cx={ballX} cy={ballY} rx={4.5} ry={7} fill={colors.link} />
      </Svg>
    </View>
  );
}
