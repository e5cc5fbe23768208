import { daysInWeek } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PeriodStepper } from '../../components/PeriodStepper';
import { Chip } from '../../components/ui';
import { countPracticedDays, listEarlierWeekDates } from '../../domain/plan/currentWeek';
import { describePracticeCount } from '../../domain/plan/planWording';
import { useAppStore } from '../../hooks/useAppContext';
import { useCurrentWeek } from '../../hooks/useCurrentWeek';
import { usePracticeDays } from '../../hooks/usePracticeDays';
import { formatCount } from '../../utils/formatCount';
import { formatLocalDate } from '../../utils/formatLocalDate';
import { countDaysBetween } from '../../utils/localDate';

/** The ticks of this week, or of an earlier one. */
export function PracticeDayPicker(): ReactElement {
  const currentWeek = useCurrentWeek();
  const today = useAppStore('device', (state) => state.today);
  const { practicedDates, togglePracticed } = usePracticeDays();
  const [weekOffset, setWeekOffset] = useState(0);

  const dates = listEarlierWeekDates(currentWeek, weekOffset);
  const [firstPracticedDate = today] = [...practicedDates].sort();
  const firstPracticedOffset = Math.ceil(
    countDaysBetween(firstPracticedDate, currentWeek.dates[0]) / daysInWeek,
  );
  const subtitle =
    weekOffset === 0
      ? describePracticeCount(currentWeek, practicedDates)
      : `${formatCount(countPracticedDays(dates, practicedDates), 'day')} in the week of ${formatLocalDate(dates[0], 'MMM\u00a0d')}`;

  return (
    <View className="gap-3 border-t border-divider pt-3">
      <PeriodStepper
        title="Practice days"
        subtitle={subtitle}
        unitLabel="week"
        offset={weekOffset}
        // Reaches the week before week 1, which holds yesterday on the plan's first day.
        maxOffset={Math.max(currentWeek.week.weekNo, firstPracticedOffset)}
        onChange={setWeekOffset}
      />
      <View className="flex-row flex-wrap gap-2">
        {dates.map((date) => (
          <Chip
            key={date}
            role="checkbox"
            label={date === today ? 'Today' : formatLocalDate(date, 'EEE')}
            accessibilityLabel={date === today ? 'Today' : formatLocalDate(date, 'EEEE')}
            isSelected={practicedDates.has(date)}
            onPress={() => togglePracticed(date)}
            isDisabled={date > today}
            className="min-w-[22%]"
          />
        ))}
      </View>
    </View>
  );
}
