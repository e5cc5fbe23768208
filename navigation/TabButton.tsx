import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { useDoubleTapGuard } from '../components/ui';

/** The tab bar appears where the footer button of the previous screen was. */
export function TabButton(props: BottomTabBarButtonProps): ReactElement {
  const handlePress = useDoubleTapGuard((event) => props.onPress?.(event), { isRepeatable: true });
  return (
    <PlatformPressable
      {...props}
      onPress={(event) => handlePress(event as GestureResponderEvent)}
    />
  );
}
