import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Cell } from './Cell';
import { ResultPicker } from './ResultPicker';
import { SpotPicker } from './SpotPicker';
import type { EntryEditor } from './useEntryEditor';
import { getKickTone } from '../../components/scoreTones';
import { Icon, Text } from '../../components/ui';
import { TONES } from '../../components/ui/tones';
import { isFilmed, type PracticeEntry } from '../../domain/practice/entries';

interface EntryRowProps {
  entry: PracticeEntry;
  kickNumber: number;
  editor: EntryEditor;
}

function ScoreCell({
  entry,
  kickNumber,
}: Pick<EntryRowProps, 'entry' | 'kickNumber'>): ReactElement {
  const navigation = useNavigation();
  if (!isFilmed(entry)) {
    return (
      <View
        accessible
        role="img"
        aria-label="No video"
        className="w-11 items-center justify-center"
      >
        <Icon name="videocam-off-outline" size={18} color="outline" />
      </View>
    );
  }
  const { scores } = entry;
  const { fillClassName, color } = TONES[scores ? getKickTone(scores) : 'info'];
  return (
    <Cell
      role="button"
      aria-label={`Open kick ${kickNumber}, ${scores ? `score ${scores.overallScore}` : 'not scored yet'}`}
      onPress={() => navigation.navigate('Review', { kickId: entry.id })}
    >
      <View className={`h-7 w-8 items-center justify-center rounded-lg ${fillClassName}`}>
        {scores ? (
          <Text variant="captionStrong" color={color} isTabular>
            {scores.overallScore}
          </Text>
        ) : (
          <Icon name="play" size={14} />
        )}
      </View>
    </Cell>
  );
}

export function EntryRow({ entry, kickNumber, editor }: EntryRowProps): ReactElement {
  const isSelected = editor.selectedEntries.includes(entry);
  const pickerProps = { entries: [entry], subject: `Kick ${kickNumber}`, editor };
  return (
    <View className="bg-surface pt-1">
      {isSelected && <View className="absolute inset-y-0 left-0 w-1 bg-accent" />}
      <View className="flex-row px-1">
        <Cell
          role="checkbox"
          aria-label={`Select kick ${kickNumber}`}
          aria-checked={isSelected}
          onPress={() => editor.toggleEntry(entry)}
        >
          <View
            className={`h-7 min-w-7 items-center justify-center rounded-lg border ${isSelected ? 'border-accent bg-accent' : 'border-outline'}`}
          >
            <Text variant="captionStrong" color={isSelected ? 'on-accent' : 'primary'} isTabular>
              {kickNumber}
            </Text>
          </View>
        </Cell>
        <ResultPicker {...pickerProps} />
        <ScoreCell entry={entry} kickNumber={kickNumber} />
      </View>
      <View className="pl-0.5 pr-2.5">
        <SpotPicker {...pickerProps} />
      </View>
    </View>
  );
}
