import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Text } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';

const VIEW_WIDTH = 320;
const VIEW_HEIGHT = 150;

/** From the side: the phone, its field of view, the kicker, the ball and the goal posts. */
export function FilmingDiagram(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="The phone stands about six yards behind the ball, in line with the goal posts, and sees the whole kicker."
    >
      <View style={{ aspectRatio: VIEW_WIDTH / VIEW_HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
          <Path d="M32 78L236 6V128H130Z" fill={colors.tint} />
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path
              d="M236 6L32 78L130 128"
              stroke={colors.link}
              strokeDasharray="2 5"
              strokeWidth={1.5}
            />
            <Path d="M2 128H318" stroke={colors.outline} strokeWidth={1.5} />
            <Path d="M268 12V72L308 64V4M288 68V128" stroke={colors.outline} strokeWidth={3} />
            <Path
              d="M24 94V128M24 104L12 128M24 104L36 128"
              stroke={colors.outline}
              strokeWidth={2}
            />
            <Rect
              x={15}
              y={62}
              width={18}
              height={32}
              rx={4}
              fill={colors.surface}
              stroke={colors.link}
              strokeWidth={2.5}
            />
            <Path
              d="M178 57L175 88M175 88L187 106L188 126H195M175 88L168 108L150 104L146 110M178 62L193 68L204 60M178 62L164 70L158 83"
              stroke={colors.primary}
              strokeWidth={3.5}
            />
            <Path
              d="M24 138V148M24 143H210M210 138V148"
              stroke={colors.secondary}
              strokeWidth={1.5}
            />
          </G>
          <Circle cx={180} cy={46} r={7.5} fill={colors.primary} />
          <Ellipse cx={210} cy={119} rx={5} ry={8.5} fill={colors.accent} />
        </Svg>
      </View>
      <Text variant="captionStrong" color="secondary" className="w-[73%] text-center">
        About 6 yards
      </Text>
    </View>
  );
}
