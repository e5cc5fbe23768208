import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from './ui';
import { LOGO } from '../constants/logo';
import { useTheme } from '../hooks/useTheme';

export function Wordmark(): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2">
      <Svg aria-hidden width={28} height={28} viewBox={LOGO.viewBox}>
        <Path
          d={LOGO.postsPath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={LOGO.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={LOGO.ballPath} fill={colors.primary} />
      </Svg>
      <Text variant="title">Uprights</Text>
    </View>
  );
}
