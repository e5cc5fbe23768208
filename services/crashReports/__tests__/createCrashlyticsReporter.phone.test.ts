import { TurboModuleRegistry } from 'react-native';

import { createCrashlyticsReporter } from '../createCrashlyticsReporter';

const mockRecordError = jest.fn();

// Like the library, this throws on load when it is not linked, and drops a value that is no Error.
jest.mock('@react-native-firebase/crashlytics', () => {
  if (!jest.requireActual('react-native').TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    throw new Error('Native module is not registered.');
  }
  return {
    getCrashlytics: () => ({}),
    recordError: (_, error, name) => error instanceof Error && mockRecordError(error.message, name),
  };
});

describe('the Crashlytics reporter', () => {
  test('does nothing when Crashlytics is not linked', () => {
    createCrashlyticsReporter().reportError(new Error('Disk full'), 'saveKick');
    expect(mockRecordError).not.toHaveBeenCalled();
  });

  test.each([
    ['an Error', new Error('Disk full')],
    ['a thrown string', 'Disk full'],
  ])('records %s with its context', (context, error) => {
    jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});
    createCrashlyticsReporter().reportError(error, context);
    expect(mockRecordError).toHaveBeenLastCalledWith('Disk full', context);
  });
});
