import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceCard } from '../../components/ChoiceCard';
import { estimateBackupByteCount } from '../../domain/backup/backupContents';
import { listKicks, listUnfinishedKicks } from '../../domain/kicks/kickLists';
import { useAppStore } from '../../hooks/useAppContext';
import { formatByteCount } from '../../utils/formatByteCount';

export function VideoChoice({
  includesVideos,
  onChange,
}: {
  includesVideos: boolean;
  onChange: (includesVideos: boolean) => void;
}): ReactElement {
  const { days, isHistoryLoaded } = useAppStore('kicks', (state) => state);
  const recordings = useAppStore('recordings', (state) => state.recordings);
  const exception =
    listUnfinishedKicks(days).length > 0 ? '. Kicks that wait for a score keep their video.' : '';
  const options = [
    { value: true, label: 'With videos', description: 'Everything, for a new phone' },
    {
      value: false,
      label: 'Without videos',
      description: `Scores, skeletons and thumbnails${exception}`,
    },
  ];

  return (
    <View role="radiogroup" aria-label="What to back up" className="gap-2">
      {options.map(({ value, ...wording }) => (
        <ChoiceCard
          key={wording.label}
          {...wording}
          detail={
            isHistoryLoaded && days.length > 0
              ? formatByteCount(estimateBackupByteCount(listKicks(days), recordings, value))
              : undefined
          }
          isSelected={value === includesVideos}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
