import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { EntryRow } from './EntryRow';
import type { EntryEditor } from './useEntryEditor';
import { RESULT_ORDER, SHORT_RESULT_LABELS } from '../../components/results/resultStyles';
import { Button, FontScaleLimit, Text } from '../../components/ui';
import type { PracticeEntry } from '../../domain/practice/entries';

/** On a narrower screen the table takes the gutters, so that each cell stays 44 points wide. */
const MIN_WIDTH_WITH_GUTTERS = 360;
const MAX_TABLE_FONT_SCALE = 1.2;
const COLUMN_LABELS = [...RESULT_ORDER.map((result) => SHORT_RESULT_LABELS[result]), 'Score'];

interface EntryTableProps {
  entries: PracticeEntry[];
  editor: EntryEditor;
  /** These scroll with the table. */
  header: ReactElement;
  footer: ReactElement | null;
}

/** A virtualised list that fills its parent. */
export function EntryTable({ entries, editor, header, footer }: EntryTableProps): ReactElement {
  const hasGutters = useWindowDimensions().width >= MIN_WIDTH_WITH_GUTTERS;
  const cardClassName = `overflow-hidden border-b border-divider bg-surface ${hasGutters ? 'mx-5 border-x' : ''}`;

  const tableHeader = (
    <>
      <View className="px-5 pb-3 pt-3">
        <View className="flex-row items-center justify-between gap-3">
          <Text role="heading" variant="label" color="secondary">
            Every kick
          </Text>
          <Button variant="text" label="Select all" onPress={editor.selectAll} />
        </View>
        <Text variant="caption" color="secondary" className="-mt-2">
          Tap a result or a spot to correct it. Tap the numbers to change or delete several.
        </Text>
      </View>
      <View
        aria-hidden
        className={`flex-row border-t py-2 pl-11 ${cardClassName} ${hasGutters ? 'rounded-t-card' : ''}`}
      >
        <FontScaleLimit maxScale={MAX_TABLE_FONT_SCALE}>
          <Text variant="footnote" color="secondary" className="flex-1">
            Spot
          </Text>
          {COLUMN_LABELS.map((label) => (
            <Text key={label} variant="footnote" color="secondary" className="w-11 text-center">
              {label}
            </Text>
          ))}
        </FontScaleLimit>
      </View>
    </>
  );

  return (
    <FlatList
      data={entries}
      windowSize={5}
      ListHeaderComponent={
        <>
          {header}
          {entries.length > 0 && tableHeader}
        </>
      }
      ListFooterComponent={<View className="px-5 pb-6 pt-4">{footer}</View>}
      renderItem={({ item: entry, index }) => (
        <View
          className={`${cardClassName} ${hasGutters && index === entries.length - 1 ? 'rounded-b-card' : ''}`}
        >
          <FontScaleLimit maxScale={MAX_TABLE_FONT_SCALE}>
            <EntryRow
              entry={entry}
              kickNumber={index + 1}
              isSelected={editor.selectedEntries.includes(entry)}
              onToggle={() => editor.toggleEntry(entry)}
              onEditSpot={() => editor.editSpot([entry])}
              onSelectResult={(result) => editor.saveOutcome([entry], result)}
            />
          </FontScaleLimit>
        </View>
      )}
    />
  );
}
