import { useState, type ReactElement } from 'react';

import { ConfirmSheet, Icon, IconButton, Row } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

interface DamagedKickRowProps {
  kickId: string;
  subtitle: string;
}

export function DamagedKickRow({ kickId, subtitle }: DamagedKickRowProps): ReactElement {
  const deleteKick = useAppStore('kicks', (state) => state.deleteKick);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(() => {
    setIsConfirming(false);
    return deleteKick(kickId);
  }, 'This kick could not be deleted. Try again.');

  return (
    <>
      <Row
        title="This kick can’t be opened"
        subtitle={subtitle}
        leading={<Icon name="alert-circle-outline" size={24} color="danger" />}
        trailing={
          <IconButton
            icon="trash-outline"
            label="Delete damaged kick"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete this kick?"
        message="Its saved data is damaged. Deleting it also removes its video from this phone."
        confirmLabel="Delete kick"
        onConfirm={deletion.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
