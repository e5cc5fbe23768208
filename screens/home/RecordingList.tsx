import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { CollapsedRowGroup } from './CollapsedRowGroup';
import { buildRecordingRow } from './recordingViewModel';
import { DiscardRecordingSheet } from '../../components/DiscardRecordingSheet';
import { Button, Row } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useKickerRecordings } from '../../hooks/useKickerRecordings';
import { formatCount } from '../../utils/formatCount';
import { formatDateTime } from '../../utils/formatTime';

export function RecordingList(): ReactElement {
  const navigation = useNavigation();
  const days = useAppStore('kicks', (state) => state.days);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const rows = useKickerRecordings().map((recording) => buildRecordingRow(recording, days));
  const finishedRecordings = rows.filter((row) => row.isFinished).map((row) => row.recording);

  return (
    <>
      <CollapsedRowGroup title="Saved recordings">
        {rows.map(({ recording, subtitle }) => (
          <Row
            key={recording.id}
            icon="film-outline"
            title={`Video · ${formatDateTime(recording)}`}
            subtitle={subtitle}
            onPress={() => navigation.navigate('Trim', { recordingId: recording.id })}
          />
        ))}
      </CollapsedRowGroup>
      {finishedRecordings.length > 0 && (
        <Button
          variant="text"
          label={`Discard ${formatCount(finishedRecordings.length, 'video')} with no kicks left`}
          onPress={() => setIsDiscarding(true)}
        />
      )}
      <DiscardRecordingSheet
        recordings={finishedRecordings}
        isVisible={isDiscarding}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  );
}
