import type * as CrashlyticsLibrary from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import type { CrashReporter } from './CrashReporter';

const NATIVE_MODULE_NAME = 'NativeRNFBTurboCrashlytics';

/** Does nothing in a build without the Google services files, which does not link Crashlytics. */
export function createCrashlyticsReporter(): CrashReporter {
  if (!TurboModuleRegistry.get(NATIVE_MODULE_NAME)) return { reportError: () => undefined };

  // Loading the library throws when it is not linked, and Metro can treat that as a fatal error.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library: typeof CrashlyticsLibrary = require('@react-native-firebase/crashlytics');
  // This call also installs the handler for uncaught errors.
  const crashlytics = library.getCrashlytics();
  return {
    reportError(error, context) {
      // The library drops a value that is not an Error.
      const reportedError = error instanceof Error ? error : new Error(String(error));
      library.recordError(crashlytics, reportedError, context);
    },
  };
}
