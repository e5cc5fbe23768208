import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordRepository, type RecordServices } from '../repositories/recordRepository';
import { accountChoiceSchema, type Account, type SignInProvider } from '../schemas/account';
import type { SignInResult } from '../services/auth/AuthService';
import { isServerError } from '../services/server/ServerError';
import type { Services } from '../services/Services';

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
  /** Signs out afterwards. After a `ServerError`, it signs out only if the session has ended. */
  deleteServerAccount(): Promise<void>;
  /** Picks up a sign-in that ended elsewhere, as when another phone deleted the account. */
  refreshAccount(): Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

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
        await server.deleteAccount().catch(async (error) => {
          if (isServerError(error, 'session_ended')) await signOut();
          throw error;
        });
        await signOut();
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
