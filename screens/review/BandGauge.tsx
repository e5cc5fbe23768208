import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { computeBandScale, type Span } from './bandScale';
import type { CheckResult } from '../../schemas/result';

function toStyle({ left, width }: Span): ViewStyle {
  return { left: `${left}%`, width: `${width}%` };
}

/** The measured value, with an error bar, against the target band. */
export function BandGauge({ check }: { check: CheckResult }): ReactElement {
  const scale = computeBandScale(check);
  return (
    <View aria-hidden className="h-5 justify-center">
      <View className="h-2 rounded-full bg-muted" />
      <View className="absolute h-2 rounded-sm bg-success opacity-50" style={toStyle(scale.band)} />
      <View className="absolute h-0.5 rounded-full bg-primary" style={toStyle(scale.tolerance)} />
      <View
        className="absolute -ml-2 h-4 w-4 rounded-full border-2 border-surface bg-primary"
        style={{ left: `${scale.value}%` }}
      />
    </View>
  );
}
