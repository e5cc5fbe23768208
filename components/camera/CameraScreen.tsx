import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';

import { KeepAwake } from '../KeepAwake';
import { FontScaleLimit, MAX_BAR_FONT_SCALE, Screen, ThemeScope } from '../ui';

/** A `Screen` that is always dark, stays awake and does not scroll. */
export function CameraScreen(props: ComponentProps<typeof Screen>): ReactElement {
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <KeepAwake />
      <FontScaleLimit maxScale={MAX_BAR_FONT_SCALE}>
        <Screen {...props} isScrollable={false} />
      </FontScaleLimit>
    </ThemeScope>
  );
}
