import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { DayStrip } from './DayStrip';
import type { StripDay } from './homeViewModel';
import { Card, Icon, Row, Text } from '../../components/ui';
import { describePracticeCount } from '../../domain/plan/planWording';
import { useAppStore } from '../../hooks/useAppContext';
import { useCurrentWeek } from '../../hooks/useCurrentWeek';
import { usePracticeDays } from '../../hooks/usePracticeDays';

interface StreakCardProps {
  streak: number | null;
  days: StripDay[];
}

function describeStreak(streak: number | null): string {
  if (streak === null) return 'Your streak';
  return streak > 0 ? `${streak}-day streak` : 'No streak yet';
}

export function StreakCard({ streak, days }: StreakCardProps): ReactElement {
  const today = useAppStore('device', (state) => state.today);
  const { practicedDates, togglePracticed } = usePracticeDays();
  const countLabel = describePracticeCount(useCurrentWeek(), practicedDates);
  const isChecked = practicedDates.has(today);

  function toggleToday(): void {
    void Haptics.selectionAsync();
    togglePracticed(today);
  }

  return (
    <Card isPadded={false}>
      <View className="gap-3 px-2 py-4">
        <View className="flex-row flex-wrap items-center gap-x-2 px-2">
          <Icon name="flame" color={streak === 0 ? 'outline' : 'link'} />
          <Text role="heading" variant="heading" className="shrink grow">
            {describeStreak(streak)}
          </Text>
          <Text variant="caption" color="secondary">
            {streak === 0 ? 'One kick starts it' : 'Kicks by day'}
          </Text>
        </View>
        <DayStrip days={days} />
      </View>
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={toggleToday}
        className="border-t border-divider active:bg-muted"
      >
        <Row
          title="Practice done today"
          subtitle={countLabel}
          trailing={
            <Icon
              name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
              size={30}
              color={isChecked ? 'success' : 'outline'}
            />
          }
        />
      </Pressable>
    </Card>
  );
}
