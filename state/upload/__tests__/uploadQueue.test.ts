import { TEST_ANSWERS } from '../../../dev/testing/testAnswers';
import { ServerError } from '../../../services/server/ServerError';
import { createGate, installApp, RANGES, waitUntilIdle } from '../../__tests__/support/testApp';

afterEach(() => jest.useRealTimers());

async function queueKicksOffline() {
  const app = await installApp({ isOnline: false });
  const results = await app.trackRecording((await app.importRecording()).id, RANGES);
  return { app, kickIds: results.map(({ kickId }) => kickId) };
}

async function startUpload() {
  const app = await installApp();
  const gate = createGate();
  app.services.mediaStore.gate = gate.promise;
  const { kickId } = await app.analyzeKick();
  return { app, kickId, gate };
}

test('kicks that wait offline are sent on reconnect, in order and once each', async () => {
  const { app, kickIds } = await queueKicksOffline();
  expect(app.describeKicks()).toEqual(RANGES.map(() => 'Waiting for connection'));

  const put = jest.spyOn(app.services.mediaStore, 'put');
  app.services.connectivity.setOnline(true);
  await waitUntilIdle();
  expect(put.mock.calls.map(([jobId]) => jobId)).toEqual(kickIds);
  expect(app.listUnfinishedKicks()).toEqual([]);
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
  await app.setConsent(false);
  app.services.connectivity.setOnline(true);
  await waitUntilIdle();

  expect(app.getActivities()).toEqual(RANGES.map(() => 'needs_consent'));
  expect(app.services.server.jobsById.size).toBe(0);
});

test.each([
  ['withdrawing consent', (app) => app.setConsent(false)],
  ['deleting the kick', (app, kickId) => app.deleteKick(kickId)],
  ['deleting all kicks', (app) => app.stores.kicks.getState().deleteAllKicks()],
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

  expect(app.getActivities()).toEqual(['offline']);
});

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

test('a kick that the server refused for the limit says so, and is sent the next day', async () => {
  const app = await installApp();
  app.services.server.errorCode = 'daily_limit_reached';
  await app.analyzeKick();
  expect(app.describeKicks()).toEqual(['Daily limit reached.']);

  app.services.server.errorCode = null;
  app.services.clock.setNow(new Date('2027-01-08T00:01'));
  await waitUntilIdle();
  expect(app.listDoneKicks()).toHaveLength(1);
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

test('a kick is scored under the answers with which it was filmed', async () => {
  const app = await installApp({ isOnline: false });
  const submitKick = jest.spyOn(app.services.server, 'submitKick');
  await app.analyzeKick();
  await app.saveAnswers({ style: 'straight_on' });
  app.services.connectivity.setOnline(true);
  await waitUntilIdle();

  expect(submitKick.mock.lastCall[2]).toMatchObject({ style: 'soccer' });
});

test('the server gets the kicker’s own foot for a mirrored video', async () => {
  const app = await installApp();
  const submitKick = jest.spyOn(app.services.server, 'submitKick');
  app.services.engine.observedFoot = 'left';
  const { kickId } = await app.analyzeKick();
  expect(app.getActivities()).toEqual(['needs_foot']);

  await app.stores.kicks.getState().updateKick(kickId, () => ({ foot: 'right' }));
  await waitUntilIdle();
  expect(submitKick.mock.lastCall).toMatchObject([kickId, { foot: 'right' }, { foot: 'right' }]);
});

describe('an adult’s consent', () => {
  async function filmAsYouth() {
    const app = await installApp({ answers: { level: 'adult' } });
    await app.saveAnswers({ level: 'youth' });
    await app.analyzeKick();
    return app;
  }

  test('does not send a youth’s kick', async () => {
    expect((await filmAsYouth()).getActivities()).toEqual(['needs_consent']);
  });

  test('does not send it after a change back to adult either', async () => {
    const app = await filmAsYouth();
    await app.saveAnswers({ level: 'adult' });
    await waitUntilIdle();

    expect(app.services.server.jobsById.size).toBe(0);
  });
});

test('one kicker’s consent does not send another’s kick', async () => {
  const app = await installApp({ hasConsent: false });
  await app.analyzeKick();
  await app.stores.kickers.getState().addKicker(TEST_ANSWERS);
  await app.setConsent(true);
  const { kickId } = await app.analyzeKick();

  expect(app.services.server.scoredKickIds).toEqual([kickId]);
});
