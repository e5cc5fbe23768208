import type { Account, SignInProvider } from '../../schemas/account';
import type { AppleAuthorization } from '../../schemas/api';
import type {
  AuthService,
  ReauthenticationResult,
  SignInFailure,
  SignInResult,
} from '../../services/auth/AuthService';

const DEVICE_ID = '00000000-0000-4000-8000-000000000000';

export function getFakeAppleAuthorization(
  provider: SignInProvider,
): AppleAuthorization | undefined {
  return provider === 'apple' ? { code: 'fake-code', clientId: 'fake-client' } : undefined;
}

/** Signs in at once, in memory. Its ID tokens are not valid on the emulators. */
export class FakeAuthService implements AuthService {
  private account: Account | null = null;
  private readonly scriptedStatuses: SignInFailure['status'][] = [];

  /** The next sign-in ends with `status`. Calls queue up. */
  scriptSignIn(status: SignInFailure['status']): void {
    this.scriptedStatuses.push(status);
  }

  async getAccount(): Promise<Account | null> {
    return this.account;
  }

  async signIn(provider: SignInProvider): Promise<SignInResult> {
    const status = this.scriptedStatuses.shift();
    if (status === 'refused') return { status, cause: new Error('Scripted refusal.') };
    if (status) return { status };
    this.account = { userId: `${provider}-user`, provider };
    return { status: 'success', account: this.account };
  }

  async reauthenticate(): Promise<ReauthenticationResult> {
    if (!this.account) return { status: 'refused', cause: new Error('No account is signed in.') };
    const { provider } = this.account;
    const result = await this.signIn(provider);
    if (result.status !== 'success') return result;
    return { status: 'success', appleAuthorization: getFakeAppleAuthorization(provider) };
  }

  async signOut(): Promise<void> {
    this.account = null;
  }

  async getIdToken(): Promise<string | null> {
    return this.account && `id-token-of-${this.account.userId}`;
  }

  async getDeviceId(): Promise<string> {
    return DEVICE_ID;
  }
}
