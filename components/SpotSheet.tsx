import { useState, type ReactElement } from 'react';

import { DistanceInput } from './DistanceInput';
import { Button, ChipGroup, Sheet } from './ui';
import { HASH_LABELS } from '../domain/kicks/outcomeWording';
import { HASHES, type KickSpot } from '../schemas/kick';

interface SpotSheetProps {
  isVisible: boolean;
  title?: string;
  spot: KickSpot;
  /** Only Done saves. Every other way to close the sheet drops the change. */
  onSave: (spot: KickSpot) => void;
  onClose: () => void;
}

export function SpotSheet({
  isVisible,
  title = 'Where did you kick from?',
  spot,
  onSave,
  onClose,
}: SpotSheetProps): ReactElement {
  const [changes, setChanges] = useState<Partial<KickSpot>>({});
  const editedSpot = { ...spot, ...changes };

  function closeSheet(): void {
    setChanges({});
    onClose();
  }

  function saveSpot(): void {
    onSave(editedSpot);
    closeSheet();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={closeSheet}
      footer={<Button label="Done" icon="checkmark" onPress={saveSpot} />}
    >
      <DistanceInput
        label="Distance"
        distanceYd={editedSpot.distanceYd}
        onChange={(distanceYd) => setChanges({ ...changes, distanceYd })}
      />
      <ChipGroup
        label="Hash"
        options={HASHES.map((hash) => ({ value: hash, label: HASH_LABELS[hash] }))}
        selectedValue={editedSpot.hash}
        onSelect={(hash) => setChanges({ ...changes, hash })}
        chipClassName="grow"
      />
    </Sheet>
  );
}
