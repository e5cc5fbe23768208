import { useState, type ReactElement } from 'react';

import { CardActionRow } from './CardActionRow';
import { UprightsSheet, type UprightsSheetProps } from './UprightsSheet';
import { useAppStore, useServices, useStores } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Uprights } from '../../schemas/flight';
import type { Kick } from '../../schemas/kick';
import { saveTappedUprights } from '../../state/tracking/flightEdits';

interface UprightsRowProps extends Pick<UprightsSheetProps, 'analysis' | 'track' | 'videoUri'> {
  kick: Kick;
}

/** For a kick whose ball was followed and whose uprights were not found. */
export function UprightsRow({ kick, ...clip }: UprightsRowProps): ReactElement {
  const services = useServices();
  const { kicks } = useStores();
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const [isOpen, setIsOpen] = useState(false);
  const save = useAsyncAction(async (uprights: Uprights) => {
    const { measurements } = await saveTappedUprights({ services, kicks }, kick.id, uprights);
    setIsOpen(false);
    if (measurements?.flight?.result) showToast('Marked for every kick filmed from here.');
    else showToast('Marked, but the video can’t call this kick.', 'info');
  }, 'The uprights couldn’t be saved. Free up some space and try again.');

  return (
    <>
      <CardActionRow
        text={
          kick.tappedUprights
            ? 'Uprights marked by you'
            : 'The uprights weren’t found. Mark them once to get results filled in.'
        }
        label={kick.tappedUprights ? 'Change' : 'Mark'}
        accessibilityLabel="Mark the uprights"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <UprightsSheet {...clip} save={save} onClose={() => setIsOpen(false)} />}
    </>
  );
}
