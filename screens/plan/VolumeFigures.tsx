import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/ui';
import type { WeekVolume } from '../../schemas/plan';
import { inflectNoun } from '../../utils/formatCount';

export function VolumeFigures({ volume }: { volume: WeekVolume }): ReactElement {
  const { kickingDayCount, kicksPerDay, maxDistanceYd } = volume;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Figure
        variant="title"
        label={inflectNoun(kickingDayCount, 'Kicking day')}
        value={kickingDayCount}
        className="grow"
      />
      <Figure variant="title" label="Kicks a day" value={kicksPerDay} className="grow" />
      <Figure variant="title" label="Yards at most" value={maxDistanceYd} className="grow" />
    </View>
  );
}
