import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useAppContext';
import { Icon } from '../ui';

/** The icon shows through when there is no image, or its file is missing. */
export function KickThumbnail({ path }: { path: string | null }): ReactElement {
  const { fileStore } = useServices();
  return (
    <View
      aria-hidden
      className="h-16 w-14 items-center justify-center overflow-hidden rounded-xl bg-muted"
    >
      <Icon name="american-football-outline" color="secondary" />
      {path !== null && (
        <Image
          source={fileStore.getUri(path)}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
