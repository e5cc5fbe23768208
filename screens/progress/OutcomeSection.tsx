import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldChart } from './FieldChart';
import { MakeRateBar } from './MakeRateBar';
import { buildOutcomesViewModel } from './outcomesViewModel';
import { Card, Figure, Notice, Section, Text } from '../../components/ui';
import type { OutcomeSummary } from '../../domain/progress/outcomeSummary';
import { formatCount } from '../../utils/formatCount';

const TITLE = 'Makes and misses';

export function OutcomeSection({ outcomes }: { outcomes: OutcomeSummary }): ReactElement {
  const { total, distanceRows, missCounts, comparison } = buildOutcomesViewModel(outcomes);

  if (total.attemptCount === 0) {
    return (
      <Section title={TITLE}>
        <Notice
          icon="locate-outline"
          title="Mark where your kicks go"
          message="Tap Good, Wide left, Wide right or Short in a kick’s review to build your field chart."
        />
      </Section>
    );
  }

  return (
    <Section title={TITLE}>
      <View className="gap-3">
        <Card className="gap-3">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="title" isTabular>
              {total.percent}% made
            </Text>
            <Text variant="caption" color="secondary">
              {total.makeCount} of {formatCount(total.attemptCount, 'attempt')}
            </Text>
          </View>
          <FieldChart rows={distanceRows} />
          <View className="flex-row gap-2 border-t border-divider pt-3">
            {missCounts.map(({ label, count }) => (
              <Figure key={label} label={label} value={count} isCentered className="flex-1" />
            ))}
          </View>
        </Card>
        <Notice
          icon="bulb-outline"
          tone={comparison.isConclusive ? 'accent' : 'info'}
          title={comparison.title}
          message={comparison.message}
        />
        <Card className="gap-3">
          <Text role="heading" variant="strong">
            Make rate by distance
          </Text>
          {distanceRows
            .filter((row) => row.attemptCount > 0)
            .map((row) => (
              <MakeRateBar key={row.label} rate={row} />
            ))}
        </Card>
      </View>
    </Section>
  );
}
