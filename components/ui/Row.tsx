import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { FontScaleLimit } from './FontScaleLimit';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-3 px-4 py-3';
/** Between a thumbnail and a score, a word such as "backswing" needs this much screen at each scale. */
const WINDOW_WIDTH_PER_FONT_SCALE = 205;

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
  const { width } = useWindowDimensions();
  const handlePress = useDoubleTapGuard(() => onPress?.());
  const enabledColor = isDestructive ? 'danger' : 'primary';
  const color = isDisabled ? 'secondary' : enabledColor;
  const content = (
    <FontScaleLimit maxScale={Math.max(1, width / WINDOW_WIDTH_PER_FONT_SCALE)}>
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
    </FontScaleLimit>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      className={`${ROW_CLASS_NAME} active:bg-muted`}
    >
      {content}
    </Pressable>
  );
}
