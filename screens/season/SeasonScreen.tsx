import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MakeRateBar } from './MakeRateBar';
import { PeriodCard } from './PeriodCard';
import { Card, Screen, Section, Text } from '../../components/ui';
import { listDistanceRanges } from '../../domain/progress/distanceRanges';
import { findSeasonChange } from '../../domain/progress/seasonChange';
import { describeFinding } from '../../domain/progress/seasonWording';
import { useSeasonKicks } from '../../hooks/useSeasonKicks';
import type { ScreenProps } from '../../navigation/routes';

export function SeasonScreen({ navigation }: ScreenProps<'Season'>): ReactElement {
  const kicks = useSeasonKicks();
  const { sentence, basis } = describeFinding(findSeasonChange(kicks));
  const ranges = listDistanceRanges(kicks).filter(({ makeRate }) => makeRate.attemptCount > 0);

  return (
    <Screen title="Your season" onBack={navigation.goBack}>
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {sentence}
        </Text>
        <Text variant="caption" color="secondary">
          {basis}
        </Text>
      </View>
      {kicks.length > 0 && <PeriodCard kicks={kicks} />}
      {ranges.length > 0 && (
        <Section title="Make rate by distance">
          <Card className="gap-3">
            {ranges.map((range) => (
              <MakeRateBar key={range.label} range={range} />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
