import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '../../components/ui';

export function MissingRecording({ isAnalyzed = false }: { isAnalyzed?: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Trim" onBack={navigation.goBack}>
      {isAnalyzed ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title="This video is already analysed"
          message="Its kicks are in History. Go back to record or upload another."
        />
      ) : (
        <EmptyState
          icon="videocam-off-outline"
          title="This video is no longer here"
          message="Its analysed kicks are in History. Go back to record or upload another."
        />
      )}
    </Screen>
  );
}
