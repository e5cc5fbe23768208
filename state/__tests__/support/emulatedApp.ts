import { setTimeout as sleep } from 'node:timers/promises';

import { installApp, TODAY } from './testApp';
import { createFetchPutFile } from '../../../dev/standIns/createFetchPutFile';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { createMediaStore } from '../../../services/media/createMediaStore';
import { createServerApi } from '../../../services/server/createServerApi';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(isMet) {
  while (!(await isMet())) await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
}

function waitForQueue(app) {
  const isSending = (activity) => activity === 'uploading' || activity === 'scoring';
  return waitUntil(() => !app.getActivities().some(isSending));
}

/** The app's stores, API client and media store over `server`, which takes the app's clock. */
export async function installEmulatedApp(server, { auth, ...scenario } = {}) {
  const services = createTestServices();
  const putFile = jest.fn(
    createFetchPutFile(async (uri) => new Blob([services.fileStore.readUri(uri)])),
  );
  services.auth = auth ?? services.auth;
  services.server = createServerApi({ functionsUrl: server.url, auth: services.auth });
  services.mediaStore = createMediaStore({ putFile, server: services.server });
  server.dependencies.getNowMs = () => services.clock.getNow().getTime();
  // Early enough for a result to expire on the same day.
  const app = await installApp({ now: `${TODAY}T01:00`, ...scenario }, services);

  return {
    ...app,
    putFile,
    advanceClock: (durationMs) =>
      services.clock.setNow(new Date(services.clock.getNow().getTime() + durationMs)),

    /** Resolves with the kick once it is done, failed or waiting. */
    async sendKick() {
      const { kickId } = await app.analyzeKick();
      await waitForQueue(app);
      return app.getKick(kickId);
    },
  };
}
