import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useStorageUse } from './useStorageUse';
import { ChoiceCard } from '../../components/ChoiceCard';
import { Button, Sheet, Text } from '../../components/ui';
import { useAppStore, useStores } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { removeOldVideos } from '../../state/removal';
import { formatByteCount } from '../../utils/formatByteCount';
import { addLocalDays } from '../../utils/localDate';

const AGE_OPTIONS_DAYS = [90, 30, 7];

interface RemoveVideosSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function RemoveVideosSheet({ isVisible, onClose }: RemoveVideosSheetProps): ReactElement {
  const today = useAppStore('device', (state) => state.today);
  const stores = useStores();
  const { countOldVideoBytes } = useStorageUse();
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const options = AGE_OPTIONS_DAYS.map((ageDays) => {
    const cutoffDate = addLocalDays(today, -ageDays);
    return { ageDays, cutoffDate, byteCount: countOldVideoBytes(cutoffDate) };
  });
  const selected = options[selectedIndex];

  const removal = useAsyncAction(async () => {
    await removeOldVideos(stores, selected.cutoffDate);
    onClose();
    showToast(`Freed ${formatByteCount(selected.byteCount)}`);
  }, 'Some videos couldn’t be removed. Try again.');

  return (
    <Sheet
      isVisible={isVisible}
      title="Remove old videos"
      onClose={onClose}
      footer={
        <Button
          variant={selected.byteCount === 0 ? 'outlined' : 'danger'}
          label={selected.byteCount === 0 ? 'No videos are that old' : 'Remove videos'}
          isDisabled={selected.byteCount === 0}
          isBusy={removal.isRunning}
          onPress={removal.run}
        />
      }
    >
      <Text color="secondary">
        Each kick keeps its scores, cues, skeleton and thumbnail. Saved recordings of that age go
        too. A removed video can’t be brought back.
      </Text>
      <View role="radiogroup" aria-label="Age of the videos" className="gap-2">
        {options.map(({ ageDays, byteCount }, index) => (
          <ChoiceCard
            key={ageDays}
            label={`Older than ${ageDays} days`}
            detail={formatByteCount(byteCount)}
            isSelected={index === selectedIndex}
            isDisabled={removal.isRunning}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </View>
    </Sheet>
  );
}
