import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from './HeroCard';
import { LastResult } from './LastResult';
import { RecordingList } from './RecordingList';
import { StreakCard } from './StreakCard';
import { UnfinishedKickList } from './UnfinishedKickList';
import { useHomeViewModel } from './useHomeViewModel';
import { useStartPlan } from './useStartPlan';
import { WaitingNotice } from './WaitingNotice';
import { SettingsButton } from '../../components/SettingsButton';
import { Button, Notice, Screen, Text } from '../../components/ui';
import { Wordmark } from '../../components/Wordmark';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { dateLabel, hero, streak, backlogMessage, stripDays, volumeMessage, isNewRound } =
    useHomeViewModel();
  useStartPlan();

  return (
    <Screen>
      <View className="flex-row items-center gap-3 pt-1">
        <View className="flex-1 gap-1">
          <Wordmark />
          <Text variant="label" color="secondary">
            {dateLabel}
          </Text>
        </View>
        <SettingsButton />
      </View>
      <HeroCard hero={hero} />
      <WaitingNotice />
      {backlogMessage !== null && <UnfinishedKickList footnote={backlogMessage} />}
      {volumeMessage !== null && (
        <Notice
          tone="warning"
          icon="battery-half"
          title="Your leg has earned a rest"
          message={volumeMessage}
        />
      )}
      {isNewRound && (
        <Notice
          tone="success"
          icon="trophy"
          title="12 weeks complete"
          message="A new round starts this week. Has your range or main problem changed?"
        >
          <Button
            variant="outlined"
            label="Update your answers"
            onPress={() => navigation.navigate('EditAnswers')}
          />
        </Notice>
      )}
      <StreakCard streak={streak} days={stripDays} />
      <LastResult />
      <RecordingList />
    </Screen>
  );
}
