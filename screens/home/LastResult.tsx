import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScoreBadge } from '../../components/ScoreBadge';
import { Row, RowGroup } from '../../components/ui';
import { formatDateTime } from '../../domain/formatTime';
import { useAppStore } from '../../hooks/useAppContext';

export function LastResult(): ReactElement | null {
  const navigation = useNavigation();
  const kick = useAppStore('kicks', (state) => state.recentDoneKicks.at(0));
  if (!kick) return null;

  return (
    <RowGroup title="Last result">
      <Row
        title={formatDateTime(kick.createdAt)}
        subtitle={kick.result.coaching.nextFocus}
        leading={<ScoreBadge score={kick.result.overallScore} />}
        onPress={() => navigation.navigate('Review', { kickId: kick.id })}
      />
    </RowGroup>
  );
}
