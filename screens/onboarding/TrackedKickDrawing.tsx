import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Polyline } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

type Chain = [x: number, y: number][];

// prettier-ignore
const CHAINS = {
  arms: [[62, 128], [88, 142], [116, 140], [150, 132], [168, 156], [160, 180]],
  trunk: [[116, 140], [136, 194], [160, 189], [150, 132]],
  plantLeg: [[136, 194], [134, 232], [148, 270]],
  kickingLeg: [[160, 189], [182, 228], [214, 202]],
} satisfies Record<string, Chain>;

/** A kicker at the top of the backswing, drawn from behind as the app tracks one. */
export function TrackedKickDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 350 300"
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M-400 168H750V700H-400Z" fill={colors.surface} />
        <Path
          d="M-400 168H750M-400 182H750M-400 204H750M-400 238H750M-400 290H750M-400 370H750"
          stroke={colors.divider}
          strokeWidth={1.5}
        />
        <Path d="M232 34V126H308V34M270 126V168" stroke={colors.outline} strokeWidth={4} />
        <Path
          d="M204 244C250 150 252 20 272 74"
          stroke={colors.link}
          strokeWidth={2.5}
          strokeDasharray="1 8"
        />
        <Ellipse cx={170} cy={274} rx={52} ry={5} fill={colors.muted} />
        <Path d="M196 246q16 14 0 28q-16 -14 0 -28" fill={colors.accent} />
        <Circle cx={128} cy={112} r={13} stroke={colors.primary} strokeWidth={4} />
        {Object.entries(CHAINS).map(([name, chain]) => (
          <Polyline
            key={name}
            points={chain.join(' ')}
            stroke={name === 'kickingLeg' ? colors.link : colors.primary}
            strokeWidth={4}
          />
        ))}
        {Object.entries(CHAINS).flatMap(([name, chain]) =>
          chain.map(([x, y]) => (
            <Circle
              key={`${name} ${x}`}
              cx={x}
              cy={y}
              r={4}
              fill={colors.surface}
              stroke={name === 'kickingLeg' ? colors.link : colors.primary}
              strokeWidth={2.5}
            />
          )),
        )}
        <Path d="M173 212A18 18 0 0 1 196 217" stroke={colors.link} strokeWidth={1.5} />
      </G>
    </Svg>
  );
}
