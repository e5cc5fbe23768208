import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const handlePress = useDoubleTapGuard(() => onPress(), { isRepeatable: true });
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      className="h-11 w-11 items-center justify-center rounded-full border border-divider bg-surface active:bg-muted"
    >
      <Icon name={icon} color={isDisabled ? 'outline' : 'primary'} />
    </Pressable>
  );
}
