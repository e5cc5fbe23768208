import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OutcomeSection } from './OutcomeSection';
import { buildProgressViewModel } from './progressViewModel';
import { SeasonCard } from './SeasonCard';
import { TotalsCard } from './TotalsCard';
import { TrendCard } from './TrendCard';
import { KickerButton } from '../../components/kickers/KickerButton';
import { NewKickButton } from '../../components/NewKickButton';
import { EmptyState, Screen, Section, Spinner, Text } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useKicker } from '../../hooks/useKicker';
import { useKicks } from '../../hooks/useKicks';
import { useSeasonKicks } from '../../hooks/useSeasonKicks';

function ProgressContent(): ReactElement {
  const today = useAppStore('device', (state) => state.today);
  const { heightIn } = useKicker().answers;
  const { figures, trends } = buildProgressViewModel(useKicks(), today, heightIn);
  const seasonKicks = useSeasonKicks();

  return (
    <>
      {seasonKicks.length > 0 && <SeasonCard kicks={seasonKicks} />}
      <TotalsCard figures={figures} />
      {trends.length === 0 ? (
        <EmptyState icon="trending-up-outline" title="Analyse two kicks to see trends.">
          <NewKickButton />
        </EmptyState>
      ) : (
        <Section title={`Last ${trends[0].points.length} kicks`}>
          <Text variant="caption" color="secondary">
            Green is each kick’s target. Consistency is how much you vary: smaller is steadier.
          </Text>
          <View className="gap-3 pt-1">
            {trends.map((trend) => (
              <TrendCard key={trend.label} trend={trend} />
            ))}
          </View>
        </Section>
      )}
      {seasonKicks.length > 0 && <OutcomeSection kicks={seasonKicks} />}
    </>
  );
}

export function ProgressScreen(): ReactElement {
  const isHistoryLoaded = useAppStore('kicks', (state) => state.isHistoryLoaded);
  return (
    <Screen title="Progress" headerActions={<KickerButton />}>
      {isHistoryLoaded ? <ProgressContent /> : <Spinner label="Loading your kicks" />}
    </Screen>
  );
}
