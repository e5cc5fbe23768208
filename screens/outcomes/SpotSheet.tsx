import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DistanceInput } from '../../components/DistanceInput';
import { Button, Chip, Sheet } from '../../components/ui';
import { HASH_LABELS } from '../../domain/outcomeWording';
import { HASHES, type KickSpot } from '../../schemas/kick';

interface SpotSheetProps {
  isVisible: boolean;
  spot: KickSpot;
  onChange: (spot: KickSpot) => void;
  /** Every way to close the sheet keeps the change. */
  onClose: () => void;
}

export function SpotSheet({ isVisible, spot, onChange, onClose }: SpotSheetProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title="Where did you kick from?"
      onClose={onClose}
      footer={<Button label="Done" icon="checkmark" onPress={onClose} />}
    >
      <DistanceInput
        label="Distance"
        distanceYd={spot.distanceYd}
        onChange={(distanceYd) => onChange({ ...spot, distanceYd })}
      />
      <View role="radiogroup" aria-label="Hash" className="flex-row flex-wrap gap-2">
        {HASHES.map((hash) => (
          <Chip
            key={hash}
            label={HASH_LABELS[hash]}
            isSelected={hash === spot.hash}
            onPress={() => onChange({ ...spot, hash })}
            className="grow"
          />
        ))}
      </View>
    </Sheet>
  );
}
