import type { ReactElement } from 'react';
import { View } from 'react-native';

import { VolumeFigures } from './VolumeFigures';
import { Card, Chip, ProgressBar, Text } from '../../components/ui';
import { describeDrillVolume, describeWeekNo } from '../../domain/plan/planWording';
import { useAppStore } from '../../hooks/useAppContext';
import { useCurrentWeek } from '../../hooks/useCurrentWeek';
import { usePracticeDays } from '../../hooks/usePracticeDays';
import { PLAN_WEEK_COUNT } from '../../schemas/plan';
import { formatLocalDate } from '../../utils/formatLocalDate';

export function CurrentWeekCard(): ReactElement {
  const currentWeek = useCurrentWeek();
  const today = useAppStore('device', (state) => state.today);
  const { countLabel, isPracticed, togglePracticed } = usePracticeDays();
  const { week, dates } = currentWeek;

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text variant="label" color="secondary">
          {describeWeekNo(currentWeek)}
        </Text>
        <Text role="heading" variant="title">
          {week.focusTitle}
        </Text>
      </View>
      <ProgressBar label="Plan progress" fraction={week.weekNo / PLAN_WEEK_COUNT} />
      <VolumeFigures volume={week.volume} />
      <Text variant="caption" color="secondary">
        {describeDrillVolume(week.volume)}
      </Text>
      <View className="border-t border-divider pt-3">
        <Text variant="strong">Tick off your practice days</Text>
        <Text variant="caption" color="secondary">
          {countLabel}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {dates.map((date) => (
          <Chip
            key={date}
            role="checkbox"
            label={date === today ? 'Today' : formatLocalDate(date, 'EEE')}
            accessibilityLabel={date === today ? 'Today' : formatLocalDate(date, 'EEEE')}
            isSelected={isPracticed(date)}
            onPress={() => togglePracticed(date)}
            isDisabled={date > today}
            className="min-w-16"
          />
        ))}
      </View>
    </Card>
  );
}
