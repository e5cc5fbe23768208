import { z } from 'zod';

/** Fixed, so that no request can send a token anywhere else. */
const APP_REDIRECT_URL = 'uprights://apple-sign-in';

const fieldSchema = z.string().max(8_192).optional();
const appleFormSchema = z
  .object({ id_token: fieldSchema, state: fieldSchema, error: fieldSchema })
  .catch({ error: 'invalid_request' });

/** The app checks `state`, and Firebase checks the token's signature and nonce. */
export function getAppleRedirectUrl(form: unknown): string {
  return `${APP_REDIRECT_URL}?${new URLSearchParams(appleFormSchema.parse(form))}`;
}
