import { randomUUID } from 'node:crypto';

import { getEmulatorUrl, type DevAddress } from '../endpoints';

interface EmulatorSession {
  idToken: string;
  /** The Firebase user id. */
  localId: string;
}

/** Creates a new user in the Auth emulator, which takes JSON claims as a provider's ID token. */
export async function signInToEmulator(
  address: DevAddress,
  providerId = 'google.com',
): Promise<EmulatorSession> {
  const url = `${getEmulatorUrl('auth', address)}/identitytoolkit.googleapis.com/v1`;
  const credential = { providerId, id_token: JSON.stringify({ sub: randomUUID() }) };
  const response = await fetch(`${url}/accounts:signInWithIdp?key=emulator`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      postBody: String(new URLSearchParams(credential)),
      requestUri: 'http://localhost',
      returnSecureToken: true,
    }),
  });
  return response.json();
}
