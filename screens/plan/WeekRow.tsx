import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Row, Text } from '../../components/ui';
import { getDrill } from '../../domain/drills/library';
import type { PlanWeek } from '../../schemas/plan';
import { formatCount } from '../../utils/formatCount';

interface WeekRowProps {
  week: PlanWeek;
  isCurrent: boolean;
  /** Null unless the week is over. */
  practicedDayCount: number | null;
  onOpenDrill: (drillId: string) => void;
}

function TickCount({ count, plannedCount }: { count: number; plannedCount: number }): ReactElement {
  const isComplete = count >= plannedCount;
  const incompleteIcon = count > 0 ? 'checkmark' : 'remove';
  const color = isComplete ? 'success' : 'secondary';
  return (
    <View
      aria-label={`${count} of ${formatCount(plannedCount, 'day')} done`}
      className="items-center"
    >
      <Icon name={isComplete ? 'checkmark-circle' : incompleteIcon} color={color} />
      <Text variant="footnote" color={color} isTabular>
        {count}/{plannedCount}
      </Text>
    </View>
  );
}

export function WeekRow({
  week,
  isCurrent,
  practicedDayCount,
  onOpenDrill,
}: WeekRowProps): ReactElement {
  const { kickingDayCount, kicksPerDay, maxDistanceYd } = week.volume;
  const volumeLabel = `${formatCount(kickingDayCount, 'day')} × ${kicksPerDay} kicks · ${maxDistanceYd}\u00a0yd`;
  return (
    <Row
      title={week.focusTitle}
      subtitle={`${getDrill(week.drillId).name}\n${volumeLabel}`}
      onPress={() => onOpenDrill(week.drillId)}
      trailing={
        practicedDayCount === null ? undefined : (
          <TickCount count={practicedDayCount} plannedCount={week.volume.practiceDayCount} />
        )
      }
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
