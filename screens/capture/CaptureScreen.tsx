import { Camera } from 'expo-camera';
import { useState, type ReactElement } from 'react';

import { FilmingGuide } from './FilmingGuide';
import { pickVideo, requestLibraryAccess } from './videoLibrary';
import { KickerButton } from '../../components/kickers/KickerButton';
import { PermissionNotice, type Permission } from '../../components/PermissionNotice';
import { Button, Notice, Row, RowGroup, Screen, Text } from '../../components/ui';
import { SCOPE_DISCLAIMER } from '../../constants/disclaimers';
import { MAX_CLIP_DURATION_MS } from '../../domain/clips/clipLimits';
import { CLIP_REFUSAL_MESSAGES } from '../../domain/clips/clipRefusal';
import { ACTIVITY_WORDING } from '../../domain/kicks/activityWording';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDailyCount } from '../../hooks/useDailyCount';
import { useImportRecording } from '../../hooks/useImportRecording';
import type { ScreenProps } from '../../navigation/routes';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const refusalCode = route.params?.refusalCode;
  const [deniedPermission, setDeniedPermission] = useState<Permission | null>(null);
  const { analysesLeftCount, queueCapacity } = useDailyCount();
  const isAtLimit = queueCapacity === 0;
  const importRecording = useImportRecording();

  function showPermissionResult(permission: Permission, isGranted: boolean): void {
    navigation.setParams({ refusalCode: undefined });
    setDeniedPermission(isGranted ? null : permission);
  }

  const record = useAsyncAction(async () => {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    showPermissionResult('camera', granted);
    if (granted) navigation.navigate('Record');
  }, 'The camera couldn’t be opened.');

  const upload = useAsyncAction(async () => {
    const isGranted = await requestLibraryAccess();
    showPermissionResult('library', isGranted);
    const uri = isGranted ? await pickVideo() : null;
    if (uri === null) return;
    const outcome = await importRecording(uri);
    if ('recordingId' in outcome) navigation.navigate('Trim', outcome);
    else navigation.setParams(outcome);
  }, 'That video couldn’t be opened. Check your connection and free space, then try again.');

  return (
    <Screen
      // A new notice remounts the screen, which scrolls it to the top, where the notice is.
      key={refusalCode ?? deniedPermission}
      title="New kick"
      onBack={navigation.goBack}
      headerActions={<KickerButton />}
      footer={
        <>
          <Button
            label="Record"
            icon="videocam"
            isDisabled={isAtLimit || upload.isRunning}
            onPress={record.run}
          />
          <Button
            variant="outlined"
            label="Upload"
            icon="images-outline"
            isDisabled={isAtLimit}
            isBusy={upload.isRunning}
            onPress={upload.run}
          />
        </>
      }
    >
      {isAtLimit && (
        <Notice
          tone="warning"
          title={
            analysesLeftCount === 0
              ? ACTIVITY_WORDING.daily_limit_reached.title
              : 'Waiting kicks will use the rest of today’s analyses'
          }
          message="You can analyse more after midnight."
        />
      )}
      {refusalCode && (
        <Notice
          tone="danger"
          title={CLIP_REFUSAL_MESSAGES[refusalCode]}
          message="Nothing was sent, and no analysis was used."
        />
      )}
      {deniedPermission && <PermissionNotice permission={deniedPermission} />}
      <FilmingGuide isAfterRefusal={refusalCode !== undefined} />
      <RowGroup>
        <Row
          icon="clipboard-outline"
          title="Chart without video"
          subtitle="One tap a kick. Uses no analyses."
          onPress={() => navigation.replace('Chart')}
        />
      </RowGroup>
      <Text variant="caption" color="secondary">
        Videos can be up to {MAX_CLIP_DURATION_MS / 1000} seconds long. {SCOPE_DISCLAIMER}
      </Text>
    </Screen>
  );
}
