import type { ReactElement } from 'react';
import { View } from 'react-native';

import { KickThumbnail } from './KickThumbnail';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Row, Text } from '../../components/ui';
import { formatDateTime } from '../../domain/formatTime';
import type { Kick } from '../../schemas/kick';

interface KickRowProps {
  kick: Kick;
  kickNumber?: number;
  subtitle: string;
  onSelect: (kickId: string) => void;
}

export function KickRow({ kick, kickNumber, subtitle, onSelect }: KickRowProps): ReactElement {
  return (
    <Row
      title={formatDateTime(kick.createdAt)}
      subtitle={subtitle}
      leading={
        <View>
          <KickThumbnail path={kick.thumbnailPath} />
          {kickNumber !== undefined && (
            <View className="absolute -left-1.5 -top-1.5 rounded-full bg-primary px-1.5">
              <Text variant="label" color="background">
                #{kickNumber}
              </Text>
            </View>
          )}
        </View>
      }
      trailing={kick.result && <ScoreBadge score={kick.result.overallScore} />}
      onPress={() => onSelect(kick.id)}
    />
  );
}
