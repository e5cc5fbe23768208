import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from './HeroCard';
import { LastResult } from './LastResult';
import { NewRoundNotice } from './NewRoundNotice';
import { RecordingList } from './RecordingList';
import { StreakCard } from './StreakCard';
import { UnfinishedKickList } from './UnfinishedKickList';
import { useHomeViewModel } from './useHomeViewModel';
import { useStartPlan } from './useStartPlan';
import { WaitingNotice } from './WaitingNotice';
import { KickerButton } from '../../components/kickers/KickerButton';
import { SettingsButton } from '../../components/SettingsButton';
import { Notice, Screen, Text } from '../../components/ui';
import { Wordmark } from '../../components/Wordmark';
import { useKickers } from '../../hooks/useKicker';

export function HomeScreen(): ReactElement {
  const { dateLabel, hero, streak, backlogMessage, stripDays, volumeMessage } = useHomeViewModel();
  const hasSeveralKickers = useKickers().length > 1;
  useStartPlan();

  return (
    <Screen>
      <View className="flex-row items-center gap-3 pt-1">
        {hasSeveralKickers ? (
          <KickerButton className="flex-1" />
        ) : (
          <View className="flex-1 gap-1">
            <Wordmark />
            <Text variant="label" color="secondary">
              {dateLabel}
            </Text>
          </View>
        )}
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
      <NewRoundNotice />
      <StreakCard streak={streak} days={stripDays} />
      <LastResult />
      <RecordingList />
    </Screen>
  );
}
