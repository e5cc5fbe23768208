import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Notice } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentWeek } from '../../hooks/useCurrentWeek';
import { useKicker } from '../../hooks/useKicker';

/** Shows during week 1 of each later round, until it is dismissed. */
export function NewRoundNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { roundNo, week } = useCurrentWeek();
  const { acknowledgedRoundNo = 1 } = useKicker().plan;
  const acknowledgeRound = useAppStore('kickers', (state) => state.acknowledgeRound);
  const dismiss = useAsyncAction(
    () => acknowledgeRound(roundNo),
    'That couldn’t be saved. Try again.',
  );
  if (week.weekNo > 1 || roundNo <= acknowledgedRoundNo) return null;

  return (
    <Notice
      tone="success"
      icon="trophy"
      title="12 weeks complete"
      message="A new round starts this week. Has your range or main problem changed?"
    >
      <View className="flex-row flex-wrap gap-x-3">
        <Button
          variant="outlined"
          label="Update your answers"
          onPress={() => navigation.navigate('EditAnswers')}
          className="grow"
        />
        <Button variant="text" label="Dismiss" onPress={dismiss.run} className="grow" />
      </View>
    </Notice>
  );
}
