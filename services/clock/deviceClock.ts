import { AppState } from 'react-native';

import type { Clock } from './Clock';

export const deviceClock: Clock = {
  getNow: () => new Date(),
  subscribeToResume(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  },
};
