import type { ReactElement } from 'react';

import { DistanceInput } from './DistanceInput';
import { Button, ChipGroup, Sheet } from './ui';
import { HASH_LABELS } from '../domain/kicks/outcomeWording';
import { HASHES, type KickSpot } from '../schemas/kick';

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
      <ChipGroup
        label="Hash"
        options={HASHES.map((hash) => ({ value: hash, label: HASH_LABELS[hash] }))}
        selectedValue={spot.hash}
        onSelect={(hash) => onChange({ ...spot, hash })}
        chipClassName="grow"
      />
    </Sheet>
  );
}
