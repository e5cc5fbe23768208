import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useDoubleTapGuard } from '../../components/ui';

interface ShutterButtonProps {
  label: string;
  /** Shows the stop square in place of the record circle. */
  isActive: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ShutterButton({
  label,
  isActive,
  isDisabled = false,
  onPress,
}: ShutterButtonProps): ReactElement {
  const handlePress = useDoubleTapGuard(() => onPress());
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      className="h-20 w-20 items-center justify-center self-center rounded-full border-4 border-primary active:opacity-70"
    >
      <View
        className={`${isDisabled ? 'bg-outline' : 'bg-accent'} ${isActive ? 'h-8 w-8 rounded-md' : 'h-16 w-16 rounded-full'}`}
      />
    </Pressable>
  );
}
