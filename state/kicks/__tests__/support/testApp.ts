import { setImmediate } from 'node:timers/promises';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { applyScenario, type Scenario } from '../../../../dev/testing/scenario';
import { loadStores } from '../../../loadStores';
import { describeActivity } from '../../describeActivity';

export const RANGES = [
  { startMs: 0, endMs: 2000 },
  { startMs: 3000, endMs: 5000 },
  { startMs: 6000, endMs: 8000 },
];
export const TODAY = '2027-01-07';
export const GOOD_OUTCOME = { result: 'good', distanceYd: 35, hash: 'left' } as const;

const controllers: AbortController[] = [];
afterEach(() => controllers.splice(0).forEach((controller) => controller.abort()));

/** The stand-ins use no timers, so one turn of the event loop ends all work that can proceed. */
export function waitUntilIdle() {
  return setImmediate();
}

export function createGate() {
  let open;
  const promise = new Promise<void>((resolve) => (open = resolve));
  return { promise, open };
}

export async function launchApp(services) {
  const controller = new AbortController();
  controllers.push(controller);
  const stores = await loadStores(services, controller.signal);
  await waitUntilIdle();
  const getKicks = stores.kicks.getState;

  const app = {
    services,
    stores,
    getKicks,
    stop: () => controller.abort(),
    getActivities: () => getKicks().unfinishedKicks.map(({ activity }) => activity),
    describeKicks: () => getKicks().unfinishedKicks.map(describeActivity),
    getErrorCodes: () => getKicks().unfinishedKicks.map(({ kick }) => kick.errorCode),
    importRecording: () => getKicks().importRecording(services.fileStore.createTemporaryFile()),

    restart() {
      app.stop();
      return launchApp(services);
    },

    trackRanges: (recordingId, ranges = [RANGES[0]], options = {}) =>
      getKicks().trackRanges(recordingId, ranges, {
        keepsRecording: false,
        signal: new AbortController().signal,
        onProgress() {},
        ...options,
      }),

    /** Imports and tracks one kick, and lets it go as far as it can. */
    async analyseKick() {
      const recording = await app.importRecording();
      const [outcome] = await app.trackRanges(recording.id);
      await waitUntilIdle();
      return { ...outcome, recording };
    },
  };
  return app;
}

/** A subscriber who has consented, at noon on `TODAY`. */
export async function installApp(scenario: Scenario = {}, services = createTestServices()) {
  const defaults = { user: 'subscriber', hasConsent: true, now: `${TODAY}T12:00` } as const;
  const kicks = scenario.kicks?.map((spec) => ({
    videoUri: services.fileStore.createTemporaryFile(),
    thumbnailUri: services.fileStore.createTemporaryFile('image'),
    ...spec,
  }));
  await applyScenario(services, { ...defaults, ...scenario, kicks });
  return launchApp(services);
}
