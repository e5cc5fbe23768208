import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet, IconButton } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';

export function DiscardRecordingButton({ recordingId }: { recordingId: string }): ReactElement {
  const navigation = useNavigation();
  const discardRecording = useAppStore('kicks', (state) => state.discardRecording);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeAndDiscard(): Promise<void> {
    // Closing first stops the preview and the scan, which are reading the file.
    navigation.goBack();
    return discardRecording(recordingId);
  }

  return (
    <>
      <IconButton icon="trash-outline" label="Discard" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Discard this video?"
        message="It will be removed from Uprights. Kicks that you have already analysed stay, and so does anything in your photo library."
        confirmLabel="Discard video"
        onConfirm={closeAndDiscard}
        successMessage="Video discarded"
        failureMessage="The video couldn’t be discarded. Try again."
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
