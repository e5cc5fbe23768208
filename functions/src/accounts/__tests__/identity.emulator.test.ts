import { getOutcome, setUpTestServer, signIn } from '../../__tests__/testServer';

const server = setUpTestServer();

/** The emulator's tokens are unsigned, so a test can change their claims. */
function replaceClaims(idToken, claims) {
  const [header, payload] = idToken.split('.');
  const changedClaims = { ...JSON.parse(Buffer.from(payload, 'base64url')), ...claims };
  return `${header}.${Buffer.from(JSON.stringify(changedClaims)).toString('base64url')}.`;
}

test.each([
  ['a malformed token', () => 'not-a-token'],
  ['an empty token', () => ''],
  ['an expired token', (idToken) => replaceClaims(idToken, { exp: 1_000_000_000 })],
  ['another project’s token', (idToken) => replaceClaims(idToken, { aud: 'demo-other' })],
  [
    'a token of another provider',
    (idToken) => replaceClaims(idToken, { firebase: { sign_in_provider: 'anonymous' } }),
  ],
])('%s is refused, not treated as a guest’s call', async (_, changeToken) => {
  await signIn(server.client);
  server.client.idToken = changeToken(server.client.idToken);
  expect(await getOutcome(server.client.uploadKick())).toBe('unauthenticated');
});

test('a disabled user is refused', async () => {
  const userId = await signIn(server.client);
  await server.dependencies.auth.updateUser(userId, { disabled: true });
  expect(await getOutcome(server.client.uploadKick())).toBe('session_ended');
});

test('an outage of Firebase Auth is retryable, and does not blame the token', async () => {
  await signIn(server.client);
  jest.spyOn(server.dependencies.auth, 'verifyIdToken').mockRejectedValueOnce(new Error('Down'));
  expect(await getOutcome(server.client.uploadKick())).toBe('unavailable');
});

test.each(['', 'my-phone'])('the device identifier "%s" is refused', async (deviceId) => {
  server.client.deviceId = deviceId;
  expect(await getOutcome(server.client.uploadKick())).toBe('unauthenticated');
});

test.each([
  ['a guest', () => {}],
  ['a signed-in user', (client) => signIn(client)],
])('the job of %s answers no other caller', async (_, prepareClient) => {
  const otherClient = server.createClient();
  await Promise.all([server.client, otherClient].map(prepareClient));
  const jobId = await server.client.uploadKick();

  expect(await getOutcome(otherClient.api.getResult(jobId))).toBe('job_not_found');
  expect(await getOutcome(otherClient.submitKick(jobId))).toBe('job_not_found');
  expect(await getOutcome(otherClient.api.cancelUpload(jobId))).toBe('job_not_found');
  expect(await server.listClipIds()).toEqual([jobId]);
});

test('two callers with the same kick id get separate jobs', async () => {
  const request = server.client.createRequest();
  const { jobId } = await server.client.analyzeKick(request);
  expect(await server.createClient().uploadKick(request)).not.toBe(jobId);
});

test('a guest who signs in after the upload gets the result', async () => {
  const jobId = await server.client.uploadKick();
  await signIn(server.client);
  await server.client.submitKick(jobId);
  expect(await server.client.api.getResult(jobId)).toMatchObject({ status: 'done' });
});

test('a user who signs out after the upload gets the result', async () => {
  await signIn(server.client);
  const jobId = await server.client.uploadKick();
  server.client.idToken = null;
  await server.client.submitKick(jobId);
  expect(await server.client.api.getResult(jobId)).toMatchObject({ status: 'done' });
});
