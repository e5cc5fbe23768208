import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeScan } from './trimViewModel';
import type { KickScan } from './useKickScan';
import type { TrimSelection } from './useTrimSelection';
import { ChipGroup, Text } from '../../components/ui';
import { containsTime } from '../../domain/clips/trimRange';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface ScanResultsProps {
  scan: KickScan;
  selection: TrimSelection;
}

export function ScanResults({ scan, selection }: ScanResultsProps): ReactElement {
  const description = describeScan(scan);
  useAnnouncement(description);

  return (
    <View className="gap-2">
      <Text variant="caption" color="secondary" className="text-center">
        {description}
      </Text>
      {scan.kicks.length > 1 && (
        <ChipGroup
          label="Kicks found"
          options={scan.kicks.map((kick, index) => ({
            value: kick,
            label: `Kick ${index + 1}${scan.newKicks.includes(kick) ? '' : ' · analysed'}`,
          }))}
          selectedValue={scan.kicks.find(({ contactMs }) =>
            containsTime(selection.range, contactMs),
          )}
          onSelect={({ range }) => selection.selectRange(range)}
          className="justify-center gap-2"
        />
      )}
    </View>
  );
}
