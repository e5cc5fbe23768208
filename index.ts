import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from './App';
import { readReleaseSettings } from './config/readReleaseSettings';
import { createPhoneAuthService } from './services/auth/createPhoneAuthService';
import { unavailableBillingService } from './services/billing/unavailableBillingService';
import { deviceClock } from './services/clock/deviceClock';
import { deviceConnectivity } from './services/connectivity/deviceConnectivity';
import { createPhoneAdapters } from './services/createPhoneAdapters';
import { createServices } from './services/createServices';
import { createServerApi } from './services/server/createServerApi';

const settings = readReleaseSettings();
const adapters = createPhoneAdapters();
const auth = createPhoneAuthService({
  settings,
  secureStore: adapters.secureStore,
  createUuid: randomUUID,
});
const services = createServices(adapters, {
  auth,
  billing: unavailableBillingService,
  clock: deviceClock,
  connectivity: deviceConnectivity,
  server: createServerApi({ functionsUrl: settings.functionsUrl, auth }),
});

registerRootComponent(() => createElement(App, { services }));
