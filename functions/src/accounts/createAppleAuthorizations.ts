import { sign } from 'jsonwebtoken';
import { z } from 'zod';

import type { AppleAuthorization } from '../../../schemas/api';
import { APPLE_TIMEOUT_MS } from '../durations';
import type { AppleSettings } from '../settings';

const APPLE_URL = 'https://appleid.apple.com';

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface AppleAuthorizations {
  /** Rejects when Apple refuses the code or the key, or cannot be reached. */
  revokeAuthorization(authorization: AppleAuthorization): Promise<void>;
}

/** Calls the Sign in with Apple REST API, which revokes a token but not an authorization code. */
export function createAppleAuthorizations(
  settings: AppleSettings,
  baseUrl = APPLE_URL,
): AppleAuthorizations {
  async function postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<string> {
    const clientSecret = sign({}, settings.APPLE_PRIVATE_KEY, {
      algorithm: 'ES256',
      keyid: settings.APPLE_KEY_ID,
      issuer: settings.APPLE_TEAM_ID,
      subject: clientId,
      audience: APPLE_URL,
      expiresIn: '5m',
    });
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.ok) return text;
    // `summarizeError` logs `status` and `code`, such as `invalid_client` for a wrong key.
    const code = /"error":\s*"(\w+)"/.exec(text)?.[1];
    throw Object.assign(new Error(`Apple refused ${path}.`), { status: response.status, code });
  }

  return {
    async revokeAuthorization({ code, clientId, redirectUri }) {
      const tokenResponse = await postForm('/auth/token', clientId, {
        grant_type: 'authorization_code',
        code,
        ...(redirectUri && { redirect_uri: redirectUri }),
      });
      const token = tokenResponseSchema.parse(JSON.parse(tokenResponse)).refresh_token;
      await postForm('/auth/revoke', clientId, { token, token_type_hint: 'refresh_token' });
    },
  };
}
