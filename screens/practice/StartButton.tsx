import { useState, type ReactElement } from 'react';

import { PracticeConsentSheet } from './PracticeConsentSheet';
import { Button } from '../../components/ui';
import { hasPracticeConsent } from '../../domain/kicks/consent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKicker } from '../../hooks/useKicker';

interface StartButtonProps {
  isDisabled: boolean;
  onStart: () => Promise<void>;
}

/** Asks for consent first, because nobody is at the phone when a kick is sent. */
export function StartButton({ isDisabled, onStart }: StartButtonProps): ReactElement {
  const kicker = useKicker();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const start = useAsyncAction(
    onStart,
    'The practice couldn’t start. Free up some space and try again.',
  );

  return (
    <>
      <Button
        label="Start"
        icon="play"
        className="grow"
        isDisabled={isDisabled}
        isBusy={start.isRunning}
        onPress={hasPracticeConsent(kicker) ? start.run : () => setIsSheetOpen(true)}
      />
      <PracticeConsentSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onAgree={start.run}
      />
    </>
  );
}
