import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createDevAuthService } from './createDevAuthService';
import { createServices } from '../../services/createServices';
import type { PlatformAdapters } from '../../services/PlatformAdapters';
import { createServerApi } from '../../services/server/createServerApi';
import type { Services } from '../../services/Services';
import { getFunctionsUrl, type DevAddress } from '../endpoints';
import { FakeBillingService } from '../standIns/FakeBillingService';

interface DevPlatform extends Pick<Services, 'clock' | 'connectivity'> {
  adapters: PlatformAdapters;
  address: DevAddress;
}

/** The emulators, test logins and a fake store, over a platform's own adapters. */
export function createDevServices({
  adapters,
  address,
  clock,
  connectivity,
}: DevPlatform): Services {
  const { secureStore } = adapters;
  const createUuid = randomUUID;
  const auth = createDevAuthService({ address, secureStore, createUuid, connectivity });
  return createServices(adapters, {
    auth,
    billing: new FakeBillingService({
      clock,
      connectivity,
      keyValueStore: AsyncStorage,
      createUuid,
    }),
    clock,
    connectivity,
    server: createServerApi({ functionsUrl: getFunctionsUrl(address), auth }),
  });
}
