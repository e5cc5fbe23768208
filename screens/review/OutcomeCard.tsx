import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SpotSheet } from '../../components/SpotSheet';
import { Button, Card, ChipGroup, Text } from '../../components/ui';
import { describeSpot, RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { OUTCOME_RESULTS, type KickSpot, type Outcome } from '../../schemas/kick';

/** An extra point below the professional game. */
const DEFAULT_SPOT: KickSpot = { distanceYd: 20, hash: 'middle' };

/** One optional tap records the result; a tap on the selected result clears it. */
export function OutcomeCard({ kickId }: { kickId: string }): ReactElement {
  const outcome = useAppStore('kicks', (state) => state.kicksById[kickId]?.outcome);
  const lastSpot = useAppStore('kicks', (state) => state.lastSpot);
  const setOutcome = useAppStore('kicks', (state) => state.setOutcome);
  const [editedSpot, setEditedSpot] = useState<KickSpot | null>(null);
  const [isEditingSpot, setIsEditingSpot] = useState(false);
  const spot = outcome ?? editedSpot ?? lastSpot ?? DEFAULT_SPOT;
  const save = useAsyncAction(
    (nextOutcome: Outcome | null) => setOutcome(kickId, nextOutcome),
    'The result couldn’t be saved. Free up some space and try again.',
  );

  function openSpotSheet(): void {
    setEditedSpot(spot);
    setIsEditingSpot(true);
  }

  function closeSpotSheet(): void {
    setIsEditingSpot(false);
    if (outcome && editedSpot !== outcome) {
      void save.run({ ...outcome, ...editedSpot, result: outcome.result });
    }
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
          selectedValue={outcome?.result}
          onSelect={(result) => save.run(result === outcome?.result ? null : { ...spot, result })}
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
          onPress={openSpotSheet}
        />
      </View>
      <SpotSheet
        isVisible={isEditingSpot}
        spot={editedSpot ?? spot}
        onChange={setEditedSpot}
        onClose={closeSpotSheet}
      />
    </Card>
  );
}
