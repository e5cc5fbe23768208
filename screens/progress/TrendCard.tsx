import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trend } from './progressViewModel';
import { TrendChart } from './TrendChart';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Card, Text } from '../../components/ui';

function LabelledValue({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Text variant="caption" color="secondary">
      {label} <Text variant="captionStrong">{value}</Text>
    </Text>
  );
}

export function TrendCard({ trend }: { trend: Trend }): ReactElement {
  const latestPoint = trend.points[trend.points.length - 1];
  return (
    <Card className="gap-2">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text role="heading" variant="strong">
            {trend.label}
          </Text>
          <Text variant="caption" color="secondary">
            Last kick: {latestPoint.description}
          </Text>
        </View>
        <ScoreBadge score={trend.latestScore} verdict={trend.latestVerdict} />
      </View>
      <TrendChart trend={trend} />
      <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-divider pt-3">
        <LabelledValue label="Target" value={latestPoint.targetLabel} />
        <LabelledValue label="Consistency" value={trend.consistencyLabel ?? '—'} />
      </View>
    </Card>
  );
}
