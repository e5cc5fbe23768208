import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RESULT_ICONS } from './resultStyles';
import type { PracticeEntry } from '../../domain/practice/entries';
import { Icon } from '../ui';

/** A mark for each kick that has a result, in order. The text beside it gives the counts. */
export function ResultStrip({ entries }: { entries: readonly PracticeEntry[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-1">
      {entries.map(
        ({ id, outcome }) =>
          outcome && (
            <View
              key={id}
              className={`h-5 w-5 items-center justify-center rounded-full ${outcome === 'good' ? 'bg-success' : 'bg-danger-tint'}`}
            >
              <Icon
                name={RESULT_ICONS[outcome]}
                size={14}
                color={outcome === 'good' ? 'surface' : 'danger'}
              />
            </View>
          ),
      )}
    </View>
  );
}
