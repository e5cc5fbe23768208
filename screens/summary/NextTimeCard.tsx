import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { explainMissingAdvice, createAdvice } from './summaryWording';
import { DrillRow } from '../../components/drills/DrillRow';
import { DrillSheet } from '../../components/drills/DrillSheet';
import { Card, Text } from '../../components/ui';
import { getDrill } from '../../domain/drills/library';
import type { PracticeSummary } from '../../domain/practice/summary';
import { useKicker } from '../../hooks/useKicker';

export function NextTimeCard({ summary }: { summary: PracticeSummary }): ReactElement {
  const advice = createAdvice(summary, useKicker().answers.style);
  const [openDrillId, setOpenDrillId] = useState<string | null>(null);

  return (
    <Card isPadded={false}>
      <View className="gap-1 p-4">
        <Text variant="label" color="link">
          For next time
        </Text>
        <Text role="heading" variant="heading">
          {advice?.title ?? 'Nothing clear to change'}
        </Text>
        <Text variant="caption">
          {advice ? `${advice.evidence} ${advice.explanation}` : explainMissingAdvice(summary)}
        </Text>
      </View>
      {advice && (
        <View className="border-t border-divider">
          <DrillRow
            drill={getDrill(advice.drillId)}
            subtitle="The drill for it"
            onOpen={setOpenDrillId}
          />
        </View>
      )}
      <DrillSheet drillId={openDrillId} onClose={() => setOpenDrillId(null)} />
    </Card>
  );
}
