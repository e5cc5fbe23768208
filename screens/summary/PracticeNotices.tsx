import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { describeEarlyEnd } from './summaryWording';
import { needsUserAction } from '../../components/kickQuestions/userAction';
import { Button, Notice, Row, RowGroup } from '../../components/ui';
import { CLIP_REFUSAL_MESSAGES } from '../../domain/clips/clipRefusal';
import { describeActivity } from '../../domain/kicks/activityWording';
import { isOwnedBy } from '../../domain/kicks/kickLists';
import { listRecordingKicks } from '../../domain/kicks/recordingKicks';
import { findPractice, getPracticeId } from '../../domain/practice/entries';
import { useAppStore } from '../../hooks/useAppContext';
import { useKicker, useKickers } from '../../hooks/useKicker';
import { useUnfinishedKicks } from '../../hooks/useUnfinishedKick';
import { formatCount } from '../../utils/formatCount';
import { formatClockTime } from '../../utils/formatTime';

interface PracticeProps {
  practiceId: string;
}

export function EarlyEndNotice({ practiceId }: PracticeProps): ReactElement | null {
  const practice = useAppStore('kicks', (state) => findPractice(state.days, practiceId));
  const reason = practice && describeEarlyEnd(practice);
  if (!reason) return null;
  return (
    <Notice
      tone="warning"
      title="This practice was cut short"
      message={`${reason} The kicks before that are saved.`}
    />
  );
}

export function UnscoredNotice({ practiceId }: PracticeProps): ReactElement | null {
  const navigation = useNavigation();
  const unfinishedKicks = useUnfinishedKicks().filter(
    ({ kick }) => getPracticeId(kick) === practiceId,
  );
  const blocked = unfinishedKicks.find(needsUserAction);
  if (unfinishedKicks.length === 0) return null;
  return (
    <Notice
      icon="time-outline"
      title={`${formatCount(unfinishedKicks.length, 'kick')} not scored yet`}
      message={describeActivity(blocked ?? unfinishedKicks[0])}
    >
      {blocked && (
        <Button
          variant="outlined"
          label="Open that kick"
          onPress={() => navigation.navigate('Review', { kickId: blocked.kick.id })}
        />
      )}
    </Notice>
  );
}

/** The practice's saved recordings that gave no kick. */
export function DoubtfulRecordings({ practiceId }: PracticeProps): ReactElement | null {
  const navigation = useNavigation();
  const kicker = useKicker();
  const kickers = useKickers();
  const days = useAppStore('kicks', (state) => state.days);
  const progressByRecordingId = useAppStore('tracking', (state) => state.progressByRecordingId);
  const recordings = useAppStore('recordings', (state) => state.recordings).filter(
    (recording) =>
      recording.practiceId === practiceId &&
      isOwnedBy(recording, kicker, kickers) &&
      listRecordingKicks(days, recording).length === 0,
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
