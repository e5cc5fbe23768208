import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SpotSheet } from '../../components/SpotSheet';
import { Button, Card, ChipGroup, Text } from '../../components/ui';
import { suggestSpot } from '../../domain/kicks/kickLists';
import { describeSpot, RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKicks } from '../../hooks/useKicks';
import type { Kick } from '../../schemas/kick';
import { OUTCOME_RESULTS, type OutcomeResult } from '../../schemas/terms';

/** One optional tap records the result; a tap on the selected result clears it. */
export function OutcomeCard({ kick }: { kick: Kick }): ReactElement {
  const updateKick = useAppStore('kicks', (state) => state.updateKick);
  const spot = suggestSpot(useKicks(), kick);
  const [isEditingSpot, setIsEditingSpot] = useState(false);
  const save = useAsyncAction(
    (changes: Partial<Kick>) => updateKick(kick.id, () => changes),
    'The result couldn’t be saved. Free up some space and try again.',
  );

  function toggleOutcome(outcome: OutcomeResult): void {
    void save.run({
      spot,
      outcome: outcome === kick.outcome ? null : outcome,
      outcomeSource: 'user',
    });
  }

  return (
    <Card isPadded={false}>
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text role="heading" variant="strong">
            Where did it go?
          </Text>
          <Text variant="caption" color="secondary">
            Optional
          </Text>
        </View>
        <ChipGroup
          label="Result"
          options={OUTCOME_RESULTS.map((result) => ({
            value: result,
            label: RESULT_LABELS[result],
          }))}
          selectedValue={kick.outcome ?? undefined}
          onSelect={toggleOutcome}
          chipClassName="grow basis-2/5"
        />
      </View>
      <View className="flex-row items-center gap-3 border-t border-divider px-4 py-1">
        <Text variant="caption" color="secondary" className="flex-1">
          From {describeSpot(spot)}
        </Text>
        <Button
          variant="text"
          label="Change"
          accessibilityLabel="Change distance and hash"
          onPress={() => setIsEditingSpot(true)}
        />
      </View>
      <SpotSheet
        isVisible={isEditingSpot}
        spot={spot}
        onSave={(editedSpot) => save.run({ spot: editedSpot })}
        onClose={() => setIsEditingSpot(false)}
      />
    </Card>
  );
}
