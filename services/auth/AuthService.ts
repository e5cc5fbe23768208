import type { Account, SignInProvider } from '../../schemas/account';
import type { AppleAuthorization } from '../../schemas/api';

export type SignInFailure =
  { status: 'cancelled' } | { status: 'unreachable' } | { status: 'refused'; cause: unknown };

export type SignInResult = { status: 'success'; account: Account } | SignInFailure;

export type ReauthenticationResult =
  | { status: 'success'; appleAuthorization?: AppleAuthorization }
  | { status: 'other_account' }
  | SignInFailure;

export interface AuthService {
  /** The account that is signed in, also after a restart; null for a guest. */
  getAccount(): Promise<Account | null>;
  signIn(provider: SignInProvider): Promise<SignInResult>;
  /** Signs the same account in again, also after Firebase has ended its session. */
  reauthenticate(): Promise<ReauthenticationResult>;
  signOut(): Promise<void>;
  /** A valid Firebase ID token, or null for a guest. Rejects when a refresh fails. */
  getIdToken(): Promise<string | null>;
  /** A random UUID that is created once for this installation. */
  getDeviceId(): Promise<string>;
}
