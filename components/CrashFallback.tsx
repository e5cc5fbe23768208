import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, useColorScheme } from 'react-native';

import { Button, EmptyState, ThemeScope } from './ui';

/** Uses no store or service, since any of them may be what failed. */
export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ThemeScope scheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <ScrollView className="bg-background" contentContainerClassName="grow px-5 py-10">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your kicks are still saved on this phone. If it is out of space, free some up first."
        >
          <Button label="Restart Uprights" icon="refresh" onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollView>
    </ThemeScope>
  );
}
