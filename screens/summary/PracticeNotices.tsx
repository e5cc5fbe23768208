import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { describeEarlyEnd } from './summaryWording';
import { needsUserAction } from '../../components/kickQuestions/userAction';
import { Button, Notice } from '../../components/ui';
import { describeActivity } from '../../domain/kicks/activityWording';
import { findPractice, getPracticeId } from '../../domain/practice/entries';
import { useAppStore } from '../../hooks/useAppContext';
import { useUnfinishedKicks } from '../../hooks/useUnfinishedKick';
import { formatCount } from '../../utils/formatCount';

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
