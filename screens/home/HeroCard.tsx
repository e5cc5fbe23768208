import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { HeroViewModel } from './homeViewModel';
import { StartPracticeButton } from './StartPracticeButton';
import { DrillRow } from '../../components/drills/DrillRow';
import { DrillSheet } from '../../components/drills/DrillSheet';
import { FieldDrawing } from '../../components/FieldDrawing';
import { NewKickButton } from '../../components/NewKickButton';
import { Button, Card, Text } from '../../components/ui';

export function HeroCard({ hero }: { hero: HeroViewModel }): ReactElement {
  const navigation = useNavigation();
  const [openDrillId, setOpenDrillId] = useState<string | null>(null);

  return (
    <Card isPadded={false}>
      <View className="px-4 pb-2 pt-1">
        <View className="flex-row items-center gap-3">
          <Text variant="label" color="secondary" className="flex-1">
            {hero.weekLabel}
          </Text>
          <Button variant="text" label="Full plan" onPress={() => navigation.navigate('Plan')} />
        </View>
        <Text role="heading" variant="title">
          {hero.focusTitle}
        </Text>
      </View>
      <FieldDrawing />
      <View className="gap-2 px-4 pb-3 pt-4">
        <View className="flex-row flex-wrap gap-2">
          <View className="grow">
            <NewKickButton />
          </View>
          <StartPracticeButton />
        </View>
        <View accessible className="flex-row flex-wrap justify-between gap-x-3 px-1">
          <Text variant="caption" color="secondary">
            {hero.isLimitReached ? 'Resets at midnight' : 'Today’s analyses'}
          </Text>
          <Text variant="captionStrong" isTabular>
            {hero.remainingLabel}
          </Text>
        </View>
      </View>
      {hero.drills.map(({ drill, subtitle }) => (
        <View key={drill.id} className="border-t border-divider">
          <DrillRow drill={drill} subtitle={subtitle} onOpen={setOpenDrillId} />
        </View>
      ))}
      <DrillSheet drillId={openDrillId} onClose={() => setOpenDrillId(null)} />
    </Card>
  );
}
