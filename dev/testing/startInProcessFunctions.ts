import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { Firestore } from 'firebase-admin/firestore';

import type { Dependencies } from '../../functions/src/Dependencies';
import { handleApiRequest } from '../../functions/src/http/handleApiRequest';
import type { ApiFunctionName } from '../../schemas/api';
import { DEV_PROJECT_ID, getEmulatorUrl, type DevAddress } from '../endpoints';
import { DirectoryClipStorage } from '../functions/DirectoryClipStorage';
import { fakeAppleAuthorizations } from '../functions/fakeAppleAuthorizations';
import { fakeCoachModel } from '../functions/fakeCoachModel';
import { fakePurchaseVerifier } from '../functions/fakePurchaseVerifier';
import { startClipServer } from '../functions/startClipServer';
import { startHttpServer } from '../functions/startHttpServer';

interface InProcessFunctions {
  url: string;
  /** Read on each request, so a change to one of them takes effect at once. */
  dependencies: Dependencies;
  stop(): Promise<void>;
}

/**
 * Serves the API from this process, where a test can set the clock or inject a fault. It uses the
 * Auth emulator at `address`, and an empty Firestore project and clip directory of its own.
 */
export async function startInProcessFunctions(address: DevAddress): Promise<InProcessFunctions> {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = new URL(getEmulatorUrl('auth', address)).host;
  process.env.FIRESTORE_EMULATOR_HOST = new URL(getEmulatorUrl('firestore', address)).host;

  const instanceName = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, instanceName);
  const clipDirectory = await mkdtemp(path.join(tmpdir(), 'uprights-clips-'));
  const clipServer = await startClipServer(clipDirectory);
  const dependencies: Dependencies = {
    appleAuthorizations: { ...fakeAppleAuthorizations },
    auth: getAuth(app),
    clipStorage: new DirectoryClipStorage(clipServer.settings),
    coachModel: { ...fakeCoachModel },
    firestore: new Firestore({ projectId: instanceName }),
    getNowMs: Date.now,
    logger: console,
    purchaseVerifier: fakePurchaseVerifier,
  };

  const server = await startHttpServer(async (request, response) => {
    const requestText = await text(request);
    const name = path.basename(request.url ?? '') as ApiFunctionName;
    const { status, body } = await handleApiRequest(dependencies, name, {
      method: request.method ?? '',
      body: JSON.parse(requestText),
      bodyByteCount: Buffer.byteLength(requestText),
      getHeader: (headerName) => request.headersDistinct[headerName.toLowerCase()]?.[0],
    });
    response.writeHead(status).end(JSON.stringify(body));
  });

  return {
    url: server.url,
    dependencies,
    async stop() {
      await Promise.all([server.stop(), clipServer.stop(), deleteApp(app)]);
      await dependencies.firestore.terminate();
      await rm(clipDirectory, { recursive: true });
    },
  };
}
