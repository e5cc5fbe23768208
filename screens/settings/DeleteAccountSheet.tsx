import { useState, type ReactElement } from 'react';

import { Button, Notice, Sheet, Text } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { SignInProvider } from '../../schemas/account';
import type { DeletionFailure, DeletionStatus } from '../../state/accountStore';

const DELETION_FAILURE_NOTICES: Record<DeletionFailure, { title: string; message: string }> = {
  session_ended: {
    title: 'Sign in again',
    message: 'Your sign-in has ended. We need to know it’s you before we delete your account.',
  },
  other_account: {
    title: 'That’s a different account',
    message: 'Choose the one you used here. If you deleted it on another phone, it’s already gone.',
  },
  cancelled: { title: 'Sign-in cancelled', message: 'Your account wasn’t deleted.' },
  refused: {
    title: 'Sign-in was refused',
    message: 'Your account wasn’t deleted. Try again later.',
  },
  unreachable: {
    title: 'Sign-in can’t be reached',
    message: 'Check your connection and try again.',
  },
};

interface DeleteAccountSheetProps {
  /** The provider of the account to delete; null hides the sheet. */
  provider: SignInProvider | null;
  onClose: () => void;
}

export function DeleteAccountSheet({ provider, onClose }: DeleteAccountSheetProps): ReactElement {
  const { deleteServerAccount, signInAndDeleteAccount } = useAppStore('account', (state) => state);
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const [status, setStatus] = useState<Exclude<DeletionStatus, 'deleted'> | null>(null);
  const [needsSignIn, setNeedsSignIn] = useState(false);

  function closeSheet(): void {
    setStatus(null);
    setNeedsSignIn(false);
    onClose();
  }

  const deletion = useAsyncAction(
    async () => {
      const newStatus = await (needsSignIn ? signInAndDeleteAccount() : deleteServerAccount());
      if (newStatus === 'session_ended') setNeedsSignIn(true);
      if (newStatus !== 'deleted') return setStatus(newStatus);
      closeSheet();
      showToast('Server account deleted. You’re signed out.');
    },
    `Your account couldn’t be deleted. ${isOnline ? 'Try again in a few minutes.' : 'Check your connection and try again.'}`,
  );

  if (status === 'deleted_without_revocation') {
    return (
      <Sheet
        isVisible
        title="Server account deleted"
        onClose={closeSheet}
        footer={<Button variant="outlined" label="Done" onPress={closeSheet} />}
      >
        <Text color="secondary">
          We couldn’t disconnect Uprights from your Apple Account. To do that, open Sign in with
          Apple in your Apple Account’s settings and remove Uprights.
        </Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      isVisible={provider !== null}
      title="Delete server account?"
      onClose={closeSheet}
      footer={
        <>
          <Button
            variant="danger"
            label={needsSignIn ? 'Sign in and delete' : 'Delete account'}
            isBusy={deletion.isRunning}
            onPress={deletion.run}
          />
          <Button
            variant="outlined"
            label="Cancel"
            isDisabled={deletion.isRunning}
            onPress={closeSheet}
          />
        </>
      }
    >
      {status && <Notice isAnnounced tone="warning" {...DELETION_FAILURE_NOTICES[status]} />}
      <Text color="secondary">
        This removes your account from our server for good and signs you out. It does not touch the
        kicks or the plan on this phone, and it does not cancel your subscription.
        {provider === 'apple' && ' Apple will ask you to confirm.'}
      </Text>
    </Sheet>
  );
}
