import { queueKicksOffline, startUpload } from './uploadSetup';
import { TEST_ANSWERS } from '../../../dev/testing/testAnswers';
import { installApp, RANGES, waitUntilIdle } from '../../__tests__/support/testApp';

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
