import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CollapsedRowGroup } from './CollapsedRowGroup';
import { Row } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { formatCount } from '../../utils/formatCount';
import { formatDateTime } from '../../utils/formatTime';

export function RecordingList(): ReactElement {
  const navigation = useNavigation();
  const recordings = useAppStore('kicks', (state) => state.recordings);

  return (
    <CollapsedRowGroup title="Saved recordings">
      {recordings.map(({ id, createdAt, durationMs }) => (
        <Row
          key={id}
          icon="film-outline"
          title={`Video · ${formatDateTime(createdAt)}`}
          subtitle={`${formatCount(Math.round(durationMs / 1000), 'second')} · Ready to trim`}
          onPress={() => navigation.navigate('Trim', { recordingId: id })}
        />
      ))}
    </CollapsedRowGroup>
  );
}
