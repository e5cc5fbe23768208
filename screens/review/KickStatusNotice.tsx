import { useState, type ReactElement } from 'react';

import { KickQuestionSheet } from '../../components/kickQuestions/KickQuestionSheet';
import { needsAnswer } from '../../components/kickQuestions/userAction';
import { TryNowButton } from '../../components/TryNowButton';
import { Button, Notice, ProgressBar, type IconName, type Tone } from '../../components/ui';
import { ACTIVITY_WORDING, describeActivity } from '../../domain/kicks/activityWording';
import {
  isPauseCode,
  type KickActivity,
  type UnfinishedKick,
} from '../../domain/kicks/kickActivity';
import { useAppStore } from '../../hooks/useAppContext';
import { useRetryKick } from '../../hooks/useRetryKick';
import { selectUploadFraction } from '../../state/upload/uploadQueue';

const NOTICES: Partial<Record<KickActivity, { tone: Tone; icon?: IconName }>> = {
  tracking: { tone: 'info', icon: 'body' },
  offline: { tone: 'warning', icon: 'cloud-offline' },
  uploading: { tone: 'info', icon: 'cloud-upload' },
  scoring: { tone: 'info', icon: 'hourglass' },
  failed: { tone: 'danger' },
};

/** What a kick without a score is doing, with the action that moves it on. */
export function KickStatusNotice({
  unfinishedKick,
}: {
  unfinishedKick: UnfinishedKick;
}): ReactElement {
  const { kick, activity } = unfinishedKick;
  const fraction = useAppStore('uploads', (state) => selectUploadFraction(state, kick.id));
  const [isAnswering, setIsAnswering] = useState(false);
  const retry = useRetryKick(kick.id);
  const title = describeActivity(unfinishedKick);

  return (
    <Notice
      isAnnounced
      title={title}
      message={ACTIVITY_WORDING[activity].message}
      tone="warning"
      {...NOTICES[activity]}
    >
      {fraction !== undefined && <ProgressBar label={title} fraction={fraction} />}
      {activity === 'failed' && (
        <Button label="Retry" icon="refresh" isBusy={retry.isRunning} onPress={retry.run} />
      )}
      {isPauseCode(activity) && <TryNowButton />}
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
