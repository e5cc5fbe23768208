import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { KickRow } from '../../components/kickList/KickRow';
import { RowGroup, Text } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';

export function LastResult(): ReactElement | null {
  const navigation = useNavigation();
  const kick = useAppStore('kicks', (state) => state.recentDoneKicks.at(0));
  if (!kick) return null;

  return (
    <RowGroup title="Last result">
      <KickRow
        kick={kick}
        subtitle="Open the review"
        onSelect={(kickId) => navigation.navigate('Review', { kickId })}
      />
      <Text variant="caption" className="px-4 py-3">
        {kick.result.coaching.nextFocus}
      </Text>
    </RowGroup>
  );
}
