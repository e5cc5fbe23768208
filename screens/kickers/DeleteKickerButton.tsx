import { useState, type ReactElement } from 'react';

import { Button, ConfirmSheet } from '../../components/ui';
import { getKickerName } from '../../domain/kickers/kickerNames';
import { filterKickerDays } from '../../domain/kicks/ownership';
import { countEntries } from '../../domain/practice/entries';
import { useAppStore, useStores } from '../../hooks/useAppContext';
import { useKickers } from '../../hooks/useKicker';
import type { Kicker } from '../../schemas/kicker';
import { deleteKicker } from '../../state/removal';
import { formatCount } from '../../utils/formatCount';

interface DeleteKickerButtonProps {
  kicker: Kicker;
  onDeleted: () => void;
}

export function DeleteKickerButton({ kicker, onDeleted }: DeleteKickerButtonProps): ReactElement {
  const stores = useStores();
  const kickers = useKickers();
  const { days, isHistoryLoaded } = useAppStore('kicks', (state) => state);
  const [isConfirming, setIsConfirming] = useState(false);
  const kickCount = countEntries(filterKickerDays(days, kickers, kicker));

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete kicker"
        isDisabled={!isHistoryLoaded}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Delete ${getKickerName(kickers, kicker)}?`}
        message={`This removes their ${formatCount(kickCount, 'kick')}, videos, answers and plan from this phone for good. The other kickers keep everything.`}
        confirmLabel="Delete for good"
        onConfirm={() => deleteKicker(stores, kicker).then(onDeleted)}
        successMessage="Kicker deleted"
        failureMessage="The kicker couldn’t be deleted. Try again."
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
