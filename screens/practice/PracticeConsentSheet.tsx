import type { ReactElement } from 'react';

import { ConsentQuestion } from '../../components/kickQuestions/ConsentQuestion';
import { Button, Sheet, Text } from '../../components/ui';
import { createConsentRequest, needsGuardian } from '../../domain/kicks/consent';
import { listUnfinishedKicks } from '../../domain/kicks/kickLists';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKicker } from '../../hooks/useKicker';

interface PracticeConsentSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called once the active kicker's consent is saved. */
  onAgree?: () => void;
}

export function PracticeConsentSheet({
  isVisible,
  onClose,
  onAgree,
}: PracticeConsentSheetProps): ReactElement {
  const kicker = useKicker();
  const { kickers, setConsent } = useAppStore('kickers', (state) => state);
  const unfinishedKicks = useAppStore('kicks', (state) => listUnfinishedKicks(state.days));
  const request = createConsentRequest([], unfinishedKicks, kickers, kicker);
  const agree = useAsyncAction(async () => {
    await setConsent(kicker.id, request.level, { coversPractice: true });
    onClose();
    onAgree?.();
  }, 'Your consent couldn’t be saved. Free up some space and try again.');

  return (
    <Sheet
      isVisible={isVisible}
      title="Send every kick for scoring?"
      onClose={onClose}
      footer={
        <>
          <Button
            label={
              needsGuardian(request.level)
                ? 'Parent or guardian: agree and start'
                : 'Agree and start'
            }
            isBusy={agree.isRunning}
            onPress={agree.run}
          />
          <Button variant="outlined" label="Not now" onPress={onClose} />
        </>
      }
    >
      <Text variant="strong">
        In a practice, every kick in view is sent by itself, whoever kicks it. You don’t see the
        clip first.
      </Text>
      <ConsentQuestion request={request} />
    </Sheet>
  );
}
