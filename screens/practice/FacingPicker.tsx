import type { ReactElement } from 'react';

import { ChipGroup } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { CameraFacing } from '../../schemas/preferences';

const FACING_OPTIONS: { value: CameraFacing; label: string }[] = [
  { value: 'back', label: 'Back camera' },
  { value: 'front', label: 'Screen faces me' },
];

export function FacingPicker(): ReactElement {
  const { cameraFacing, setCameraFacing } = useAppStore('preferences', (state) => state);
  const save = useAsyncAction(setCameraFacing, 'The camera couldn’t be changed. Try again.');
  return (
    <ChipGroup
      label="Camera"
      options={FACING_OPTIONS}
      selectedValue={cameraFacing}
      onSelect={save.run}
      chipClassName="grow"
    />
  );
}
