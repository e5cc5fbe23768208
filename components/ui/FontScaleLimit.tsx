import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

/** Headers, footers and toasts do not scroll, so they must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(Infinity);

interface FontScaleLimitProps {
  maxScale: number;
  children: ReactNode;
}

/** Limits how far the system text size enlarges each `Text` inside. The lowest limit applies. */
export function FontScaleLimit({ maxScale, children }: FontScaleLimitProps): ReactElement {
  const inheritedScale = useContext(MaxFontScaleContext);
  return (
    <MaxFontScaleContext value={Math.min(maxScale, inheritedScale)}>{children}</MaxFontScaleContext>
  );
}
