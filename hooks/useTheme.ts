import { createContext, useContext } from 'react';

import { COLORS, type Colors, type ColorScheme } from '../constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For what takes no `className`: SVG, icons, navigation. */
export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}
