import { queueKicksOffline } from './uploadSetup';
import { ServerError } from '../../../services/server/ServerError';
import { installApp, waitUntilIdle } from '../../__tests__/support/testApp';

afterEach(() => jest.useRealTimers());

test('an unreachable server is tried again with growing delays while online', async () => {
  jest.useFakeTimers();
  const app = await installApp();
  const createUpload = jest.spyOn(app.services.server, 'createUpload');
  app.services.server.errorCode = 'unreachable';
  await app.analyzeKick();
  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000);
  expect(createUpload).toHaveBeenCalledTimes(4);
  expect(app.describeKicks()).toEqual(['Waiting for connection']);

  app.services.server.errorCode = null;
  await jest.advanceTimersByTimeAsync(16_000);
  expect(app.listDoneKicks()).toHaveLength(1);
});

test('a kick whose result expired is sent again without a tap, and counted once', async () => {
  const app = await installApp();
  const { server } = app.services;
  jest.spyOn(server, 'getResult').mockRejectedValueOnce(new ServerError('unreachable', ''));
  const { kickId } = await app.analyzeKick();
  expect(app.getKick(kickId).status).toBe('scoring');

  server.jobsById.clear();
  const restartedApp = await app.restart();
  expect(restartedApp.listDoneKicks().map(({ id }) => id)).toEqual([kickId]);
  expect(restartedApp.countAnalysesLeft()).toBe(59);
});

test('a job that stays in scoring fails instead of blocking the queue', async () => {
  jest.useFakeTimers();
  const app = await installApp();
  jest.spyOn(app.services.server, 'getResult').mockResolvedValue({ status: 'scoring' });
  await app.analyzeKick();
  await jest.advanceTimersByTimeAsync(91_000);

  expect(app.getErrorCodes()).toEqual(['scoring_failed']);
});

test('a failed upload offers Retry, which does not track the clip again', async () => {
  const app = await installApp();
  app.services.mediaStore.error = new Error('The upload stalled.');
  const { kickId } = await app.analyzeKick();
  expect(app.getErrorCodes()).toEqual(['upload_failed']);

  app.services.mediaStore.error = null;
  app.services.engine.error = new Error('Unexpected tracking.');
  await app.retryKick(kickId);
  app.stores.uploads.getState().restartQueue();
  await waitUntilIdle();
  expect(app.getKick(kickId).status).toBe('done');
});

test('an upload that fails after a return from the background is sent again without a tap', async () => {
  jest.useFakeTimers();
  const app = await installApp();
  const { clock, mediaStore } = app.services;
  jest.spyOn(mediaStore, 'put').mockImplementationOnce(async () => {
    clock.setNow(clock.getNow());
    throw new Error('The system closed the socket.');
  });
  await app.analyzeKick();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(app.listDoneKicks()).toHaveLength(1);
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

  await app.retryKick(kickIds[0]);
  await waitUntilIdle();
  expect(app.listDoneKicks()).toHaveLength(3);
});

test('after one 503, a queue of 25 kicks is scored in order without a tap', async () => {
  jest.useFakeTimers();
  const app = await installApp({ isOnline: false });
  const kickIds = [];
  for (let index = 0; index < 25; index += 1) {
    kickIds.push((await app.analyzeKick()).kickId);
    jest.advanceTimersByTime(1_000);
  }
  const { server, connectivity } = app.services;
  jest.spyOn(server, 'createUpload').mockRejectedValueOnce(new ServerError('unavailable', '503'));
  connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(server.scoredKickIds).toEqual(kickIds);
});

test('a clip is uploaded once, however often its submission times out', async () => {
  jest.useFakeTimers();
  const app = await installApp();
  const put = jest.spyOn(app.services.mediaStore, 'put');
  const submitKick = jest
    .spyOn(app.services.server, 'submitKick')
    .mockRejectedValue(new ServerError('unavailable', '504'));
  await app.analyzeKick();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(submitKick).toHaveBeenCalledTimes(5);
  expect(put).toHaveBeenCalledTimes(1);
});

test('a kick on which the server always fails does not hold up the others', async () => {
  jest.useFakeTimers();
  const { app, kickIds } = await queueKicksOffline();
  const { server, connectivity } = app.services;
  const submitKick = server.submitKick.bind(server);
  jest.spyOn(server, 'submitKick').mockImplementation(async (jobId, ...args) => {
    if (jobId === kickIds[0]) throw new ServerError('unavailable', '503');
    return submitKick(jobId, ...args);
  });
  connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(server.scoredKickIds).toEqual(kickIds.slice(1));
});

test('an upload that keeps failing is tried three times, and then waits for Retry', async () => {
  jest.useFakeTimers();
  const app = await installApp();
  const put = jest.spyOn(app.services.mediaStore, 'put').mockRejectedValue(new Error('Stalled.'));
  await app.analyzeKick();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(put).toHaveBeenCalledTimes(3);
  expect(app.getErrorCodes()).toEqual(['upload_failed']);
});

test('a kick whose attempts ran out in an outage is sent once another kick succeeds', async () => {
  jest.useFakeTimers();
  const app = await installApp();
  app.services.mediaStore.error = new Error('HTTP 503.');
  await app.analyzeKick();
  await jest.advanceTimersByTimeAsync(60_000);
  app.services.mediaStore.error = null;
  await app.analyzeKick();

  expect(app.listDoneKicks()).toHaveLength(2);
});

test('a failed sign-out after an ended session does not block the queue', async () => {
  jest.useFakeTimers();
  const app = await installApp();
  const { auth, server } = app.services;
  await app.stores.account.getState().signIn('apple');
  jest.spyOn(server, 'createUpload').mockRejectedValueOnce(new ServerError('session_ended', ''));
  jest.spyOn(auth, 'signOut').mockRejectedValueOnce(new Error('The keychain is locked.'));
  await app.analyzeKick();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(app.listDoneKicks()).toHaveLength(1);
});
