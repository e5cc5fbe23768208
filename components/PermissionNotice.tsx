import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';

import { Button, Notice } from './ui';
import { useAsyncAction } from '../hooks/useAsyncAction';

const EXPLANATIONS = {
  camera: {
    title: 'Camera access is off',
    message:
      'Uprights needs the camera to record your kick. Allow it in Settings, or upload a video instead.',
  },
  library: {
    title: 'Photo library access is off',
    message:
      'Uprights needs your photo library to open a video of your kick. Allow it in Settings, or record one instead.',
  },
  notifications: {
    title: 'Notifications are off',
    message: 'Allow them for Uprights in Settings, then set the reminder again.',
  },
};

export type Permission = keyof typeof EXPLANATIONS;

export function PermissionNotice({ permission }: { permission: Permission }): ReactElement {
  const openSettings = useAsyncAction(Linking.openSettings, 'Settings couldn’t be opened.');
  return (
    <Notice tone="warning" isAnnounced {...EXPLANATIONS[permission]}>
      <Button variant="outlined" label="Open Settings" onPress={openSettings.run} />
    </Notice>
  );
}
