import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimit, MAX_BAR_FONT_SCALE } from './FontScaleLimit';

export function Footer({ children }: { children: ReactNode }): ReactElement | null {
  if (!children) return null;
  return (
    <View className="gap-2 border-t border-divider px-5 py-3">
      <FontScaleLimit maxScale={MAX_BAR_FONT_SCALE}>{children}</FontScaleLimit>
    </View>
  );
}
