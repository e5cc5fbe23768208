import type { AuthSessionResult } from 'expo-auth-session';

import type { SignInFailure } from './AuthService';

/** The errors that Google and Apple return when the user declines on the provider's own page. */
const CANCELLATION_CODES = ['access_denied', 'user_cancelled_authorize'];

/** Classifies a browser session that did not succeed. A wrong `state` parameter is a refusal. */
export function toSignInFailure(result: AuthSessionResult): SignInFailure {
  const error = result.type === 'error' ? result.error : null;
  return error && !CANCELLATION_CODES.includes(error.code)
    ? { status: 'refused', cause: error }
    : { status: 'cancelled' };
}
