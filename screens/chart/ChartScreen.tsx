import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GoalPad } from './GoalPad';
import { useCharting } from './useCharting';
import { KeepAwake } from '../../components/KeepAwake';
import { KickerButton } from '../../components/kickers/KickerButton';
import { MakeTally } from '../../components/results/MakeTally';
import { ResultStrip } from '../../components/results/ResultStrip';
import { SpotButton } from '../../components/SpotButton';
import { Button, IconButton, Notice, Screen, Text } from '../../components/ui';
import { computeMakeRate, describeMakeRate } from '../../domain/progress/makeRate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../navigation/routes';

export function ChartScreen({ navigation, route }: ScreenProps<'Chart'>): ReactElement {
  const charting = useCharting(route.params?.practiceId);
  const { practiceId, entries, spot, restAdvice } = charting;
  const makeRate = computeMakeRate(entries);
  const hasResults = makeRate.attemptCount > 0;
  useAnnouncement(hasResults ? describeMakeRate(makeRate) : null);

  // `GoalPad` is in the footer so that its position is independent of the content's height.
  const footer = (
    <>
      <GoalPad entries={entries} onChart={charting.chartKick} />
      <View className="mt-2 flex-row gap-3">
        <SpotButton spot={spot} onSave={charting.setSpot} />
        <Button
          label="Finish"
          className="min-w-28 grow"
          isDisabled={entries.length === 0}
          onPress={() => navigation.popTo('PracticeSummary', { practiceId })}
        />
      </View>
    </>
  );

  return (
    <Screen title="Chart" onBack={navigation.goBack} footer={footer}>
      <KeepAwake />
      <KickerButton className="self-stretch" />
      <View className="flex-row items-center justify-between gap-3">
        <MakeTally makeRate={makeRate} />
        <View className="items-center gap-1">
          <IconButton
            icon="arrow-undo"
            label="Undo last kick"
            isDisabled={!charting.canUndo}
            onPress={charting.undoKick}
          />
          <Text aria-hidden variant="footnote" color="secondary">
            Undo
          </Text>
        </View>
      </View>
      {restAdvice !== null && (
        <Notice tone="warning" icon="battery-half" title={restAdvice} isAnnounced />
      )}
      {hasResults ? (
        <ResultStrip entries={entries} />
      ) : (
        <Text variant="caption" color="secondary">
          Tap where each ball goes. These kicks count in your make rates and your safe weekly count.
          They use no analyses.
        </Text>
      )}
    </Screen>
  );
}
