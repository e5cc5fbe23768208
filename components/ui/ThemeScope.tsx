import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '../../constants/colors';
import { ColorSchemeContext } from '../../hooks/useTheme';

function createVariables(colors: Colors): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES = { light: createVariables(COLORS.light), dark: createVariables(COLORS.dark) };

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Gives the colour classes and `useTheme` their values for `scheme`. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
