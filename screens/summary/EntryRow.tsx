import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { RESULT_ICONS, RESULT_ORDER } from '../../components/results/resultStyles';
import { getKickTone } from '../../components/scoreTones';
import { Icon, Text, useDoubleTapGuard } from '../../components/ui';
import { TONES } from '../../components/ui/tones';
import { describeSpot, RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import { isFilmed, type PracticeEntry } from '../../domain/practice/entries';
import type { Hash } from '../../schemas/kick';
import type { OutcomeResult } from '../../schemas/terms';

const SHORT_HASH_LABELS: Record<Hash, string> = {
  left: 'L hash',
  middle: 'Middle',
  right: 'R hash',
};

interface EntryRowProps {
  entry: PracticeEntry;
  kickNumber: number;
  isSelected: boolean;
  onToggle: () => void;
  onEditSpot: () => void;
  onSelectResult: (result: OutcomeResult) => void;
}

function Cell({
  onPress,
  className = 'w-11 items-center',
  ...props
}: Omit<PressableProps, 'onPress'> & { onPress: () => void }): ReactElement {
  const handlePress = useDoubleTapGuard(() => {
    void Haptics.selectionAsync();
    onPress();
  });
  return (
    <Pressable
      onPress={handlePress}
      className={`min-h-14 justify-center active:opacity-60 ${className}`}
      {...props}
    />
  );
}

function ResultMark({
  result,
  isChecked,
}: {
  result: OutcomeResult;
  isChecked: boolean;
}): ReactElement {
  const fillClassName = result === 'good' ? 'bg-success' : 'bg-danger';
  return (
    <View
      className={`h-8 w-8 items-center justify-center rounded-full ${isChecked ? fillClassName : 'bg-background'}`}
    >
      <Icon
        name={RESULT_ICONS[result]}
        size={isChecked ? 20 : 16}
        color={isChecked ? 'surface' : 'outline'}
      />
    </View>
  );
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

export function EntryRow({
  entry,
  kickNumber,
  isSelected,
  onToggle,
  onEditSpot,
  onSelectResult,
}: EntryRowProps): ReactElement {
  const { spot, outcome } = entry;
  return (
    <View className={`flex-row ${isSelected ? 'bg-muted' : 'bg-surface'}`}>
      <Cell
        role="checkbox"
        aria-label={`Select kick ${kickNumber}`}
        aria-checked={isSelected}
        onPress={onToggle}
      >
        <View
          className={`h-7 min-w-7 items-center justify-center rounded-lg border ${isSelected ? 'border-primary bg-primary' : 'border-outline'}`}
        >
          <Text variant="captionStrong" color={isSelected ? 'background' : 'primary'} isTabular>
            {kickNumber}
          </Text>
        </View>
      </Cell>
      <Cell
        role="button"
        aria-label={`Spot of kick ${kickNumber}: ${spot ? describeSpot(spot) : 'not set'}`}
        className="flex-1"
        onPress={onEditSpot}
      >
        <Text variant="captionStrong">{spot ? `${spot.distanceYd} yd` : 'Set'}</Text>
        {spot && (
          <Text variant="footnote" color="secondary">
            {SHORT_HASH_LABELS[spot.hash]}
          </Text>
        )}
      </Cell>
      <View role="radiogroup" aria-label={`Result of kick ${kickNumber}`} className="flex-row">
        {RESULT_ORDER.map((result) => (
          <Cell
            key={result}
            role="radio"
            aria-label={`Kick ${kickNumber}: ${RESULT_LABELS[result]}`}
            aria-checked={result === outcome}
            onPress={() => onSelectResult(result)}
          >
            <ResultMark result={result} isChecked={result === outcome} />
          </Cell>
        ))}
      </View>
      <ScoreCell entry={entry} kickNumber={kickNumber} />
    </View>
  );
}
