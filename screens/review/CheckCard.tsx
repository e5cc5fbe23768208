import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BandGauge } from './BandGauge';
import { DrillLink } from './DrillLink';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Badge, Card, Text } from '../../components/ui';
import { CHECK_LABELS, describeValue } from '../../domain/scoring/checkWording';
import type { CheckResult } from '../../schemas/result';

export function CheckCard({ check }: { check: CheckResult }): ReactElement {
  return (
    <Card isPadded={false} className="gap-3 px-4 pb-2 pt-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="strong">
            {CHECK_LABELS[check.checkKey]}
          </Text>
          <Text variant="caption" color="secondary">
            {describeValue(check.checkKey, check.measured)}
          </Text>
        </View>
        <ScoreBadge score={check.score} />
      </View>
      {check.isRoughEstimate && (
        <View className="flex-row">
          <Badge label="Rough estimate: hard to see from behind" />
        </View>
      )}
      <BandGauge check={check} />
      <View>
        <Text>{check.cue}</Text>
        <DrillLink drillId={check.drillId} />
      </View>
    </Card>
  );
}
