import { createGate, installApp, RANGES } from '../../__tests__/support/testApp';

export async function queueKicksOffline() {
  const app = await installApp({ isOnline: false });
  const results = await app.trackRecording((await app.importRecording()).id, RANGES);
  return { app, kickIds: results.map(({ kickId }) => kickId) };
}

export async function startUpload() {
  const app = await installApp();
  const gate = createGate();
  app.services.mediaStore.gate = gate.promise;
  const { kickId } = await app.analyzeKick();
  return { app, kickId, gate };
}
