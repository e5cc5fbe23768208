import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Figure } from './progressViewModel';
import { Card, Text } from '../../components/ui';

export function FigureTiles({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {figures.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${value ?? 'none yet'}`}
          className="grow basis-2/5"
        >
          <Text variant="display" color={value === null ? 'secondary' : 'primary'} isTabular>
            {value ?? '—'}
          </Text>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
