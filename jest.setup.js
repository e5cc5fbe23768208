require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('./global.css', () => ({}));
jest.mock('expo-video', () => require('./dev/testing/fakeExpoVideo'));
jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), seekTo: async () => {} };
  return { useAudioPlayer: () => player, setAudioModeAsync: async () => {} };
});
// The icon font counts as loaded, so that icons do not render a second time after a test ends.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
// A toast outlasts any test, so that it cannot expire before a slow machine's assertion.
jest.mock('./constants/toastDurations', () => ({
  TOAST_DURATIONS_MS: { success: 600_000, info: 600_000, danger: 600_000 },
}));

const { cleanupAsync, configure } = require('@testing-library/react-native/pure');

configure({ asyncUtilTimeout: 20_000 });
// The automatic cleanup yields first, which lets the tab bar's and lists' timers fire outside act().
afterEach(cleanupAsync);
