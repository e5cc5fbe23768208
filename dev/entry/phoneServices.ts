import Constants from 'expo-constants';

import { createDevServices } from './createDevServices';
import { deviceClock } from '../../services/clock/deviceClock';
import { deviceConnectivity } from '../../services/connectivity/deviceConnectivity';
import { createPhoneAdapters } from '../../services/createPhoneAdapters';
import type { Services } from '../../services/Services';

export async function loadServices(): Promise<Services> {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri)
    throw new Error('expoConfig.hostUri is missing: open the app through `npm run dev`.');
  const { hostname, port } = new URL(`http://${hostUri}`);
  return createDevServices({
    adapters: createPhoneAdapters(),
    address: { host: hostname, metroPort: Number(port) },
    clock: deviceClock,
    connectivity: deviceConnectivity,
  });
}
