import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TrackingProgress } from './useTracking';
import { Button, ProgressBar, Text } from '../../components/ui';

interface TrackingStatusProps {
  progress: TrackingProgress;
  onCancel: () => void;
}

export function TrackingStatus({ progress, onCancel }: TrackingStatusProps): ReactElement {
  const { rangeIndex, rangeCount, fraction } = progress;
  const label =
    rangeCount > 1 ? `Tracking kick ${rangeIndex + 1} of ${rangeCount}` : 'Tracking your kick';
  return (
    <View className="gap-3">
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text variant="strong" className="shrink">
          {label}
        </Text>
        <Text variant="strong" color="secondary" isTabular>
          {fraction === 0 ? 'Trimming…' : `${Math.round(fraction * 100)}%`}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
      <Button variant="outlined" label="Cancel" onPress={onCancel} />
    </View>
  );
}
