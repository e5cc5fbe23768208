import type { SignInFailure } from './AuthService';
import type { SignInProvider } from '../../schemas/account';
import type { AppleAuthorization } from '../../schemas/api';

export interface ProviderToken {
  idToken: string;
  /** The value whose SHA-256 the token holds, where it holds one. */
  rawNonce?: string;
  appleAuthorization?: AppleAuthorization;
}

export type ProviderTokenResult = ({ status: 'success' } & ProviderToken) | SignInFailure;

/** Asks the user to sign in with Apple or Google, and returns that provider's ID token. */
export type ProviderTokenSource = (provider: SignInProvider) => Promise<ProviderTokenResult>;
