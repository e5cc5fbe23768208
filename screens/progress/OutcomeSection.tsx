import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldChart } from './FieldChart';
import { Card, Figure, Notice, Section, Text } from '../../components/ui';
import { RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import { listDistanceRanges } from '../../domain/progress/distanceRanges';
import { computeMakeRate, countOutcomes } from '../../domain/progress/makeRate';
import { MISS_RESULTS } from '../../domain/progress/missAnalysis';
import type { SeasonKick } from '../../domain/progress/seasonKicks';
import { formatCount } from '../../utils/formatCount';

const TITLE = 'Makes and misses';

export function OutcomeSection({ kicks }: { kicks: SeasonKick[] }): ReactElement {
  const { percent, makeCount, attemptCount } = computeMakeRate(kicks);

  if (attemptCount === 0) {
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
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="title" isTabular>
            {percent}% made
          </Text>
          <Text variant="caption" color="secondary">
            {makeCount} of {formatCount(attemptCount, 'attempt')}
          </Text>
        </View>
        <FieldChart ranges={listDistanceRanges(kicks)} />
        <View className="flex-row gap-2 border-t border-divider pt-3">
          {MISS_RESULTS.map((result) => (
            <Figure
              key={result}
              label={RESULT_LABELS[result]}
              value={countOutcomes(kicks, result)}
              isCentered
              className="flex-1"
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}
