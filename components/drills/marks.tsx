import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { FIGURE_SHAPES } from './figurePoses';
import type { ColorToken } from '../../constants/colors';
import {
  DIAGRAM_CANVAS,
  type DiagramArrow,
  type DiagramPoint,
  type FigurePose,
  type Footprint,
} from '../../domain/drills/diagrams/Diagram';
import { useTheme } from '../../hooks/useTheme';

export const LEG_COLORS = { plant: 'primary', kicking: 'link' } satisfies Record<
  string,
  ColorToken
>;

const SOLE_PATH = 'M0 -13C7 -13 7 -3 4 3H-4C-7 -3 -7 -13 0 -13ZM-4 5.5H4V9A4 4 0 0 1 -4 9Z';

interface PointMarkProps {
  point: DiagramPoint;
}

export function BallMark({ point: [x, y] }: PointMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0 -12C10 -7 10 7 0 12C-10 7 -10 -7 0 -12Z" fill={colors.warning} />
      <Path d="M0 -5V5M-2 -3H2M-2 0H2M-2 3H2" stroke={colors.surface} strokeWidth={1} />
    </G>
  );
}

export function ConeMark({ point: [x, y] }: PointMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={`M${x} ${y - 7}l5 13h3h-16h3Z`}
      fill={colors['warning-tint']}
      stroke={colors.warning}
      strokeWidth={1.5}
    />
  );
}

export function SpotMark({ point: [x, y] }: PointMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Circle cx={x} cy={y} r={11} fill={colors.surface} stroke={colors.outline} strokeWidth={1.5} />
  );
}

export function GoalPostsMark({ point: [x, y] }: PointMarkProps): ReactElement {
  const { colors } = useTheme();
  return <Path d={`M${x} ${y}v-14m-26 -30v30h52v-30`} stroke={colors.primary} strokeWidth={3} />;
}

interface FootprintMarkProps {
  footprint: Footprint;
  leg: keyof typeof LEG_COLORS;
}

export function FootprintMark({
  footprint: [x, y, headingDeg],
  leg,
}: FootprintMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={SOLE_PATH}
      transform={`translate(${x} ${y}) rotate(${headingDeg})`}
      fill={colors[LEG_COLORS[leg]]}
    />
  );
}

export function ArrowMark({ from, control = from, to }: DiagramArrow): ReactElement {
  const { colors } = useTheme();
  const directionDeg = (Math.atan2(to[1] - control[1], to[0] - control[0]) * 180) / Math.PI;
  return (
    <G stroke={colors.success} strokeWidth={2.25}>
      <Path d={`M${from}Q${control} ${to}`} />
      <Path d="M-6 -4.5L0 0L-6 4.5" transform={`translate(${to}) rotate(${directionDeg})`} />
    </G>
  );
}

export function FigureMark({ pose, x }: { pose: FigurePose; x: number }): ReactElement {
  const { colors } = useTheme();
  const { head, trunk, arms, plantLeg, kickingLeg } = FIGURE_SHAPES[pose];
  const bodyColor = colors[LEG_COLORS.plant];
  return (
    <G transform={`translate(${x} ${DIAGRAM_CANVAS.groundY})`}>
      <Circle cx={head[0]} cy={head[1]} r={8.5} fill={bodyColor} />
      <Path d={arms} stroke={bodyColor} strokeWidth={5} />
      <Path d={plantLeg} stroke={bodyColor} strokeWidth={7} />
      <Path d={kickingLeg} stroke={colors[LEG_COLORS.kicking]} strokeWidth={7} />
      <Path d={trunk} stroke={bodyColor} strokeWidth={12} />
    </G>
  );
}
