import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PracticeDayPicker } from './PracticeDayPicker';
import { VolumeFigures } from './VolumeFigures';
import { Card, ProgressBar, Text } from '../../components/ui';
import { describeDrillVolume, describeWeekNo } from '../../domain/plan/planWording';
import { useCurrentWeek } from '../../hooks/useCurrentWeek';
import { PLAN_WEEK_COUNT } from '../../schemas/plan';

export function CurrentWeekCard(): ReactElement {
  const currentWeek = useCurrentWeek();
  const { week } = currentWeek;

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
      <PracticeDayPicker />
    </Card>
  );
}
