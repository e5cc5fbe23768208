import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { KickerButton } from '../../components/kickers/KickerButton';
import { KickList } from '../../components/kickList/KickList';
import { NewKickButton } from '../../components/NewKickButton';
import { EmptyState, IconButton, Screen } from '../../components/ui';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      title="History"
      isScrollable={false}
      headerActions={
        <>
          <KickerButton />
          <IconButton
            icon="clipboard-outline"
            label="Chart without video"
            onPress={() => navigation.navigate('Chart')}
          />
        </>
      }
    >
      <KickList
        onSelect={(kickId) => navigation.navigate('Review', { kickId })}
        emptyState={
          <EmptyState
            icon="videocam-outline"
            title="No kicks yet — film your first kick."
            message="Your analyses are kept on this phone."
          >
            <NewKickButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
