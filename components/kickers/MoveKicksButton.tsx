import { useState, type ReactElement } from 'react';

import { KickerChoices } from './KickerChoices';
import { getKickerName } from '../../domain/kickers/kickerNames';
import { isFilmed, type PracticeEntry } from '../../domain/practice/entries';
import { useStoresWithServices } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKicker, useKickers } from '../../hooks/useKicker';
import type { Kicker } from '../../schemas/kicker';
import { moveEntries } from '../../state/practice/entryEdits';
import { formatCount } from '../../utils/formatCount';
import { Button, Sheet, Text } from '../ui';

interface MoveKicksButtonProps {
  /** Of one kicker; at least one. */
  entries: PracticeEntry[];
  onMoved: () => void;
}

/** A lone kicker sees nothing. */
export function MoveKicksButton({ entries, onMoved }: MoveKicksButtonProps): ReactElement | null {
  const context = useStoresWithServices();
  const kickers = useKickers();
  const owner = useKicker(entries[0].kickerId);
  const [isOpen, setIsOpen] = useState(false);
  const countLabel = formatCount(entries.length, 'kick');

  const move = useAsyncAction(async (kicker: Kicker) => {
    setIsOpen(false);
    if (kicker === owner) return;
    await moveEntries(context, entries, kicker);
    context.toasts.getState().showToast(`${countLabel} moved to ${getKickerName(kickers, kicker)}`);
    onMoved();
  }, 'The move couldn’t be saved. Free up some space and try again.');

  if (kickers.length === 1) return null;
  return (
    <>
      <Button
        variant="outlined"
        icon="people-outline"
        label="Move to another kicker"
        isBusy={move.isRunning}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={`Move ${countLabel} to`} onClose={() => setIsOpen(false)}>
        <Text color="secondary">
          {entries.filter(isFilmed).every(({ scores }) => scores)
            ? 'Scores and results stay as they are.'
            : 'An unscored kick is scored for their answers, and sent only with their consent.'}
        </Text>
        <KickerChoices selectedKicker={owner} onSelect={move.run} />
      </Sheet>
    </>
  );
}
