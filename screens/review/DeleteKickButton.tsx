import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button, ConfirmSheet } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function DeleteKickButton({ kickId }: { kickId: string }): ReactElement {
  const navigation = useNavigation();
  const deleteKick = useAppStore('kicks', (state) => state.deleteKick);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    await deleteKick(kickId);
    navigation.goBack();
  }, 'The kick could not be deleted. Try again.');

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete this kick?"
        message="Its video, skeleton and scores will be removed from this phone. This can’t be undone."
        confirmLabel="Delete kick"
        isBusy={deletion.isRunning}
        onConfirm={deletion.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
