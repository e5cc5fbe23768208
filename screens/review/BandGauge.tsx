import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { computeBandScale, type Span } from './bandScale';
import { Text } from '../../components/ui';
import { CHECK_UNITS } from '../../domain/scoring/checkWording';
import type { CheckResult } from '../../schemas/result';

function toStyle({ left, width }: Span): ViewStyle {
  return { left: `${left}%`, width: `${width}%` };
}

/** The measured value, with its tolerance as an error bar, against the target band. */
export function BandGauge({ check }: { check: CheckResult }): ReactElement {
  const scale = computeBandScale(check);
  return (
    <View className="gap-1">
      <View aria-hidden className="h-6 justify-center">
        <View className="h-1 rounded-full bg-divider" />
        <View
          className="absolute h-6 rounded-md border border-success bg-success-tint"
          style={toStyle(scale.band)}
        />
        <View
          className="absolute h-2.5 justify-center border-x-2 border-primary"
          style={toStyle(scale.tolerance)}
        >
          <View className="h-0.5 bg-primary" />
        </View>
        <View
          className="absolute -ml-[7px] h-3.5 w-3.5 rounded-full bg-primary"
          style={{ left: `${scale.value}%` }}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="footnote" color="success">
          Target: {check.target}
        </Text>
        <Text variant="footnote" color="secondary">
          Typical error ±{Math.round(check.tolerance)}
          {CHECK_UNITS[check.checkKey]}
        </Text>
      </View>
    </View>
  );
}
