export type SignInProvider = 'apple' | 'google';

export interface Account {
  userId: string;
  provider: SignInProvider;
}

export type SignInResult =
  { status: 'success'; account: Account } | { status: 'cancelled' | 'refused' | 'unreachable' };

export interface AuthService {
  /** The account that is signed in, also after a restart; null for a guest. */
  getAccount(): Promise<Account | null>;
  signIn(provider: SignInProvider): Promise<SignInResult>;
  signOut(): Promise<void>;
  /** A valid Firebase ID token, or null for a guest. Rejects when a refresh fails. */
  getIdToken(): Promise<string | null>;
  /** A random UUID that is created once for this installation. */
  getDeviceId(): Promise<string>;
}
