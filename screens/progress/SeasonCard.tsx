import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row, RowGroup, Text } from '../../components/ui';
import { RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import { countOutcomes } from '../../domain/progress/makeRate';
import { MISS_RESULTS, selectRecentOutcomes } from '../../domain/progress/missAnalysis';
import { findSeasonChange } from '../../domain/progress/seasonChange';
import type { SeasonKick } from '../../domain/progress/seasonKicks';
import { describeFinding } from '../../domain/progress/seasonWording';

function describeMajorityMiss(kicks: SeasonKick[]): string {
  const recentKicks = selectRecentOutcomes(kicks);
  const missCount = recentKicks.length - countOutcomes(recentKicks, 'good');
  const result = MISS_RESULTS.find((miss) => countOutcomes(recentKicks, miss) > missCount / 2);
  if (!result || missCount === 1) return 'Causes, and a drill for each';
  return `${countOutcomes(recentKicks, result)} of the last ${missCount} were ${RESULT_LABELS[result].toLowerCase()}`;
}

export function SeasonCard({ kicks }: { kicks: SeasonKick[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Text role="heading" variant="heading" className="p-4">
        {describeFinding(findSeasonChange(kicks)).sentence}
      </Text>
      <Row
        icon="calendar-outline"
        title="Your season"
        subtitle="By practice and by week"
        onPress={() => navigation.navigate('Season')}
      />
      <Row
        icon="locate-outline"
        title="Why I miss"
        subtitle={describeMajorityMiss(kicks)}
        onPress={() => navigation.navigate('Misses')}
      />
    </RowGroup>
  );
}
