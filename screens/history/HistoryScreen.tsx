import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { KickerButton } from '../../components/kickers/KickerButton';
import { KickList } from '../../components/kickList/KickList';
import { NewKickButton } from '../../components/NewKickButton';
import { Button, EmptyState, Screen } from '../../components/ui';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      title="History"
      isScrollable={false}
      headerActions={
        <Button
          variant="text"
          icon="add"
          label="Chart"
          accessibilityLabel="Chart without video"
          onPress={() => navigation.navigate('Chart')}
        />
      }
    >
      <KickerButton className="mx-5" />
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
