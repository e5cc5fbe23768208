import { useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MaxFontScaleContext } from './FontScaleLimit';
import type { ColorToken } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

/** Large type scales less with the system text size, as in the platforms' own type ramps. */
const VARIANTS = {
  hero: { className: 'text-hero font-extrabold', maxScale: 1.2 },
  display: { className: 'text-display font-extrabold', maxScale: 1.3 },
  title: { className: 'text-title font-extrabold', maxScale: 1.5 },
  heading: { className: 'text-heading font-extrabold', maxScale: 1.7 },
  strong: { className: 'text-body font-bold', maxScale: 2 },
  body: { className: 'text-body', maxScale: 2 },
  captionStrong: { className: 'text-caption font-semibold', maxScale: 2 },
  caption: { className: 'text-caption', maxScale: 2 },
  footnote: { className: 'text-label', maxScale: 2 },
  label: { className: 'text-label font-semibold uppercase tracking-[1px]', maxScale: 2 },
} as const;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  /** Gives every digit one width, for numbers that change in place. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  isTabular = false,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxScale = Math.min(VARIANTS[variant].maxScale, useContext(MaxFontScaleContext));
  return (
    <NativeText
      className={`${VARIANTS[variant].className} ${className}`}
      maxFontSizeMultiplier={maxScale}
      style={[{ color: colors[color] }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
