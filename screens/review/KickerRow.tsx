import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { KickerChoices } from '../../components/kickers/KickerChoices';
import { Row, RowGroup, Sheet, Text } from '../../components/ui';
import { getKickerName } from '../../domain/kickers/kickerNames';
import { isClearedToSend } from '../../domain/kicks/consent';
import { useServices, useStores } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKicker, useKickerName, useKickers } from '../../hooks/useKicker';
import { isDoneKick, type Kick } from '../../schemas/kick';
import type { Kicker } from '../../schemas/kicker';
import { moveKick } from '../../state/tracking/flightEdits';

/** Moves the kick to another kicker, and closes its review. A lone kicker sees nothing. */
export function KickerRow({ kick }: { kick: Kick }): ReactElement | null {
  const navigation = useNavigation();
  const services = useServices();
  const { kicks, toasts } = useStores();
  const kickers = useKickers();
  const owner = useKicker(kick.kickerId);
  const ownerName = useKickerName(kick.kickerId);
  const [isOpen, setIsOpen] = useState(false);

  const move = useAsyncAction(async (kicker: Kicker) => {
    if (kicker === owner) return setIsOpen(false);
    const movedKick = await moveKick({ services, kicks }, kick.id, kicker);
    const note = isClearedToSend(movedKick, kickers) ? '' : '. It waits on their Home.';
    toasts.getState().showToast(`Moved to ${getKickerName(kickers, kicker)}${note}`);
    setIsOpen(false);
    navigation.goBack();
  }, 'The kick couldn’t be moved. Free up some space and try again.');

  if (ownerName === null) return null;
  return (
    <>
      <RowGroup>
        <Row
          icon="person-outline"
          title="Move to another kicker"
          subtitle={`Saved under ${ownerName}`}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet isVisible={isOpen} title="Whose kick is this?" onClose={() => setIsOpen(false)}>
        <Text color="secondary">
          {isDoneKick(kick)
            ? 'It keeps its scores, and counts in their history and progress.'
            : 'It will be scored for their answers, and sent only with their consent.'}
        </Text>
        <KickerChoices selectedKicker={owner} onSelect={move.run} />
      </Sheet>
    </>
  );
}
