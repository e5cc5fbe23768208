import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { EntryEditor } from './useEntryEditor';
import { MoveKicksButton } from '../../components/kickers/MoveKicksButton';
import { RESULT_ORDER, SHORT_RESULT_LABELS } from '../../components/results/resultStyles';
import { ChipGroup, ConfirmSheet, IconButton, Button, Text } from '../../components/ui';
import { RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import { isFilmed } from '../../domain/practice/entries';
import { formatCount } from '../../utils/formatCount';

const RESULT_OPTIONS = RESULT_ORDER.map((value) => ({
  value,
  label: SHORT_RESULT_LABELS[value],
  accessibilityLabel: RESULT_LABELS[value],
}));

/** What can be done to all selected kicks at once. */
export function SelectionBar({ editor }: { editor: EntryEditor }): ReactElement {
  const { selectedEntries } = editor;
  const [isConfirming, setIsConfirming] = useState(false);
  const countLabel = formatCount(selectedEntries.length, 'kick');

  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconButton icon="close" label="Clear selection" onPress={editor.clearSelection} />
        <Text variant="strong" isTabular className="flex-1">
          {selectedEntries.length} selected
        </Text>
        <Button variant="text" label="Set spot" onPress={() => editor.editSpot(selectedEntries)} />
        <IconButton
          icon="trash-outline"
          label="Delete selected kicks"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ChipGroup
        label="Result of the selected kicks"
        options={RESULT_OPTIONS}
        selectedValue={RESULT_ORDER.find((result) =>
          selectedEntries.every(({ outcome }) => outcome === result),
        )}
        onSelect={(result) => editor.saveOutcome(selectedEntries, result)}
        chipClassName="grow"
      />
      <MoveKicksButton entries={selectedEntries} onMoved={editor.clearSelection} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Delete ${countLabel}?`}
        message={
          selectedEntries.some(isFilmed)
            ? 'Each video and its analysis is removed from this phone. This can’t be undone.'
            : 'This can’t be undone.'
        }
        confirmLabel={`Delete ${countLabel}`}
        onConfirm={editor.deleteSelection}
        successMessage={`${countLabel} deleted`}
        failureMessage="Not every kick could be deleted. Try again."
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
