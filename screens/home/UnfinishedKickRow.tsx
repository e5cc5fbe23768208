import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Icon, Row, type IconName } from '../../components/ui';
import type { ColorToken } from '../../constants/colors';
import { describeActivity } from '../../domain/kicks/activityWording';
import type { KickActivity, UnfinishedKick } from '../../domain/kicks/kickActivity';
import { useRetryKick } from '../../hooks/useRetryKick';
import { formatDateTime } from '../../utils/formatTime';

const WAITING_ICON = { name: 'cloud-offline-outline', color: 'warning' } as const;
const ACTIVITY_ICONS: Partial<Record<KickActivity, { name: IconName; color: ColorToken }>> = {
  tracking: { name: 'body-outline', color: 'primary' },
  needs_foot: { name: 'footsteps-outline', color: 'warning' },
  needs_consent: { name: 'lock-closed-outline', color: 'warning' },
  daily_limit_reached: { name: 'moon-outline', color: 'warning' },
  uploading: { name: 'cloud-upload-outline', color: 'primary' },
  scoring: { name: 'hourglass-outline', color: 'primary' },
  failed: { name: 'alert-circle-outline', color: 'danger' },
};

export function UnfinishedKickRow({ kick, activity }: UnfinishedKick): ReactElement {
  const navigation = useNavigation();
  const retry = useRetryKick(kick.id);

  return (
    <View>
      <Row
        title={`Kick · ${formatDateTime(kick)}`}
        subtitle={describeActivity({ kick, activity })}
        leading={<Icon size={24} {...(ACTIVITY_ICONS[activity] ?? WAITING_ICON)} />}
        onPress={() => navigation.navigate('Review', { kickId: kick.id })}
      />
      {activity === 'failed' && (
        <Button
          variant="outlined"
          icon="refresh"
          label="Retry"
          isBusy={retry.isRunning}
          onPress={retry.run}
          className="mx-4 mb-4"
        />
      )}
    </View>
  );
}
