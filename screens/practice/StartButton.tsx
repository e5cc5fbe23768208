import { useState, type ReactElement } from 'react';

import { ConsentQuestion } from '../../components/kickQuestions/ConsentQuestion';
import { Button, Sheet, Text } from '../../components/ui';
import {
  createConsentRequest,
  hasPracticeConsent,
  needsGuardian,
} from '../../domain/kicks/consent';
import { listUnfinishedKicks } from '../../domain/kicks/kickLists';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKicker } from '../../hooks/useKicker';

interface StartButtonProps {
  isDisabled?: boolean;
  /** A practice that is paused for consent needs none: it resumes by itself. */
  onStart?: () => Promise<void>;
}

/** Asks for consent first, because nobody is at the phone when a kick is sent. */
export function StartButton({ isDisabled, onStart }: StartButtonProps): ReactElement {
  const kicker = useKicker();
  const { kickers, setConsent } = useAppStore('kickers', (state) => state);
  const unfinishedKicks = useAppStore('kicks', (state) => listUnfinishedKicks(state.days));
  const [isAsking, setIsAsking] = useState(false);
  const request = createConsentRequest([], unfinishedKicks, kickers, kicker);
  const start = useAsyncAction(async () => {
    if (isAsking) await setConsent(kicker.id, request.level, { coversPractice: true });
    setIsAsking(false);
    await onStart?.();
  }, 'The practice couldn’t start. Free up some space and try again.');

  return (
    <>
      <Button
        label="Start"
        icon="play"
        className="grow"
        isDisabled={isDisabled}
        isBusy={start.isRunning}
        onPress={hasPracticeConsent(kicker) ? start.run : () => setIsAsking(true)}
      />
      <Sheet
        isVisible={isAsking}
        title="Send every kick for scoring?"
        onClose={() => setIsAsking(false)}
        footer={
          <>
            <Button
              label={
                needsGuardian(request.level)
                  ? 'Parent or guardian: agree and start'
                  : 'Agree and start'
              }
              isBusy={start.isRunning}
              onPress={start.run}
            />
            <Button variant="outlined" label="Not now" onPress={() => setIsAsking(false)} />
          </>
        }
      >
        <Text variant="strong">
          In a practice, every kick in view is sent by itself, whoever kicks it. You don’t see the
          clip first.
        </Text>
        <ConsentQuestion request={request} />
      </Sheet>
    </>
  );
}
