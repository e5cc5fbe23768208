import type { ReactElement } from 'react';

import { Notice } from '../../components/ui';

/** The checks are calibrated up to 20°, where the estimate can read 8° too high. */
const MAX_CAMERA_ANGLE_DEG = 30;

export function CameraAngleNotice({ angleDeg }: { angleDeg: number }): ReactElement | null {
  if (angleDeg <= MAX_CAMERA_ANGLE_DEG) return null;
  return (
    <Notice
      tone="warning"
      title="The camera was off to the side"
      message="From there, lean and plant depth can read wrong. Film from straight behind before you change your swing."
    />
  );
}
