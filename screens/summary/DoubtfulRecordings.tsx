import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '../../components/ui';
import { CLIP_REFUSAL_MESSAGES } from '../../domain/clips/clipRefusal';
import { listRecordingKicks } from '../../domain/kicks/recordingKicks';
import { useAppStore } from '../../hooks/useAppContext';
import { useKickerRecordings } from '../../hooks/useKickerRecordings';
import { formatClockTime } from '../../utils/formatTime';

/** The practice's saved recordings that gave no kick. */
export function DoubtfulRecordings({ practiceId }: { practiceId: string }): ReactElement | null {
  const navigation = useNavigation();
  const days = useAppStore('kicks', (state) => state.days);
  const progressByRecordingId = useAppStore('tracking', (state) => state.progressByRecordingId);
  const recordings = useKickerRecordings().filter(
    (recording) =>
      recording.practiceId === practiceId && listRecordingKicks(days, recording).length === 0,
  );
  if (recordings.length === 0) return null;

  return (
    <RowGroup title="These may be kicks" footnote="Trim one to add it to this practice.">
      {recordings.reverse().map((recording) => {
        const { id, refusalCode } = recording;
        const status = refusalCode ? CLIP_REFUSAL_MESSAGES[refusalCode] : 'Ready to trim';
        return (
          <Row
            key={id}
            icon="cut-outline"
            title={`Video · ${formatClockTime(recording)}`}
            subtitle={progressByRecordingId[id] ? 'Waiting to be measured' : status}
            onPress={() => navigation.navigate('Trim', { recordingId: id })}
          />
        );
      })}
    </RowGroup>
  );
}
