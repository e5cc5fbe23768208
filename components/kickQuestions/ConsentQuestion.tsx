import type { ReactElement } from 'react';

import { needsGuardian, type ConsentRequest } from '../../domain/kicks/consent';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKickerName } from '../../hooks/useKicker';
import { formatCount } from '../../utils/formatCount';
import { FeatureList, type Feature } from '../FeatureList';
import { Button, Notice } from '../ui';

const FACTS: Feature[] = [
  {
    icon: 'cloud-upload-outline',
    text: 'The trimmed clip, its pose data and your kicking answers go to our scoring service and an AI model, which picks coaching points.',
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

export function ConsentQuestion({ request }: { request: ConsentRequest }): ReactElement {
  const name = useKickerName(request.kickerId);
  return (
    <>
      {name !== null && <Notice icon="person" title={`Consent for ${name}`} />}
      {request.otherKickCount > 0 && (
        <Notice
          tone="warning"
          title={`This includes ${formatCount(request.otherKickCount, 'other kick')} that you haven’t sent`}
          message="To keep one back, open it from Home and delete it first."
        />
      )}
      {needsGuardian(request.level) && (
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

interface ConsentAnswersProps {
  request: ConsentRequest;
  onDecline: () => void;
}

export function ConsentAnswers({ request, onDecline }: ConsentAnswersProps): ReactElement {
  const setConsent = useAppStore('kickers', (state) => state.setConsent);
  const agree = useAsyncAction(
    () => setConsent(request.kickerId, request.level),
    'Your consent couldn’t be saved. Try again.',
  );
  return (
    <>
      <Button
        label={
          needsGuardian(request.level) ? 'Parent or guardian: agree and send' : 'Agree and send'
        }
        isBusy={agree.isRunning}
        onPress={agree.run}
      />
      <Button variant="outlined" label="Don’t send" onPress={onDecline} />
    </>
  );
}
