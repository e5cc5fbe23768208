import { setUpTestServer } from '../../../functions/src/__tests__/testServer';
import { DAY_MS } from '../../../functions/src/durations';
import { installEmulatedApp, waitUntil } from '../../__tests__/support/emulatedApp';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

test.each([
  ['the phone', (app) => jest.spyOn(app.services.billing, 'getEntitlement')],
  ['the server', () => jest.spyOn(server.dependencies.purchaseVerifier, 'verifyReceipt')],
])('a kick waits while %s cannot reach the store, says why, and goes on', async (_, spyOnStore) => {
  const app = await installEmulatedApp(server);
  const storeRequest = spyOnStore(app).mockRejectedValue(new Error('The store is down.'));
  // One day after the paid month.
  app.advanceClock(32 * DAY_MS);

  const { id } = await app.sendKick();
  expect(app.describeKicks()).toEqual(['Waiting to confirm your subscription']);

  storeRequest.mockRestore();
  await waitUntil(() => app.listUnfinishedKicks().length === 0);
  expect(app.getKick(id).status).toBe('done');
});
