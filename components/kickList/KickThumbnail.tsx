import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useAppContext';
import { getKickPath } from '../../repositories/kickFiles';
import type { Kick } from '../../schemas/kick';
import { Icon } from '../ui';

/** The icon shows through when there is no image, or its file is missing. */
export function KickThumbnail({ kick }: { kick: Kick }): ReactElement {
  const { fileStore } = useServices();
  return (
    <View
      aria-hidden
      className="h-16 w-14 items-center justify-center overflow-hidden rounded-xl bg-muted"
    >
      <Icon name="american-football-outline" color="secondary" />
      {kick.measurements && (
        <Image
          source={fileStore.getUri(getKickPath(kick.id, 'thumbnail'))}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
