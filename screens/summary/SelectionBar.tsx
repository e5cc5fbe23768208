import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ResultPicker } from './ResultPicker';
import { SpotPicker } from './SpotPicker';
import type { EntryEditor } from './useEntryEditor';
import { MoveKicksButton } from '../../components/kickers/MoveKicksButton';
import { ConfirmSheet, IconButton, Text } from '../../components/ui';
import { isFilmed } from '../../domain/practice/entries';
import { formatCount } from '../../utils/formatCount';

/** What can be done to all selected kicks at once. */
export function SelectionBar({ editor }: { editor: EntryEditor }): ReactElement {
  const { selectedEntries } = editor;
  const [isConfirming, setIsConfirming] = useState(false);
  const countLabel = formatCount(selectedEntries.length, 'kick');
  const pickerProps = { entries: selectedEntries, subject: 'Selected kicks', editor };

  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconButton icon="close" label="Clear selection" onPress={editor.clearSelection} />
        <Text variant="strong" isTabular className="flex-1">
          {selectedEntries.length} selected
        </Text>
        <IconButton
          icon="trash-outline"
          label="Delete selected kicks"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <View className="-mx-2 rounded-control border border-divider bg-surface px-2 pt-1">
        <ResultPicker {...pickerProps} />
        <SpotPicker {...pickerProps} />
      </View>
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
