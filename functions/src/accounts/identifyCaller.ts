import { FirebaseAuthError, type DecodedIdToken } from 'firebase-admin/auth';
import { z } from 'zod';

import { createCaller, type Caller, type VerifiedAccount } from './Caller';
import { DEVICE_ID_HEADER, type ApiErrorCode } from '../../../schemas/api';
import { ApiError } from '../ApiError';
import type { Dependencies } from '../Dependencies';

type Auth = Dependencies['auth'];

const PROVIDERS: Partial<Record<string, VerifiedAccount['provider']>> = {
  'apple.com': 'apple',
  'google.com': 'google',
};

/** Any other error is a fault of the Auth service, not of the token. */
const TOKEN_ERROR_CODES: Partial<Record<string, ApiErrorCode>> = {
  'auth/argument-error': 'unauthenticated',
  'auth/id-token-expired': 'unauthenticated',
  'auth/invalid-id-token': 'unauthenticated',
  'auth/id-token-revoked': 'session_ended',
  'auth/user-disabled': 'session_ended',
};

/** The token is genuine, but its Firebase user no longer exists. */
export class DeletedAccountError extends ApiError {
  constructor() {
    super('session_ended', 'The account of this ID token has been deleted.');
  }
}

export function isUserNotFound(error: unknown): boolean {
  return error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
}

async function verifyToken(auth: Auth, idToken: string): Promise<DecodedIdToken> {
  try {
    // Without this check, the token of a deleted account stays valid for up to an hour.
    const checkRevoked = true;
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    if (isUserNotFound(error)) throw new DeletedAccountError();
    const code = error instanceof FirebaseAuthError && TOKEN_ERROR_CODES[error.code];
    if (code) throw new ApiError(code, `The ID token was refused: ${error.code}.`);
    throw error;
  }
}

async function verifyAccount(auth: Auth, authorization: string): Promise<VerifiedAccount> {
  const idToken = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!idToken) throw new ApiError('unauthenticated', 'Authorization must be "Bearer <ID token>".');
  const { uid, firebase } = await verifyToken(auth, idToken);
  const provider = PROVIDERS[firebase.sign_in_provider];
  if (!provider) throw new ApiError('unauthenticated', 'The provider must be Apple or Google.');
  return { userId: uid, provider };
}

/** A request with an Authorization header is never treated as a guest's. */
export async function identifyCaller(
  auth: Auth,
  getHeader: (name: string) => string | undefined,
): Promise<Caller> {
  const deviceId = z.uuid().safeParse(getHeader(DEVICE_ID_HEADER)).data;
  if (!deviceId) throw new ApiError('unauthenticated', `${DEVICE_ID_HEADER} must be a UUID.`);
  const authorization = getHeader('Authorization');
  const account = authorization === undefined ? null : await verifyAccount(auth, authorization);
  return createCaller(deviceId, account);
}
