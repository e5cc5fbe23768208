import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { requestAppleToken } from '../requestAppleToken';
import { requestGoogleToken } from '../requestGoogleToken';

// Only the native modules are replaced; expo-auth-session itself runs.
jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'com.example.uprights' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    CryptoEncoding: { HEX: 'hex', BASE64: 'base64' },
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, options) =>
      crypto
        .createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

const APPLE_OPTIONS = { serviceId: 'com.example.service', relayUrl: 'https://example.test/relay' };

const hashText = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const parseQuery = (url) => Object.fromEntries(new URL(url).searchParams);
const getAuthorizationQuery = () => parseQuery(openAuthSessionAsync.mock.lastCall[0]);

/** The browser returns with `params`, and with the request's `state` unless they hold one. */
function mockRedirect(params) {
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    const query = new URLSearchParams({ state: parseQuery(url).state, ...params });
    return { type: 'success', url: `${returnUrl}?${query}` };
  });
}

function mockTokenResponse(body) {
  fetch.mockResolvedValue({ headers: new Map(), json: async () => body });
}

beforeEach(() => {
  globalThis.fetch = jest.fn();
});

describe('Google', () => {
  test('exchanges the code with the verifier of its PKCE challenge', async () => {
    mockRedirect({ code: 'code-1' });
    mockTokenResponse({ access_token: 'access', id_token: 'id-token' });

    expect(await requestGoogleToken('client')).toEqual({ status: 'success', idToken: 'id-token' });
    const exchange = Object.fromEntries(new URLSearchParams(fetch.mock.lastCall[1].body));
    expect(exchange).toMatchObject({
      code: 'code-1',
      client_id: 'client',
      redirect_uri: 'com.example.uprights:/oauthredirect',
    });
    expect(getAuthorizationQuery()).toMatchObject({
      scope: 'openid',
      redirect_uri: exchange.redirect_uri,
      code_challenge: hashText(exchange.code_verifier, 'base64url'),
    });
  });

  test.each([
    [{ code: 'code-1', state: 'other' }, 'refused'],
    [{ error: 'admin_policy_enforced' }, 'refused'],
    [{ error: 'access_denied' }, 'cancelled'],
  ])('a redirect with %j is %s, without an exchange', async (params, status) => {
    mockRedirect(params);
    expect(await requestGoogleToken('client')).toMatchObject({ status });
    expect(fetch).not.toHaveBeenCalled();
  });

  test.each(['cancel', 'dismiss'])('a browser that closes with %s is cancelled', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });
    expect(await requestGoogleToken('client')).toEqual({ status: 'cancelled' });
  });

  test('a rejected code is refused', async () => {
    mockRedirect({ code: 'code-1' });
    mockTokenResponse({ error: 'invalid_grant' });
    expect(await requestGoogleToken('client')).toMatchObject({ status: 'refused' });
  });

  test('a failed connection during the exchange is unreachable', async () => {
    mockRedirect({ code: 'code-1' });
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    expect(await requestGoogleToken('client')).toEqual({ status: 'unreachable' });
  });
});

describe('Apple on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('sends Apple the hashed nonce and returns the raw one', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'id-token', authorizationCode: 'code-1' });
    expect(await requestAppleToken('nonce-1', APPLE_OPTIONS)).toEqual({
      status: 'success',
      idToken: 'id-token',
      rawNonce: 'nonce-1',
      appleAuthorization: { code: 'code-1', clientId: 'com.example.uprights' },
    });
    expect(signInAsync).toHaveBeenLastCalledWith({
      nonce: hashText('nonce-1', 'hex'),
      requestedScopes: [],
    });
  });

  test.each([
    ['ERR_REQUEST_CANCELED', 'cancelled'],
    ['ERR_REQUEST_FAILED', 'refused'],
  ])('%s is %s', async (code, status) => {
    signInAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
    expect(await requestAppleToken('nonce-1', APPLE_OPTIONS)).toMatchObject({ status });
  });
});

describe('Apple on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test('has Apple post to the relay, and takes the token from the app’s own URL', async () => {
    mockRedirect({ id_token: 'id-token', code: 'code-1' });
    expect(await requestAppleToken('nonce-1', APPLE_OPTIONS)).toEqual({
      status: 'success',
      idToken: 'id-token',
      rawNonce: 'nonce-1',
      appleAuthorization: {
        code: 'code-1',
        clientId: APPLE_OPTIONS.serviceId,
        redirectUri: APPLE_OPTIONS.relayUrl,
      },
    });
    expect(openAuthSessionAsync.mock.lastCall[1]).toBe('uprights://apple-sign-in');
    expect(getAuthorizationQuery()).toEqual({
      client_id: APPLE_OPTIONS.serviceId,
      redirect_uri: APPLE_OPTIONS.relayUrl,
      response_type: 'code id_token',
      response_mode: 'form_post',
      nonce: hashText('nonce-1', 'hex'),
      state: expect.any(String),
    });
  });

  test.each([
    [{ id_token: 'id-token', state: 'other' }, 'refused'],
    [{ error: 'user_cancelled_authorize' }, 'cancelled'],
  ])('a redirect with %j is %s', async (params, status) => {
    mockRedirect(params);
    expect(await requestAppleToken('nonce-1', APPLE_OPTIONS)).toMatchObject({ status });
  });
});
