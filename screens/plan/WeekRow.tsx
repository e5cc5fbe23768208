import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, Text } from '../../components/ui';
import { getDrill } from '../../domain/drills/library';
import type { PlanWeek } from '../../schemas/plan';
import { formatCount } from '../../utils/formatCount';

interface WeekRowProps {
  week: PlanWeek;
  isCurrent: boolean;
  onOpenDrill: (drillId: string) => void;
}

export function WeekRow({ week, isCurrent, onOpenDrill }: WeekRowProps): ReactElement {
  const { kickingDayCount, kicksPerDay, maxDistanceYd } = week.volume;
  const volumeLabel = `${formatCount(kickingDayCount, 'day')} × ${kicksPerDay} kicks · ${maxDistanceYd}\u00a0yd`;
  return (
    <Row
      title={week.focusTitle}
      subtitle={`${getDrill(week.drillId).name}\n${volumeLabel}`}
      onPress={() => onOpenDrill(week.drillId)}
      leading={
        <View
          aria-label={`Week ${week.weekNo}${isCurrent ? ', this week' : ''}`}
          className={`min-h-9 min-w-9 items-center justify-center rounded-full px-1 ${isCurrent ? 'bg-accent' : 'bg-muted'}`}
        >
          <Text variant="strong" color={isCurrent ? 'on-accent' : 'primary'}>
            {week.weekNo}
          </Text>
        </View>
      }
    />
  );
}
