import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useDoubleTapGuard } from '../../components/ui';

export interface CellProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  isRepeatable?: boolean;
}

export function Cell({ onPress, isRepeatable, className = '', ...props }: CellProps): ReactElement {
  function handlePress(): void {
    void Haptics.selectionAsync();
    onPress();
  }

  return (
    <Pressable
      onPress={useDoubleTapGuard(handlePress, { isRepeatable })}
      className={`min-h-11 min-w-11 items-center justify-center active:opacity-60 ${className}`}
      {...props}
    />
  );
}
