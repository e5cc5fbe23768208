import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DiscardRecordingSheet } from '../../components/DiscardRecordingSheet';
import { IconButton } from '../../components/ui';
import type { Recording } from '../../schemas/recording';

export function DiscardRecordingButton({ recording }: { recording: Recording }): ReactElement {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton icon="trash-outline" label="Discard" onPress={() => setIsConfirming(true)} />
      <DiscardRecordingSheet
        recordings={[recording]}
        isVisible={isConfirming}
        onConfirm={navigation.goBack}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
