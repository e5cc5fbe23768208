import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { VIDEO_COLORS } from '../../constants/colors';

const LINE_STYLE = { flex: 1, width: 2, backgroundColor: VIDEO_COLORS.body };

interface PlayheadProps {
  timeMs: SharedValue<number>;
  pointsPerMs: number;
}

/** Moves across its parent without a render, since the kick scan needs the JavaScript thread. */
export function Playhead({ timeMs, pointsPerMs }: PlayheadProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: timeMs.get() * pointsPerMs }],
  }));
  return (
    <View className="absolute inset-0">
      <Animated.View style={[LINE_STYLE, positionStyle]} />
    </View>
  );
}
