import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrillLink } from './DrillLink';
import { OverallScore } from '../../components/OverallScore';
import { Card, Text } from '../../components/ui';
import type { KickResult } from '../../schemas/result';

const COACHING_SOURCES = {
  model: 'Coaching written for this kick by the AI coach.',
  catalogue: 'Standard cues for your measurements. The AI coach was not available for this kick.',
};

export function ScoreCard({ result }: { result: KickResult }): ReactElement {
  const { overallScore, coaching, checks } = result;
  return (
    <Card isPadded={false}>
      <View className="gap-3 p-4">
        <OverallScore score={overallScore} />
        <Text>{coaching.summary}</Text>
      </View>
      <View className="gap-1 bg-tint p-4">
        <Text role="heading" variant="label" color="link">
          Work on next
        </Text>
        <Text variant="strong">{coaching.nextFocus}</Text>
        <DrillLink drillId={checks[0].drillId} />
        <Text variant="footnote" color="secondary">
          {COACHING_SOURCES[coaching.source]}
        </Text>
      </View>
    </Card>
  );
}
