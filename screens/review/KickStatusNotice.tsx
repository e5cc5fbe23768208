import { useState, type ReactElement } from 'react';

import { KickQuestionSheet } from '../../components/kickQuestions/KickQuestionSheet';
import { needsAnswer } from '../../components/kickQuestions/userAction';
import { Button, Notice, ProgressBar, type IconName, type Tone } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useRetryKick } from '../../hooks/useRetryKick';
import { describeActivity } from '../../state/kicks/describeActivity';
import type { KickActivity, UnfinishedKick } from '../../state/kicks/KickState';

const NOTICES: Record<KickActivity, { tone: Tone; icon?: IconName; message: string }> = {
  tracking: { tone: 'info', icon: 'body', message: 'Keep Uprights open until this finishes.' },
  needs_foot: { tone: 'warning', message: 'This kick hasn’t been sent.' },
  needs_consent: { tone: 'warning', message: 'This kick hasn’t been sent.' },
  waiting_for_connection: {
    tone: 'warning',
    icon: 'cloud-offline',
    message: 'Your kick is saved. It will be scored when you’re back online.',
  },
  uploading: { tone: 'info', icon: 'cloud-upload', message: 'Your score will appear below.' },
  scoring: { tone: 'info', icon: 'hourglass', message: 'Your score will appear below.' },
  failed: { tone: 'danger', message: 'Your kick is saved on this phone.' },
};

/** What a kick without a score is doing, with the action that moves it on. */
export function KickStatusNotice({
  unfinishedKick,
}: {
  unfinishedKick: UnfinishedKick;
}): ReactElement {
  const { kick, activity } = unfinishedKick;
  const fraction = useAppStore('kicks', (state) => state.progressByKickId[kick.id]);
  const [isAnswering, setIsAnswering] = useState(false);
  const retry = useRetryKick(kick.id);
  const title = describeActivity(unfinishedKick);

  return (
    <Notice isAnnounced title={title} {...NOTICES[activity]}>
      {fraction !== undefined && <ProgressBar label={title} fraction={fraction} />}
      {activity === 'failed' && (
        <Button label="Retry" icon="refresh" isBusy={retry.isRunning} onPress={retry.run} />
      )}
      {needsAnswer(unfinishedKick) && (
        <>
          <Button label="Continue" onPress={() => setIsAnswering(true)} />
          {isAnswering && (
            <KickQuestionSheet
              waitingKicks={[unfinishedKick]}
              onDecline={() => setIsAnswering(false)}
            />
          )}
        </>
      )}
    </Notice>
  );
}
