import { createReceipt } from '../../../../dev/testing/TestClient';
import { getOutcome, setUpTestServer, signIn } from '../../__tests__/testServer';
import { DAY_MS } from '../../durations';

const server = setUpTestServer();

test.each([
  ['an empty', ''],
  ['an unknown', 'a receipt of another app'],
  ['an expired', createReceipt('2020-01-01T00:00:00.000Z')],
])('%s receipt is refused, and nothing is stored', async (_, receipt) => {
  await signIn(server.client);
  server.client.receipt = receipt;
  expect(await getOutcome(server.client.uploadKick())).toBe('not_entitled');
  expect(await server.dependencies.firestore.listCollections()).toEqual([]);
});

test('an outage of the store is retryable, and does not deny the subscription', async () => {
  server.dependencies.purchaseVerifier = { verifyReceipt: () => Promise.reject(new Error('Down')) };
  expect(await getOutcome(server.client.uploadKick())).toBe('store_unreachable');
});

test.each(['apple', 'google'])(
  'the Account record of a user of %s holds no kick data',
  async (provider) => {
    const userId = await signIn(server.client, `${provider}.com`);
    await server.client.analyzeKick();
    const expectedAccount = { userId, provider, createdAt: expect.any(String) };
    expect(await server.listDocuments('accounts')).toEqual([expectedAccount]);
  },
);

test('a renewal updates the entitlement record and leaves the Account record', async () => {
  await signIn(server.client);
  await server.client.uploadKick();
  const accounts = await server.listDocuments('accounts');

  const expiresAt = '2101-01-01T00:00:00.000Z';
  server.advanceClock(DAY_MS);
  server.client.receipt = createReceipt(expiresAt);
  await server.client.uploadKick();

  expect(await server.listDocuments('entitlements')).toMatchObject([{ expiresAt }]);
  expect(await server.listDocuments('accounts')).toEqual(accounts);
});
