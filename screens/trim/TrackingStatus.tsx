import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ProgressBar, Text } from '../../components/ui';
import type { TrackingProgress } from '../../state/tracking/trackingQueue';

interface TrackingStatusProps {
  progress: TrackingProgress;
  onCancel: () => void;
}

function describeProgress({ rangeIndex, rangeCount }: TrackingProgress): string {
  if (rangeCount === 0) return 'Looking for the other kicks';
  return rangeCount > 1 ? `Tracking kick ${rangeIndex + 1} of ${rangeCount}` : 'Tracking your kick';
}

export function TrackingStatus({ progress, onCancel }: TrackingStatusProps): ReactElement {
  const { rangeIndex, rangeCount } = progress;
  const fraction = (rangeIndex + progress.fraction) / Math.max(1, rangeCount);
  const label = describeProgress(progress);
  return (
    <View className="gap-3">
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text variant="strong" className="shrink">
          {label}
        </Text>
        <Text variant="strong" color="secondary" isTabular>
          {rangeCount > 0 && (fraction === 0 ? 'Trimming…' : `${Math.round(fraction * 100)}%`)}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
      <Button variant="outlined" label="Cancel" onPress={onCancel} />
    </View>
  );
}
