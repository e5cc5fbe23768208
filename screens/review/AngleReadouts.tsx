import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure, FontScaleLimit, Text } from '../../components/ui';
import { ANGLE_LABELS } from '../../domain/scoring/checkWording';
import type { PoseFrame } from '../../schemas/analysis';
import { ANGLE_KEYS } from '../../schemas/terms';

/** Four angles must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.4;

export function AngleReadouts({ angles }: Pick<PoseFrame, 'angles'>): ReactElement {
  return (
    <View className="gap-2 px-2 py-3">
      <View className="flex-row gap-1">
        <FontScaleLimit maxScale={MAX_FONT_SCALE}>
          {ANGLE_KEYS.map((angleKey) => (
            <Figure
              key={angleKey}
              label={ANGLE_LABELS[angleKey]}
              value={angles[angleKey] === undefined ? null : `${Math.round(angles[angleKey])}°`}
              missingValueLabel="not visible"
              isCentered
              className="flex-1"
            />
          ))}
        </FontScaleLimit>
      </View>
      <Text variant="footnote" color="secondary" className="text-center">
        As seen by the camera: a bent knee can look straight
      </Text>
    </View>
  );
}
