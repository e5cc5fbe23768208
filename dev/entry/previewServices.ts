import { createDevServices } from './createDevServices';
import type { Services } from '../../services/Services';
import { createBrowserAdapters } from '../standIns/browser/createBrowserAdapters';
import { FakeClock } from '../standIns/FakeClock';
import { FakeConnectivity } from '../standIns/FakeConnectivity';
import { applyScenario, type Scenario } from '../testing/scenario';

/** Reads `#scenario=<JSON>` and removes it from the URL, so that a reload does not apply it again. */
function takeScenario(): Scenario {
  const json = new URLSearchParams(location.hash.slice(1)).get('scenario');
  history.replaceState(null, '', location.pathname + location.search);
  return JSON.parse(json ?? '{}');
}

export async function loadServices(): Promise<Services> {
  const standIns = { clock: new FakeClock(), connectivity: new FakeConnectivity() };
  const services = createDevServices({
    ...standIns,
    adapters: await createBrowserAdapters(),
    address: { host: location.hostname, metroPort: Number(location.port) },
  });
  await applyScenario({ ...services, ...standIns }, takeScenario());

  addEventListener('online', () => standIns.connectivity.setOnline(true));
  addEventListener('offline', () => standIns.connectivity.setOnline(false));
  // expo-video's browser player drops the promise of play(), which a quick pause rejects.
  addEventListener(
    'unhandledrejection',
    (event) => {
      if (String(event.reason).includes('play() request was interrupted')) {
        event.preventDefault();
        event.stopImmediatePropagation();
      }
    },
    { capture: true },
  );
  // Lets tests and the browser console script the stand-ins.
  Object.assign(window, { uprights: services });
  return services;
}
