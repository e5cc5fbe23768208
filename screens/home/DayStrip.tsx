import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StripDay } from './homeViewModel';
import { Text } from '../../components/ui';
import { formatCount } from '../../utils/formatCount';
import { formatLocalDate } from '../../utils/formatLocalDate';

/** Seven columns must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.3;

/** `days` ends with today. */
export function DayStrip({ days }: { days: StripDay[] }): ReactElement {
  return (
    <View className="flex-row">
      {days.map(({ date, doneCount }, index) => {
        const isToday = index === days.length - 1;
        const dayName = isToday ? 'Today' : formatLocalDate(date, 'EEEE');
        return (
          <View
            key={date}
            accessible
            role="group"
            aria-label={`${dayName}: ${formatCount(doneCount, 'kick')}`}
            className="flex-1 items-center gap-1"
          >
            <View
              className={`h-8 w-8 items-center justify-center rounded-full ${doneCount > 0 ? 'bg-primary' : 'bg-muted'}`}
            >
              {doneCount > 0 && (
                <Text
                  variant="captionStrong"
                  color="background"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {doneCount}
                </Text>
              )}
            </View>
            <Text
              variant="footnote"
              color={isToday ? 'link' : 'secondary'}
              className={isToday ? 'font-extrabold' : ''}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatLocalDate(date, 'EEE')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
