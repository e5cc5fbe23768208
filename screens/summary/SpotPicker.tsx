import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Cell, type CellProps } from './Cell';
import type { PickerProps } from './useEntryEditor';
import { Text } from '../../components/ui';
import { HASH_LABELS } from '../../domain/kicks/outcomeWording';
import { findAdjacentDistances, findLastSpot } from '../../domain/kicks/spots';
import { HASHES, type Hash } from '../../schemas/kick';

const SHORT_HASH_LABELS: Record<Hash, string> = {
  left: 'L hash',
  middle: 'Middle',
  right: 'R hash',
};

interface SpotCellProps extends CellProps {
  label: string;
  isCurrent?: boolean;
}

function SpotCell({ label, isCurrent = false, ...props }: SpotCellProps): ReactElement {
  return (
    <Cell className="flex-1" {...props}>
      <View className={`self-stretch rounded-lg py-1 ${isCurrent ? 'bg-muted' : ''}`}>
        <Text
          variant="footnote"
          color={isCurrent ? 'primary' : 'secondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className={`text-center ${isCurrent ? 'font-bold' : ''}`}
        >
          {label}
        </Text>
      </View>
    </Cell>
  );
}

function DistancePicker({ entries, subject, editor }: PickerProps): ReactElement {
  const { distanceYd } = findLastSpot([...entries, ...editor.entries]);
  const { shorterYd, longerYd } = findAdjacentDistances(distanceYd, editor.entries);

  function renderOption(optionYd: number | null): ReactElement {
    if (optionYd === null) return <View className="flex-1" />;
    return (
      <SpotCell
        role="button"
        aria-label={`${subject}: change to ${optionYd} yards`}
        label={optionYd === distanceYd ? `${optionYd} yd` : String(optionYd)}
        isRepeatable={optionYd !== distanceYd}
        onPress={() => editor.saveSpot(entries, { distanceYd: optionYd })}
      />
    );
  }

  return (
    <View className="flex-1 flex-row">
      {renderOption(shorterYd)}
      {entries.every(({ spot }) => spot?.distanceYd === distanceYd) ? (
        <SpotCell
          role="button"
          aria-label={`${subject}: ${distanceYd} yards. Set the distance`}
          label={`${distanceYd} yd`}
          isCurrent
          onPress={() => editor.editSpot(entries)}
        />
      ) : (
        renderOption(distanceYd)
      )}
      {renderOption(longerYd)}
    </View>
  );
}

function HashPicker({ entries, subject, editor }: PickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={`${subject}: hash`} className="flex-1 flex-row">
      {HASHES.map((hash) => {
        const isChecked = entries.every(({ spot }) => spot?.hash === hash);
        return (
          <SpotCell
            key={hash}
            role="radio"
            aria-label={`${subject}: ${HASH_LABELS[hash]}`}
            aria-checked={isChecked}
            label={SHORT_HASH_LABELS[hash]}
            isCurrent={isChecked}
            onPress={() => editor.saveSpot(entries, { hash })}
          />
        );
      })}
    </View>
  );
}

export function SpotPicker(props: PickerProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <DistancePicker {...props} />
      <View className="h-4 w-px bg-divider" />
      <HashPicker {...props} />
    </View>
  );
}
