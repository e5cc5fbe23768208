import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet, IconButton } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function DiscardRecordingButton({ recordingId }: { recordingId: string }): ReactElement {
  const navigation = useNavigation();
  const discardRecording = useAppStore('kicks', (state) => state.discardRecording);
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useAsyncAction(async () => {
    await discardRecording(recordingId);
    setIsConfirming(false);
    navigation.goBack();
  }, 'The video could not be discarded. Try again.');

  return (
    <>
      <IconButton icon="trash-outline" label="Discard" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Discard this video?"
        message="It will be removed from Uprights. Kicks that you have already analysed stay, and so does anything in your photo library."
        confirmLabel="Discard video"
        isBusy={discard.isRunning}
        onConfirm={discard.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
