import { createGate, installApp, RANGES, waitUntilIdle } from './support/testApp';
import { ServerError } from '../../../services/server/ServerError';

afterEach(() => jest.useRealTimers());

async function queueKicksOffline() {
  const app = await installApp({ isOnline: false });
  const outcomes = await app.trackRanges((await app.importRecording()).id, RANGES);
  return { app, kickIds: outcomes.map(({ kickId }) => kickId) };
}

async function startUpload() {
  const app = await installApp();
  const gate = createGate();
  app.services.mediaStore.gate = gate.promise;
  const { kickId } = await app.analyseKick();
  return { app, kickId, gate };
}

test('kicks that wait offline are sent on reconnect, in order and once each', async () => {
  const { app, kickIds } = await queueKicksOffline();
  expect(app.describeKicks()).toEqual(RANGES.map(() => 'Waiting for connection'));

  const put = jest.spyOn(app.services.mediaStore, 'put');
  app.services.connectivity.setOnline(true);
  await waitUntilIdle();
  expect(put.mock.calls.map(([jobId]) => jobId)).toEqual(kickIds);
  expect(app.getKicks().unfinishedKicks).toEqual([]);
});

test('kicks that wait offline are sent at the next launch', async () => {
  const { app, kickIds } = await queueKicksOffline();
  app.stop();
  app.services.connectivity.setOnline(true);
  await app.restart();

  expect(app.services.server.scoredKickIds).toEqual(kickIds);
});

test('withdrawing consent stops the kicks that wait', async () => {
  const { app } = await queueKicksOffline();
  await app.stores.profile.getState().setUploadConsent(false);
  app.services.connectivity.setOnline(true);
  await waitUntilIdle();

  expect(app.getActivities()).toEqual(RANGES.map(() => 'needs_consent'));
  expect(app.services.server.jobsById.size).toBe(0);
});

test.each([
  ['withdrawing consent', (app) => app.stores.profile.getState().setUploadConsent(false)],
  ['deleting the kick', (app, kickId) => app.getKicks().deleteKick(kickId)],
  ['deleting all kicks', (app) => app.getKicks().deleteAllKicks()],
])('%s stops an upload under way and removes its remote clip', async (_, stopUpload) => {
  const { app, kickId, gate } = await startUpload();
  const remove = jest.spyOn(app.services.mediaStore, 'remove');
  await stopUpload(app, kickId);
  gate.open();
  await waitUntilIdle();

  expect(remove).toHaveBeenCalledWith(kickId);
  expect(app.services.server.scoredKickIds).toEqual([]);
});

test('losing the connection during an upload leaves the kick waiting', async () => {
  const { app } = await startUpload();
  app.services.connectivity.setOnline(false);
  await waitUntilIdle();

  expect(app.getActivities()).toEqual(['waiting_for_connection']);
});

test('an unreachable server is tried again with growing delays while online', async () => {
  jest.useFakeTimers();
  const app = await installApp();
  const createUpload = jest.spyOn(app.services.server, 'createUpload');
  app.services.server.errorCode = 'unreachable';
  await app.analyseKick();
  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000);
  expect(createUpload).toHaveBeenCalledTimes(4);
  expect(app.describeKicks()).toEqual(['Waiting for connection']);

  app.services.server.errorCode = null;
  await jest.advanceTimersByTimeAsync(16_000);
  expect(app.getKicks().recentDoneKicks).toHaveLength(1);
});

test('a kick whose result expired is sent again without a tap, and counted once', async () => {
  const app = await installApp();
  const { server } = app.services;
  jest.spyOn(server, 'getResult').mockRejectedValueOnce(new ServerError('unreachable', ''));
  const { kickId } = await app.analyseKick();
  expect(app.getKicks().kicksById[kickId].status).toBe('scoring');

  server.jobsById.clear();
  const { recentDoneKicks, summary } = (await app.restart()).getKicks();
  expect(recentDoneKicks.map(({ id }) => id)).toEqual([kickId]);
  expect(summary.usageDays[0].analysesCount).toBe(1);
});

test('a job that stays in scoring fails instead of blocking the queue', async () => {
  jest.useFakeTimers();
  const app = await installApp();
  jest.spyOn(app.services.server, 'getResult').mockResolvedValue({ status: 'scoring' });
  await app.analyseKick();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(app.getErrorCodes()).toEqual(['scoring_failed']);
});

test('a failed upload offers Retry, which does not track the clip again', async () => {
  const app = await installApp();
  app.services.mediaStore.error = new Error('The upload stalled.');
  const { kickId } = await app.analyseKick();
  expect(app.getErrorCodes()).toEqual(['upload_failed']);

  app.services.mediaStore.error = null;
  app.services.engine.error = new Error('Unexpected tracking.');
  await app.getKicks().retryKick(kickId);
  await waitUntilIdle();
  expect(app.getKicks().kicksById[kickId].status).toBe('done');
});

test('a kick that the server refused for the limit says so, and is sent the next day', async () => {
  const app = await installApp();
  app.services.server.errorCode = 'daily_limit_reached';
  await app.analyseKick();
  expect(app.describeKicks()).toEqual(['Daily limit reached.']);

  app.services.server.errorCode = null;
  app.services.clock.setNow(new Date('2027-01-08T00:01'));
  await waitUntilIdle();
  expect(app.getKicks().recentDoneKicks).toHaveLength(1);
});

test('an upload that fails after a return from the background is sent again without a tap', async () => {
  const app = await installApp();
  const { clock, mediaStore } = app.services;
  jest.spyOn(mediaStore, 'put').mockImplementationOnce(async () => {
    clock.setNow(clock.getNow());
    throw new Error('The system closed the socket.');
  });
  await app.analyseKick();

  expect(app.getKicks().recentDoneKicks).toHaveLength(1);
});

describe('kicks that wait when the subscription lapses', () => {
  async function queueKicksUntilLapse() {
    const { app, kickIds } = await queueKicksOffline();
    await app.services.billing.cancelRenewal();
    app.services.clock.setNow(new Date('2027-03-01T12:00'));
    app.services.connectivity.setOnline(true);
    await waitUntilIdle();
    return { app, kickIds };
  }

  test('say that they need one', async () => {
    const { app } = await queueKicksUntilLapse();
    expect(app.describeKicks()).toEqual(RANGES.map(() => expect.stringContaining('subscription')));
  });

  test('are sent in order after a new purchase', async () => {
    const { app, kickIds } = await queueKicksUntilLapse();
    expect(app.services.server.jobsById.size).toBe(0);
    await app.stores.entitlement.getState().purchaseProduct('uprights.weekly');
    await waitUntilIdle();
    expect(app.services.server.scoredKickIds).toEqual(kickIds);
  });
});

test('a missing video fails that kick only', async () => {
  const { app, kickIds } = await queueKicksOffline();
  await app.services.fileStore.removePath(`kicks/${kickIds[0]}/clip.mp4`);
  app.services.connectivity.setOnline(true);
  await waitUntilIdle();

  expect(app.getErrorCodes()).toEqual(['video_missing']);
  expect(app.services.server.scoredKickIds).toEqual(kickIds.slice(1));
});

test('a kick with a damaged pose file is tracked again on Retry', async () => {
  const { app, kickIds } = await queueKicksOffline();
  await app.services.fileStore.writeText(`kicks/${kickIds[0]}/pose.json`, '{');
  app.services.connectivity.setOnline(true);
  await waitUntilIdle();
  expect(app.getErrorCodes()).toEqual(['pose_data_missing']);

  await app.getKicks().retryKick(kickIds[0]);
  await waitUntilIdle();
  expect(app.getKicks().recentDoneKicks).toHaveLength(3);
});
