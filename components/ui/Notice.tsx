import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Whether a screen reader speaks `title` as soon as it appears. */
  isAnnounced?: boolean;
  /** Buttons, below the text. */
  children?: ReactNode;
}

export function Notice({
  title,
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  isAnnounced = tone === 'danger',
  children,
}: NoticeProps): ReactElement {
  const { fillClassName, color } = TONES[tone];

  useAnnouncement(isAnnounced ? title : null);

  return (
    <View
      role={isAnnounced ? 'alert' : undefined}
      className={`gap-3 rounded-control p-4 ${fillClassName}`}
    >
      <View className="flex-row gap-3">
        <Icon name={icon} color={color} />
        <View className="flex-1 gap-1">
          <Text variant="strong" color={color}>
            {title}
          </Text>
          {message !== undefined && <Text variant="caption">{message}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}
