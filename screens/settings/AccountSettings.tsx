import { useEffect, useState, type ReactElement } from 'react';

import { FeatureList } from '../../components/FeatureList';
import { SignInButtons } from '../../components/signIn/SignInButtons';
import { PROVIDER_NAMES, SIGN_IN_FACTS } from '../../components/signIn/signInWording';
import { Button, ConfirmSheet, Row, RowGroup, Sheet } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function AccountSettings(): ReactElement {
  const { account, signOut, deleteServerAccount, refreshAccount } = useAppStore(
    'account',
    (state) => state,
  );
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const [openSheet, setOpenSheet] = useState<'sign_in' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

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
            onPress={() => setOpenSheet('sign_in')}
          />
        )}
        {account && (
          <Row
            isDestructive
            icon="person-remove-outline"
            title="Delete server account"
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </RowGroup>
      <Sheet
        isVisible={openSheet === 'sign_in'}
        title="Sign in"
        onClose={closeSheet}
        footer={<Button variant="text" label="Continue as guest" onPress={closeSheet} />}
      >
        <FeatureList features={SIGN_IN_FACTS} />
        <SignInButtons onSignedIn={closeSheet} />
      </Sheet>
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title="Delete server account?"
        message="This removes your account from our server for good and signs you out. It does not touch the kicks or the plan on this phone, and it does not cancel your subscription."
        confirmLabel="Delete account"
        onConfirm={deleteServerAccount}
        successMessage="Server account deleted. You’re signed out."
        failureMessage="Your account couldn’t be deleted. Check your connection and try again."
        onClose={closeSheet}
      />
    </>
  );
}
