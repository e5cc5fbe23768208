import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="label" color="secondary" className="pt-2">
          {title}
        </Text>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="secondary">
          {footnote}
        </Text>
      )}
    </View>
  );
}
