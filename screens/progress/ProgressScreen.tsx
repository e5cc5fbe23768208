import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FigureTiles } from './FigureTiles';
import { OutcomeSection } from './OutcomeSection';
import { buildProgressViewModel } from './progressViewModel';
import { TrendCard } from './TrendCard';
import { NewKickButton } from '../../components/NewKickButton';
import { EmptyState, Screen, Section, Text } from '../../components/ui';
import { summarizeOutcomes } from '../../domain/progress/outcomeSummary';
import { useAppStore } from '../../hooks/useAppContext';
import { useKicks } from '../../hooks/useKicks';

export function ProgressScreen(): ReactElement {
  const today = useAppStore('device', (state) => state.today);
  const kicks = useKicks();
  const { figures, trends } = buildProgressViewModel(kicks, today);

  return (
    <Screen title="Progress">
      <FigureTiles figures={figures} />
      {trends.length === 0 ? (
        <EmptyState icon="trending-up-outline" title="Analyse two kicks to see trends.">
          <NewKickButton />
        </EmptyState>
      ) : (
        <>
          <Section title={`Last ${trends[0].values.length} kicks`}>
            <Text variant="caption" color="secondary">
              Green is your target, with a paler margin for measurement error. Consistency is how
              much you vary from kick to kick: smaller is steadier.
            </Text>
            <View className="gap-3 pt-1">
              {trends.map((trend) => (
                <TrendCard key={trend.checkKey} trend={trend} />
              ))}
            </View>
          </Section>
          <OutcomeSection outcomes={summarizeOutcomes(kicks)} />
        </>
      )}
    </Screen>
  );
}
