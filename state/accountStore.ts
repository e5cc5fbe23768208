import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordRepository, type RecordServices } from '../repositories/recordRepository';
import { accountChoiceSchema, type Account, type SignInProvider } from '../schemas/account';
import type { AppleAuthorization } from '../schemas/api';
import type { ReauthenticationResult, SignInResult } from '../services/auth/AuthService';
import { isServerError } from '../services/server/ServerError';
import type { Services } from '../services/Services';

export type DeletionFailure =
  'session_ended' | Exclude<ReauthenticationResult['status'], 'success'>;
export type DeletionStatus = 'deleted' | 'deleted_without_revocation' | DeletionFailure;

export interface AccountState {
  /** Null for a guest. A copy of the auth service's account, which can wait on the network. */
  account: Account | null;
  /** False until the user has signed in or chosen to be a guest. */
  hasChosenAccount: boolean;
  signIn(provider: SignInProvider): Promise<SignInResult['status']>;
  continueAsGuest(): Promise<void>;
  /** Offers a guest the choice again once a purchase or restore unlocks the app. */
  reopenAccountChoice(): void;
  signOut(): Promise<void>;
  /**
   * Signs out afterwards. An Apple user signs in first, because revoking the authorization takes a
   * new code. Rejects with `ServerError` when the server fails.
   */
  deleteServerAccount(): Promise<DeletionStatus>;
  /** Follows a `deleteServerAccount` that resolved with `session_ended`. */
  signInAndDeleteAccount(): Promise<DeletionStatus>;
  /** Picks up a sign-in that ended elsewhere, as when another phone deleted the account. */
  refreshAccount(): Promise<void>;
}

type AccountStore = StoreApi<AccountState>;

export async function loadAccountStore(
  services: RecordServices & Pick<Services, 'auth' | 'server'>,
): Promise<AccountStore> {
  const { auth, crashReporter, server } = services;
  const repository = createRecordRepository(services, 'account', accountChoiceSchema);
  const { record } = await repository.readRecord();

  const store = createStore<AccountState>((set, get) => {
    /** After a failed write the only loss is that the choice is offered again at the next launch. */
    async function saveAccount(account: Account | null): Promise<void> {
      set({ account, hasChosenAccount: true });
      await repository
        .writeRecord({ account })
        .catch((error) => crashReporter.reportError(error, 'write account'));
    }

    async function signOut(): Promise<void> {
      await auth.signOut();
      await saveAccount(null);
    }

    async function reauthenticate(): Promise<ReauthenticationResult> {
      const result = await auth.reauthenticate();
      if (result.status === 'refused') crashReporter.reportError(result.cause, 'reauthenticate');
      return result;
    }

    async function requestDeletion(
      appleAuthorization?: AppleAuthorization,
    ): Promise<DeletionStatus> {
      const isApple = get().account?.provider === 'apple';
      try {
        const { isAppleRevoked } = await server.deleteAccount({ appleAuthorization });
        await signOut();
        return isApple && !isAppleRevoked ? 'deleted_without_revocation' : 'deleted';
      } catch (error) {
        // Once Firebase has dropped the session, the call has no token and is `unauthenticated`.
        if (isServerError(error, 'session_ended') || isServerError(error, 'unauthenticated')) {
          return 'session_ended';
        }
        throw error;
      }
    }

    return {
      account: record?.account ?? null,
      hasChosenAccount: record !== null,
      signOut,
      // The iOS keychain keeps a sign-in after the app is reinstalled; a guest must not inherit it.
      continueAsGuest: signOut,
      reopenAccountChoice: () => set({ hasChosenAccount: get().account !== null }),

      async signIn(provider) {
        const result = await auth.signIn(provider);
        if (result.status === 'success') await saveAccount(result.account);
        if (result.status === 'refused') crashReporter.reportError(result.cause, 'sign in');
        return result.status;
      },

      async deleteServerAccount() {
        if (get().account?.provider !== 'apple') return requestDeletion();
        const result = await reauthenticate();
        if (result.status === 'cancelled') return 'cancelled';
        // A user who has lost access to the Apple Account can still delete this one.
        return requestDeletion(result.status === 'success' ? result.appleAuthorization : undefined);
      },

      async signInAndDeleteAccount() {
        const result = await reauthenticate();
        if (result.status !== 'success') return result.status;
        return requestDeletion(result.appleAuthorization);
      },

      async refreshAccount() {
        try {
          const account = await auth.getAccount();
          const { account: cached, hasChosenAccount } = get();
          if (hasChosenAccount && account?.userId !== cached?.userId) await saveAccount(account);
        } catch (error) {
          crashReporter.reportError(error, 'refresh account');
        }
      },
    };
  });

  void store.getState().refreshAccount();
  return store;
}
