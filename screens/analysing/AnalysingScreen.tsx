import * as Haptics from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Screen, Spinner, Text } from '../../components/ui';
import { describeActivity } from '../../domain/kicks/activityWording';
import { useAppStore } from '../../hooks/useAppContext';
import { useUnfinishedKick } from '../../hooks/useUnfinishedKick';
import type { ScreenProps } from '../../navigation/routes';
import { selectUploadFraction } from '../../state/upload/uploadQueue';

/** Opens the review when the score arrives, and also when the kick has to wait or has failed. */
export function AnalysingScreen({ navigation, route }: ScreenProps<'Analysing'>): ReactElement {
  const { kickId } = route.params;
  const unfinishedKick = useUnfinishedKick(kickId);
  const uploadFraction = useAppStore('uploads', (state) => selectUploadFraction(state, kickId));
  const isDone = unfinishedKick === undefined;
  const isInProgress =
    unfinishedKick?.activity === 'uploading' || unfinishedKick?.activity === 'scoring';

  useEffect(() => {
    if (isDone) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    if (!isInProgress) navigation.replace('Review', { kickId });
  }, [isDone, isInProgress, kickId, navigation]);

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button
          variant="outlined"
          label="Watch it while you wait"
          onPress={() => navigation.replace('Review', { kickId })}
        />
      }
    >
      <View className="grow items-center justify-center gap-3">
        <Spinner label="Analysing" />
        <Text role="heading" variant="title">
          Analysing
        </Text>
        <Text color="secondary" isTabular className="text-center">
          {unfinishedKick && describeActivity(unfinishedKick)}
          {uploadFraction !== undefined && `: ${Math.round(uploadFraction * 100)}%`}
        </Text>
      </View>
    </Screen>
  );
}
