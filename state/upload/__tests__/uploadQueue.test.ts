import { queueKicksOffline, startUpload } from './uploadSetup';
import { installApp, RANGES, waitUntilIdle } from '../../__tests__/support/testApp';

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

test('losing the connection during an upload leaves the kick waiting', async () => {
  const { app } = await startUpload();
  app.services.connectivity.setOnline(false);
  await waitUntilIdle();

  expect(app.getActivities()).toEqual(['offline']);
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
