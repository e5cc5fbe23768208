import type { SignInFailure } from './AuthService';
import type { SignInProvider } from '../../schemas/account';

export type ProviderTokenResult =
  /** `rawNonce` is the value whose SHA-256 the token holds, where it holds one. */
  { status: 'success'; idToken: string; rawNonce?: string } | SignInFailure;

/** Asks the user to sign in with Apple or Google, and returns that provider's ID token. */
export type ProviderTokenSource = (provider: SignInProvider) => Promise<ProviderTokenResult>;
