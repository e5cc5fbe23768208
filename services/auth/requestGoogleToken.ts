import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt, TokenError } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

import type { ProviderTokenResult } from './ProviderTokenSource';
import { toSignInFailure } from './toSignInFailure';

/** Runs the authorization-code flow with PKCE. The `openid` scope reveals no name or address. */
export async function requestGoogleToken(clientId: string): Promise<ProviderTokenResult> {
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(discovery);
  if (result.type !== 'success') return toSignInFailure(result);

  try {
    const extraParams = { code_verifier: request.codeVerifier ?? '' };
    const { code } = result.params;
    const { idToken } = await exchangeCodeAsync(
      { clientId, redirectUri, code, extraParams },
      discovery,
    );
    return idToken
      ? { status: 'success', idToken }
      : { status: 'refused', cause: new Error("Google's token response has no id_token.") };
  } catch (cause) {
    return cause instanceof TokenError ? { status: 'refused', cause } : { status: 'unreachable' };
  }
}
