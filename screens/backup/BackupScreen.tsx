import { StackActions, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BackupProgressScreen } from './BackupProgressScreen';
import { useBackupActions } from './useBackupActions';
import { VideoChoice } from './VideoChoice';
import { FeatureList, type Feature } from '../../components/FeatureList';
import { Button, EmptyState, Notice, Screen, Section } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKickers } from '../../hooks/useKicker';
import type { ScreenProps } from '../../navigation/routes';

const FACTS: Feature[] = [
  {
    icon: 'document-outline',
    text: 'A backup is one file with your kicks, answers and plan. Anyone who has it can open it.',
  },
  {
    icon: 'git-merge-outline',
    text: 'Restoring adds what this phone doesn’t have, and replaces nothing.',
  },
  {
    icon: 'lock-closed-outline',
    text: 'Your subscription, sign-in and upload consent are not in the file.',
  },
];
const NEW_PHONE_FACT: Feature = {
  icon: 'phone-portrait-outline',
  text: 'On your old phone, open Settings, then Backup and restore, and send the file to this one.',
};

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { progress, question, outcome, backUp, restore, cancel } = useBackupActions();
  const canBackUp = useKickers().length > 0;
  const [includesVideos, setIncludesVideos] = useState(true);
  const isRestored = outcome?.tone === 'success';
  usePreventRemove(progress !== null, cancel);
  useAnnouncement(isRestored ? outcome.title : null);

  /** A restore on Welcome ends onboarding, which leaves this screen alone in the stack. */
  function closeScreen(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace(navigation.getState().routeNames[0]));
  }

  if (progress)
    return <BackupProgressScreen progress={progress} question={question} onCancel={cancel} />;
  if (isRestored) {
    return (
      <Screen
        title="Restore"
        onBack={closeScreen}
        footer={<Button label="Continue" onPress={closeScreen} />}
      >
        <EmptyState
          icon="checkmark-circle-outline"
          title={outcome.title}
          message={outcome.message}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={canBackUp ? 'Backup and restore' : 'Restore a backup'}
      onBack={closeScreen}
      footer={
        <>
          {canBackUp && (
            <Button label="Back up" icon="share-outline" onPress={() => backUp(includesVideos)} />
          )}
          <Button
            variant={canBackUp ? 'outlined' : 'filled'}
            label="Restore from a file"
            icon="download-outline"
            onPress={restore}
          />
        </>
      }
    >
      {outcome && <Notice {...outcome} />}
      {canBackUp && <VideoChoice includesVideos={includesVideos} onChange={setIncludesVideos} />}
      <Section title="How it works">
        <FeatureList features={canBackUp ? FACTS : [NEW_PHONE_FACT, ...FACTS]} />
      </Section>
    </Screen>
  );
}
