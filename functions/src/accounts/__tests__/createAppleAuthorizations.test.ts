import { generateKeyPairSync } from 'node:crypto';
import { text } from 'node:stream/consumers';

import { verify } from 'jsonwebtoken';

import { startHttpServer } from '../../../../dev/functions/startHttpServer';
import { createAppleAuthorizations } from '../createAppleAuthorizations';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const SETTINGS = {
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).trim(),
};
const IOS_AUTHORIZATION = { code: 'code-1', clientId: 'com.example.uprights' };

let server;
let formsByPath;
let refusedPath;

beforeEach(async () => {
  formsByPath = {};
  refusedPath = null;
  server = await startHttpServer(async (request, response) => {
    formsByPath[request.url] = Object.fromEntries(new URLSearchParams(await text(request)));
    if (request.url === refusedPath) response.writeHead(400).end('{"error":"invalid_client"}');
    else response.end(request.url === '/auth/token' ? '{"refresh_token":"refresh-1"}' : '');
  });
});

afterEach(() => server.stop());

function revokeAuthorization(authorization = IOS_AUTHORIZATION) {
  return createAppleAuthorizations(SETTINGS, server.url).revokeAuthorization(authorization);
}

test('exchanges the code, then revokes its refresh token', async () => {
  await revokeAuthorization();
  const client = { client_id: IOS_AUTHORIZATION.clientId, client_secret: expect.any(String) };
  expect(formsByPath).toEqual({
    '/auth/token': { ...client, grant_type: 'authorization_code', code: 'code-1' },
    '/auth/revoke': { ...client, token: 'refresh-1', token_type_hint: 'refresh_token' },
  });
});

test('sends the redirect URI with a code from the browser flow', async () => {
  const redirectUri = 'https://example.test/relayAppleSignIn';
  await revokeAuthorization({ code: 'code-1', clientId: 'com.example.service', redirectUri });
  expect(formsByPath['/auth/token'].redirect_uri).toBe(redirectUri);
});

test('signs the client secret with the key, for the client of the code', async () => {
  await revokeAuthorization();
  const secret = formsByPath['/auth/revoke'].client_secret;
  expect(verify(secret, publicKey, { complete: true })).toMatchObject({
    header: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: IOS_AUTHORIZATION.clientId, aud: 'https://appleid.apple.com' },
  });
});

test.each(['/auth/token', '/auth/revoke'])(
  'rejects with the code of a refused %s',
  async (path) => {
    refusedPath = path;
    await expect(revokeAuthorization()).rejects.toMatchObject({
      status: 400,
      code: 'invalid_client',
    });
  },
);
