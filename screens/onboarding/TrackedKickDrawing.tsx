import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Polyline,
  Stop,
} from 'react-native-svg';

import { COLORS, VIDEO_COLORS } from '../../constants/colors';

/** The drawing stands for a video frame, so it is the same in both schemes. */
const PALETTE = COLORS.dark;

/** Each bone chain's joints, as "x,y" pairs. */
const SKELETON = [
  { color: VIDEO_COLORS.body, points: '44,104 68,118 98,116 138,106 162,130 158,156' },
  { color: VIDEO_COLORS.body, points: '98,116 122,180 146,174 138,106' },
  { color: VIDEO_COLORS.plantLeg, points: '122,180 120,226 136,270' },
  { color: VIDEO_COLORS.kickingLeg, points: '146,174 172,218 208,188' },
];

const SILHOUETTE = [
  { path: 'M44 104L68 118M162 130L158 156', width: 12 },
  { path: 'M68 118L98 116M138 106L162 130', width: 17 },
  { path: 'M98 114L138 104L142 170L123 175Z', width: 25 },
  { path: 'M122 180L120 224M146 174L171 216', width: 24 },
  { path: 'M120 226L136 270M172 218L208 188', width: 16 },
  { path: 'M138 276H125M211 185L221 199', width: 12 },
];

/** A kicker at the top of the backswing, seen from behind with the tracked skeleton. */
export function TrackedKickDrawing(): ReactElement {
  return (
    <Svg
      aria-hidden
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="10 25 320 280"
    >
      <Defs>
        <LinearGradient id="sky" x1={0} y1={-20} x2={0} y2={170} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={PALETTE.background} />
          <Stop offset={0.55} stopColor={PALETTE.tint} />
          <Stop offset={1} stopColor={PALETTE.accent} />
        </LinearGradient>
      </Defs>
      {/* Sky and field extend past the view box, to fill a frame of any aspect ratio. */}
      <Path d="M-900 -500H1250V171H-900Z" fill="url(#sky)" />
      <Path d="M-900 170H1250V800H-900Z" fill={PALETTE['success-tint']} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={[178, 192, 214, 248, 300, 380].map((y) => `M-900 ${y}H1250`).join('')}
          stroke={PALETTE.primary}
          strokeOpacity={0.16}
        />
        <Path d="M228 40V130H300V40M264 130V170" stroke={PALETTE.warning} strokeWidth={3.5} />
        <Ellipse cx={156} cy={281} rx={56} ry={5} fill={PALETTE.background} fillOpacity={0.45} />
        <Path
          d="M196 246C256 170 246 10 268 76"
          stroke={PALETTE.primary}
          strokeWidth={2}
          strokeDasharray="0.5 7"
        />
        <Path d="M186 250q18 15 0 30q-18 -15 0 -30" fill={PALETTE.accent} />
        <Ellipse cx={111} cy={82} rx={17} ry={19} fill={PALETTE.background} />
        {SILHOUETTE.map(({ path, width }) => (
          <Path
            key={path}
            d={path}
            fill={PALETTE.background}
            stroke={PALETTE.background}
            strokeWidth={width}
          />
        ))}
        <Path
          d="M172 218L159.8 197.3A24 24 0 0 1 190.4 202.6Z"
          fill={VIDEO_COLORS.kickingLeg}
          fillOpacity={0.45}
        />
        {SKELETON.map(({ color, points }) => (
          <G key={points}>
            <Polyline points={points} stroke={color} strokeWidth={2} />
            {points.split(' ').map((point) => {
              const [x, y] = point.split(',');
              return <Circle key={point} cx={x} cy={y} r={3.5} fill={color} />;
            })}
          </G>
        ))}
      </G>
    </Svg>
  );
}
