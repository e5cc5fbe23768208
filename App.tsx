import './global.css';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AppProviders } from './components/AppProviders';
import { CrashFallback } from './components/CrashFallback';
import { useLoadedStores } from './hooks/useLoadedStores';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
}

function AppContent({ services }: AppProps): ReactElement | null {
  const stores = useLoadedStores(services);

  useEffect(() => {
    if (stores) SplashScreen.hide();
  }, [stores]);

  if (!stores) return null;
  return (
    <AppProviders services={services} stores={stores}>
      <RootNavigator />
    </AppProviders>
  );
}

export function App({ services }: AppProps): ReactElement {
  function handleError(error: unknown): void {
    services.crashReporter.reportError(error, 'render the app');
    SplashScreen.hide();
  }

  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onError={handleError}>
      <AppContent services={services} />
    </ErrorBoundary>
  );
}
