import type { ReactElement } from 'react';

import { ConfirmSheet } from './ui';
import { useAppStore } from '../hooks/useAppContext';

interface DeleteKickSheetProps {
  kickId: string;
  isVisible: boolean;
  /** Called before the kick leaves the store, so that a screen which shows it can close first. */
  onConfirm?: () => void;
  onClose: () => void;
}

export function DeleteKickSheet({
  kickId,
  onConfirm,
  ...sheetProps
}: DeleteKickSheetProps): ReactElement {
  const deleteKicks = useAppStore('kicks', (state) => state.deleteKicks);

  function handleConfirm(): Promise<void> {
    onConfirm?.();
    return deleteKicks([kickId]);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Delete this kick?"
      message="Its video, skeleton and scores will be removed from this phone. This can’t be undone."
      confirmLabel="Delete kick"
      onConfirm={handleConfirm}
      successMessage="Kick deleted"
      failureMessage="This kick couldn’t be deleted. Try again."
    />
  );
}
