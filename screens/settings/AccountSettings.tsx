import { useEffect, useState, type ReactElement } from 'react';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { FeatureList } from '../../components/FeatureList';
import { SignInButtons } from '../../components/signIn/SignInButtons';
import { PROVIDER_NAMES, SIGN_IN_FACTS } from '../../components/signIn/signInWording';
import { Button, Row, RowGroup, Sheet } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { SignInProvider } from '../../schemas/account';

export function AccountSettings(): ReactElement {
  const { account, signOut, refreshAccount } = useAppStore('account', (state) => state);
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const [isSignInOpen, setIsSignInOpen] = useState(false);
  const [providerToDelete, setProviderToDelete] = useState<SignInProvider | null>(null);
  const closeSignInSheet = (): void => setIsSignInOpen(false);

  function closeDeletionSheet(): void {
    setProviderToDelete(null);
    void refreshAccount();
  }

  useEffect(() => void refreshAccount(), [refreshAccount]);

  const signOutAction = useAsyncAction(async () => {
    await signOut();
    showToast('Signed out');
  }, 'You couldn’t be signed out. Try again.');

  return (
    <>
      <RowGroup title="Account">
        {account ? (
          <Row
            icon="log-out-outline"
            title="Sign out"
            subtitle={`Signed in with ${PROVIDER_NAMES[account.provider]}`}
            trailing={false}
            onPress={signOutAction.run}
          />
        ) : (
          <Row
            icon="person-circle-outline"
            title="Sign in"
            subtitle="You’re using Uprights as a guest"
            onPress={() => setIsSignInOpen(true)}
          />
        )}
        {account && (
          <Row
            isDestructive
            icon="person-remove-outline"
            title="Delete server account"
            onPress={() => setProviderToDelete(account.provider)}
          />
        )}
      </RowGroup>
      <Sheet
        isVisible={isSignInOpen}
        title="Sign in"
        onClose={closeSignInSheet}
        footer={<Button variant="text" label="Continue as guest" onPress={closeSignInSheet} />}
      >
        <FeatureList features={SIGN_IN_FACTS} />
        <SignInButtons onSignedIn={closeSignInSheet} />
      </Sheet>
      <DeleteAccountSheet provider={providerToDelete} onClose={closeDeletionSheet} />
    </>
  );
}
