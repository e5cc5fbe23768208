import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrillDiagram } from './DrillDiagram';
import type { Drill } from '../../domain/drills/Drill';
import { describeReps, listRestrictions } from '../../domain/drills/drillWording';
import { PHASE_LABELS } from '../../domain/scoring/checkWording';
import { Badge, Notice, Section, Text } from '../ui';

export function DrillDetails({ drill }: { drill: Drill }): ReactElement {
  const restrictions = listRestrictions(drill);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Badge tone="accent" label={PHASE_LABELS[drill.phase]} />
        <Badge label={describeReps(drill)} />
        <Badge label={restrictions.join(' · ') || 'Any kicker'} />
      </View>
      <Text>{drill.purpose}</Text>
      <DrillDiagram diagram={drill.diagram} />
      <Section title="Equipment">
        <Text>{drill.equipment.join(' · ')}</Text>
      </Section>
      <Section title="Steps">
        {drill.steps.map((step, index) => (
          <View key={step} accessible className="flex-row gap-3 pb-1">
            <Text variant="strong" color="link" isTabular>
              {index + 1}
            </Text>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </Section>
      <Notice tone="warning" title="The usual mistake" message={drill.commonMistake} />
    </>
  );
}
