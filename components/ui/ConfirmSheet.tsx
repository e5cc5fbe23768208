import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
          <Button
            variant="outlined"
            label="Cancel"
            isDisabled={isBusy}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}
