import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { KickRow } from '../../components/kickList/KickRow';
import { RowGroup, Text } from '../../components/ui';
import { listRecentKicks } from '../../domain/kicks/kickLists';
import { useAppStore } from '../../hooks/useAppContext';
import { useKickFile } from '../../hooks/useKickFile';
import { useKicks } from '../../hooks/useKicks';
import { readResultFile } from '../../repositories/kickFiles';

export function LastResult(): ReactElement | null {
  const navigation = useNavigation();
  const today = useAppStore('device', (state) => state.today);
  const kick = listRecentKicks(useKicks(), today).at(0);
  const result = useKickFile(readResultFile, kick?.id ?? null);
  if (!kick) return null;

  return (
    <RowGroup title="Last result">
      <KickRow
        kick={kick}
        subtitle="Open the review"
        onSelect={(kickId) => navigation.navigate('Review', { kickId })}
      />
      {result && (
        <Text variant="caption" className="px-4 py-3">
          {result.coaching.nextFocus}
        </Text>
      )}
    </RowGroup>
  );
}
