import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import {
  createEmulatorAuthService,
  type DevAuthDependencies,
  type DevAuthService,
} from './createEmulatorAuthService';
import { createSecurePersistence } from '../../services/auth/createSecurePersistence';

export function createDevAuthService(dependencies: DevAuthDependencies): DevAuthService {
  // Firebase's browser build has no React Native persistence.
  const persistence =
    Platform.OS === 'web'
      ? browserLocalPersistence
      : createSecurePersistence(dependencies.secureStore);
  return createEmulatorAuthService(dependencies, persistence);
}
