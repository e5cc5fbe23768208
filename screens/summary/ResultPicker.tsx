import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Cell } from './Cell';
import type { PickerProps } from './useEntryEditor';
import { RESULT_ORDER, SHORT_RESULT_LABELS } from '../../components/results/resultStyles';
import { Text } from '../../components/ui';
import { RESULT_LABELS } from '../../domain/kicks/outcomeWording';

export function ResultPicker({ entries, subject, editor }: PickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={`${subject}: result`} className="grow flex-row">
      <View className="absolute inset-x-0 inset-y-1.5 rounded-full bg-background" />
      {RESULT_ORDER.map((result) => {
        const isChecked = entries.every(({ outcome }) => outcome === result);
        const fillClassName = result === 'good' ? 'bg-success' : 'bg-danger';
        return (
          <Cell
            key={result}
            role="radio"
            aria-label={`${subject}: ${RESULT_LABELS[result]}`}
            aria-checked={isChecked}
            className="flex-1 py-1.5"
            onPress={() => editor.saveOutcome(entries, result)}
          >
            <View className={`self-stretch rounded-full py-1.5 ${isChecked ? fillClassName : ''}`}>
              <Text
                variant={isChecked ? 'captionStrong' : 'caption'}
                color={isChecked ? 'surface' : 'secondary'}
                className="text-center"
              >
                {SHORT_RESULT_LABELS[result]}
              </Text>
            </View>
          </Cell>
        );
      })}
    </View>
  );
}
