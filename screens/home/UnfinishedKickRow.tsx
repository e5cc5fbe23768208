import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Icon, Row, type IconName } from '../../components/ui';
import type { ColorToken } from '../../constants/colors';
import { useRetryKick } from '../../hooks/useRetryKick';
import { describeActivity } from '../../state/kicks/describeActivity';
import type { KickActivity, UnfinishedKick } from '../../state/kicks/KickState';
import { formatDateTime } from '../../utils/formatTime';

const ACTIVITY_ICONS: Record<KickActivity, { name: IconName; color: ColorToken }> = {
  tracking: { name: 'body-outline', color: 'primary' },
  needs_foot: { name: 'footsteps-outline', color: 'warning' },
  needs_consent: { name: 'lock-closed-outline', color: 'warning' },
  waiting_for_connection: { name: 'cloud-offline-outline', color: 'warning' },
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
        title={`Kick · ${formatDateTime(kick.createdAt)}`}
        subtitle={describeActivity({ kick, activity })}
        leading={<Icon size={24} {...ACTIVITY_ICONS[activity]} />}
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
