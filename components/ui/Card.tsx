import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** False lets a drawing or a row reach the edges. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, className = '', ...props }: CardProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-card border border-divider bg-surface ${isPadded ? 'p-4' : ''} ${className}`}
      {...props}
    />
  );
}
