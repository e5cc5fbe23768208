import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-3 px-4 py-3';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of `icon`. */
  leading?: ReactNode;
  /** In place of the chevron. Only a row without `onPress` may hold a control here. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
}: RowProps): ReactElement {
  const enabledColor = isDestructive ? 'danger' : 'primary';
  const color = isDisabled ? 'secondary' : enabledColor;
  const content = (
    <>
      {icon ? <Icon name={icon} size={24} color={color} /> : leading}
      <View className="flex-1">
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={20} color="secondary" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-muted`}
    >
      {content}
    </Pressable>
  );
}
