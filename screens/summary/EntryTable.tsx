import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { EntryRow } from './EntryRow';
import type { EntryEditor } from './useEntryEditor';
import { Button, FontScaleLimit, Text } from '../../components/ui';
import type { PracticeEntry } from '../../domain/practice/entries';

/** On a narrower screen the table takes the gutters, so that each cell stays 44 points wide. */
const MIN_WIDTH_WITH_GUTTERS = 360;
const MAX_TABLE_FONT_SCALE = 1.2;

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

  function getRowClassName(index: number): string {
    const borders = `overflow-hidden border-b border-divider ${index === 0 ? 'border-t' : ''}`;
    const corners = `${index === 0 ? 'rounded-t-card' : ''} ${index === entries.length - 1 ? 'rounded-b-card' : ''}`;
    return hasGutters ? `${borders} mx-5 border-x ${corners}` : borders;
  }

  const tableHeader = (
    <View className="px-5 pb-3 pt-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="label" color="secondary">
          Every kick
        </Text>
        <Button variant="text" label="Select all" onPress={editor.selectAll} />
      </View>
      <Text variant="caption" color="secondary" className="-mt-2">
        Tap a result, distance or hash to correct it. Tap kick numbers to select several.
      </Text>
    </View>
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
        <View className={getRowClassName(index)}>
          <FontScaleLimit maxScale={MAX_TABLE_FONT_SCALE}>
            <EntryRow entry={entry} kickNumber={index + 1} editor={editor} />
          </FontScaleLimit>
        </View>
      )}
    />
  );
}
