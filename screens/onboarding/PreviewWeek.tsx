import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/ui';
import { getDrill } from '../../domain/drills/library';
import { PHASE_LABELS } from '../../domain/scoring/checkWording';
import type { PlanWeek } from '../../schemas/plan';

export function PreviewWeek({ week }: { week: PlanWeek }): ReactElement {
  return (
    <View accessible role="group" className="gap-0.5 px-4 py-3">
      <Text variant="label" color="link">
        Week {week.weekNo} · {PHASE_LABELS[week.focusPhase]}
      </Text>
      <Text variant="heading">{week.focusTitle}</Text>
      <Text variant="caption" color="secondary">
        Drill: {getDrill(week.drillId).name}
      </Text>
    </View>
  );
}
