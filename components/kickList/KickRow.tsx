import type { ReactElement } from 'react';
import { View } from 'react-native';

import { KickThumbnail } from './KickThumbnail';
import type { Kick } from '../../schemas/kick';
import { formatDateTime } from '../../utils/formatTime';
import { ScoreBadge } from '../ScoreBadge';
import { Row, Text } from '../ui';

interface KickRowProps {
  kick: Kick;
  kickNumber?: number;
  subtitle: string;
  onSelect: (kickId: string) => void;
}

export function KickRow({ kick, kickNumber, subtitle, onSelect }: KickRowProps): ReactElement {
  return (
    <Row
      title={formatDateTime(kick)}
      subtitle={subtitle}
      leading={
        <View>
          <KickThumbnail kick={kick} />
          {kickNumber !== undefined && (
            <View className="absolute -left-1.5 -top-1.5 rounded-full bg-primary px-1.5">
              <Text variant="label" color="background">
                #{kickNumber}
              </Text>
            </View>
          )}
        </View>
      }
      trailing={kick.scores && <ScoreBadge scores={kick.scores} />}
      onPress={() => onSelect(kick.id)}
    />
  );
}
