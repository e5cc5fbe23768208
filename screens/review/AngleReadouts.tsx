import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text } from '../../components/ui';
import { ANGLE_LABELS } from '../../domain/checkWording';
import type { PoseFrame } from '../../schemas/analysis';
import { ANGLE_KEYS } from '../../schemas/terms';

export function AngleReadouts({ angles }: Pick<PoseFrame, 'angles'>): ReactElement {
  return (
    <Card isPadded={false} className="gap-2 px-2 py-3">
      <View className="flex-row">
        {ANGLE_KEYS.map((angleKey) => {
          const angleDeg = angles[angleKey];
          const valueText = angleDeg === undefined ? null : `${Math.round(angleDeg)}°`;
          return (
            <View
              key={angleKey}
              accessible
              role="group"
              aria-label={`${ANGLE_LABELS[angleKey]}: ${valueText ?? 'not visible'}`}
              className="flex-1 items-center"
            >
              <Text variant="heading" isTabular>
                {valueText ?? '—'}
              </Text>
              <Text variant="footnote" className="text-center">
                {ANGLE_LABELS[angleKey]}
              </Text>
            </View>
          );
        })}
      </View>
      <Text variant="footnote" color="secondary" className="text-center">
        Angles in this frame, as seen by the camera
      </Text>
    </Card>
  );
}
