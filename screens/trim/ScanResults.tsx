import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeScan } from './trimViewModel';
import type { KickScan } from './useKickScan';
import type { TrimSelection } from './useTrimSelection';
import { Chip, Text } from '../../components/ui';
import { containsTime } from '../../domain/trimRange';

interface ScanResultsProps {
  scan: KickScan;
  selection: TrimSelection;
}

export function ScanResults({ scan, selection }: ScanResultsProps): ReactElement {
  return (
    <View className="gap-2">
      <Text aria-live="polite" variant="caption" color="secondary" className="text-center">
        {describeScan(scan)}
      </Text>
      {scan.kicks.length > 1 && (
        <View
          role="radiogroup"
          aria-label="Kicks found"
          className="flex-row flex-wrap justify-center gap-2"
        >
          {scan.kicks.map(({ contactMs, range }, index) => (
            <Chip
              key={contactMs}
              label={`Kick ${index + 1}`}
              isSelected={containsTime(selection.range, contactMs)}
              onPress={() => selection.selectRange(range)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
