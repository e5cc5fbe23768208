import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STAGE_LABELS } from './backupWording';
import type { BackupProgress, KickerQuestion } from './useBackupActions';
import { KeepAwake } from '../../components/KeepAwake';
import { summarizeAnswers } from '../../components/questionnaire/questions';
import {
  Button,
  Card,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  Spinner,
  Text,
} from '../../components/ui';

interface BackupProgressScreenProps {
  progress: BackupProgress;
  question: KickerQuestion | null;
  onCancel: () => void;
}

export function BackupProgressScreen({
  progress: { stage, percent },
  question,
  onCancel,
}: BackupProgressScreenProps): ReactElement {
  // Not a sheet: iOS presents no modal while its file picker is closing.
  if (question) {
    const { backupKicker, onAnswer } = question;
    return (
      <Screen
        title="Whose backup is this?"
        onBack={onCancel}
        footer={
          <>
            <Button label="Mine: add it to my kicks" onPress={() => onAnswer(true)} />
            <Button
              variant="outlined"
              label="Another kicker’s: keep it apart"
              onPress={() => onAnswer(false)}
            />
          </>
        }
      >
        <RowGroup
          title="In the backup"
          footnote="It was set up separately from this phone, so Uprights can’t tell whether it’s you."
        >
          <Row
            icon="person-outline"
            title={backupKicker.name || 'One kicker'}
            subtitle={summarizeAnswers(backupKicker.answers)}
          />
        </RowGroup>
      </Screen>
    );
  }

  const label = STAGE_LABELS[stage];
  return (
    <Screen
      footer={
        <Button
          variant="outlined"
          label="Cancel"
          isDisabled={stage === 'merging'}
          onPress={onCancel}
        />
      }
    >
      <KeepAwake />
      <View className="grow justify-center">
        <Card className="gap-3">
          <View className="flex-row items-center justify-between gap-3">
            <Text role="heading" variant="heading" className="shrink">
              {label}
            </Text>
            <Spinner label="Working" size="small" />
          </View>
          <ProgressBar label={label} fraction={percent / 100} />
          <Text variant="caption" color="secondary">
            Keep Uprights open until this finishes.
          </Text>
        </Card>
      </View>
    </Screen>
  );
}
