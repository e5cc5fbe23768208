import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';

const TURF_PATH = 'M84 66H236L388 120H-68Z';
const YARD_LINES_PATH = 'M64 73H256M39 82H281M5 94H315M-40 110H360';
const HASH_MARKS_PATH = 'M133 77h6M181 77h6M123 88h8M189 88h8M110 102h11M199 102h11';
const GOAL_POSTS_PATH = 'M140 8V48H180V8M160 48V66';
const FLIGHT_PATH = 'M116 102Q128 26 154 24';

/** Decorative: a kick on its way through the uprights. */
export function FieldDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="aspect-[8/3] w-full">
      <Svg width="100%" height="100%" viewBox="0 0 320 120">
        <Path d={TURF_PATH} fill={colors['success-tint']} fillOpacity={0.7} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={TURF_PATH + YARD_LINES_PATH + HASH_MARKS_PATH}
            stroke={colors.success}
            strokeOpacity={0.3}
          />
          <Path d={GOAL_POSTS_PATH} stroke={colors.primary} strokeWidth={2.5} />
          <Path d={FLIGHT_PATH} stroke={colors.link} strokeWidth={2} strokeDasharray="0.1 6" />
        </G>
        <Ellipse rx={6.5} ry={4} transform="translate(163 23) rotate(-35)" fill={colors.link} />
      </Svg>
    </View>
  );
}
