import { signInAsync } from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { hasErrorCode } from './hasErrorCode';
import type { ProviderTokenResult } from './ProviderTokenSource';
import { toSignInFailure } from './toSignInFailure';
import { APPLE_RETURN_URL } from '../../schemas/api';

const APPLE_DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };

interface BrowserOptions {
  /** The Services ID that is registered with Apple for `relayUrl`. */
  serviceId: string;
  /** Apple posts its response only to an HTTPS URL. */
  relayUrl: string;
}

async function requestNativeToken(nonce: string): Promise<ProviderTokenResult> {
  try {
    const { identityToken, authorizationCode: code } = await signInAsync({
      nonce,
      requestedScopes: [],
    });
    if (!identityToken) throw new Error("Apple's credential has no identityToken.");
    const appleAuthorization =
      code && applicationId ? { code, clientId: applicationId } : undefined;
    return { status: 'success', idToken: identityToken, appleAuthorization };
  } catch (cause) {
    return hasErrorCode(cause, 'ERR_REQUEST_CANCELED')
      ? { status: 'cancelled' }
      : { status: 'refused', cause };
  }
}

async function requestBrowserToken(
  nonce: string,
  { serviceId, relayUrl }: BrowserOptions,
): Promise<ProviderTokenResult> {
  const request = new AuthRequest({
    clientId: serviceId,
    redirectUri: relayUrl,
    responseType: 'code id_token',
    usePKCE: false,
    extraParams: { nonce, response_mode: 'form_post' },
  });
  // promptAsync would wait for `redirectUri`, but the browser returns at APPLE_RETURN_URL.
  const authorizationUrl = await request.makeAuthUrlAsync(APPLE_DISCOVERY);
  const session = await openAuthSessionAsync(authorizationUrl, APPLE_RETURN_URL);
  if (session.type !== 'success') return { status: 'cancelled' };

  const result = request.parseReturnUrl(session.url);
  if (result.type !== 'success') return toSignInFailure(result);
  const { code, id_token: idToken } = result.params;
  const appleAuthorization = code
    ? { code, clientId: serviceId, redirectUri: relayUrl }
    : undefined;
  return { status: 'success', idToken, appleAuthorization };
}

/**
 * Requests no scopes, so Apple reveals no name or address. Apple puts the SHA-256 of `rawNonce` in
 * the token, and Firebase accepts the token only together with `rawNonce`.
 */
export async function requestAppleToken(
  rawNonce: string,
  browserOptions: BrowserOptions,
): Promise<ProviderTokenResult> {
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const result =
    Platform.OS === 'ios'
      ? await requestNativeToken(nonce)
      : await requestBrowserToken(nonce, browserOptions);
  return result.status === 'success' ? { ...result, rawNonce } : result;
}
