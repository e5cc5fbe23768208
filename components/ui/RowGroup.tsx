import { Children, isValidElement, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Section, type SectionProps } from './Section';

/** A section of one card, with a divider between its children. */
export function RowGroup({ children, ...sectionProps }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...sectionProps}>
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-divider' : ''}>
            {row}
          </View>
        ))}
      </Card>
    </Section>
  );
}
