import { z } from 'zod';

import { APPLE_RETURN_URL } from '../../../schemas/api';

const fieldSchema = z.string().max(8_192).optional();
const appleFormSchema = z
  .object({ id_token: fieldSchema, code: fieldSchema, state: fieldSchema, error: fieldSchema })
  .catch({ error: 'invalid_request' });

/**
 * The app checks `state`, and Firebase checks the token's signature and nonce. `code` is of no use
 * without the server's key.
 */
export function getAppleRedirectUrl(form: unknown): string {
  return `${APPLE_RETURN_URL}?${new URLSearchParams(appleFormSchema.parse(form))}`;
}
