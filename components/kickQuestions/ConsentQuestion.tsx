import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { FeatureList, type Feature } from '../FeatureList';
import { Button, Notice } from '../ui';

const FACTS: Feature[] = [
  {
    icon: 'cloud-upload-outline',
    text: 'The trimmed clip, its pose data and your kicking answers go to our scoring service and an AI model, which writes your coaching.',
  },
  { icon: 'volume-mute-outline', text: 'Sound and location are removed first.' },
  {
    icon: 'trash-outline',
    text: 'The uploaded clip is deleted when scoring ends, and always within 24 hours.',
  },
  {
    icon: 'settings-outline',
    text: 'You are asked once, and can withdraw in Settings at any time.',
  },
];

function useNeedsGuardian(): boolean {
  return useAppStore(
    'profile',
    ({ profile }) => profile?.level === 'youth' || profile?.level === 'high_school',
  );
}

export function ConsentQuestion(): ReactElement {
  const needsGuardian = useNeedsGuardian();
  return (
    <>
      {needsGuardian && (
        <Notice
          tone="accent"
          icon="people"
          title="Ask a parent or guardian"
          message="If you are under 18, they need to read this and agree for you."
        />
      )}
      <FeatureList features={FACTS} />
    </>
  );
}

export function ConsentAnswers({ onDecline }: { onDecline: () => void }): ReactElement {
  const needsGuardian = useNeedsGuardian();
  const setUploadConsent = useAppStore('profile', (state) => state.setUploadConsent);
  const agree = useAsyncAction(
    () => setUploadConsent(true),
    'Your consent couldn’t be saved. Try again.',
  );
  return (
    <>
      <Button
        label={needsGuardian ? 'Parent or guardian: agree and send' : 'Agree and send'}
        isBusy={agree.isRunning}
        onPress={agree.run}
      />
      <Button variant="outlined" label="Don’t send" onPress={onDecline} />
    </>
  );
}
