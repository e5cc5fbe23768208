import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppEffects } from './AppEffects';
import { ToastOverlay } from './ToastOverlay';
import { ThemeScope } from './ui';
import { AppContext, type AppContextValue } from '../hooks/useAppContext';

interface AppProvidersProps extends AppContextValue {
  children: ReactNode;
}

export function AppProviders({ services, stores, children }: AppProvidersProps): ReactElement {
  const contextValue = useMemo(() => ({ services, stores }), [services, stores]);
  const appearance = useStore(stores.preferences, (state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Sets the scheme of native UI: the keyboard, pickers and the share sheet.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <AppContext value={contextValue}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeScope scheme={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
            <ToastOverlay />
            <AppEffects />
          </ThemeScope>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
