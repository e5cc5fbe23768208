import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure, FontScaleLimit, Text } from '../../components/ui';
import { ANGLE_LABELS } from '../../domain/scoring/checkWording';
import type { PoseFrame } from '../../schemas/analysis';
import { ANGLE_KEYS, type AngleKey } from '../../schemas/terms';

/** Four angles must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.4;

interface AngleReadoutsProps {
  frame: PoseFrame;
  /** False for engine version 1, whose `trunk_lean` has no sign; the joints then give its side. */
  isLeanSigned: boolean;
}

function formatAngle(
  { frame, isLeanSigned }: AngleReadoutsProps,
  angleKey: AngleKey,
): string | null {
  const angleDeg = frame.angles[angleKey];
  if (angleDeg === undefined) return null;
  const amountDeg = Math.round(Math.abs(angleDeg));
  if (angleKey !== 'trunk_lean' || amountDeg === 0) return `${amountDeg}°`;

  const { joints } = frame;
  const shoulderOffset =
    joints.left_shoulder.x + joints.right_shoulder.x - joints.left_hip.x - joints.right_hip.x;
  return `${amountDeg}°\u00A0${(isLeanSigned ? angleDeg : shoulderOffset) < 0 ? 'L' : 'R'}`;
}

export function AngleReadouts(props: AngleReadoutsProps): ReactElement {
  return (
    <View className="gap-2 px-2 py-3">
      <View className="flex-row gap-1">
        <FontScaleLimit maxScale={MAX_FONT_SCALE}>
          {ANGLE_KEYS.map((angleKey) => (
            <Figure
              key={angleKey}
              label={ANGLE_LABELS[angleKey]}
              value={formatAngle(props, angleKey)}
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
