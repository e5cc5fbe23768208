import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and stays open when it rejects. */
  onConfirm: () => Promise<unknown>;
  successMessage: string;
  failureMessage: string;
  onClose: () => void;
}

/** Asks before an action that cannot be undone, runs it, and shows its outcome in a toast. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  successMessage,
  failureMessage,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const { run, isRunning } = useAsyncAction(async () => {
    await onConfirm();
    sheetProps.onClose();
    showToast(successMessage);
  }, failureMessage);

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} isBusy={isRunning} onPress={run} />
          <Button
            variant="outlined"
            label="Cancel"
            isDisabled={isRunning}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}
