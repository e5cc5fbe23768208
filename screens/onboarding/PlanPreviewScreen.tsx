import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PreviewWeek } from './PreviewWeek';
import { describeAnswers } from '../../components/questionnaire/questions';
import { SettingsButton } from '../../components/SettingsButton';
import { Badge, Button, Notice, RowGroup, Screen, Text } from '../../components/ui';
import { useBackAction } from '../../hooks/useBackAction';
import { useKicker } from '../../hooks/useKicker';
import type { ScreenProps } from '../../navigation/routes';

const PREVIEW_WEEK_COUNT = 4;

export function PlanPreviewScreen({ navigation }: ScreenProps<'PlanPreview'>): ReactElement {
  const { answers, plan } = useKicker();
  const { weeks } = plan;
  const goBack = useBackAction();
  const { level, style, daysPerWeek, mainIssue } = describeAnswers(answers);

  return (
    <Screen
      title="Your plan"
      onBack={goBack}
      headerActions={<SettingsButton />}
      footer={
        <Button
          label="Unlock"
          onPress={() => navigation.navigate('Paywall', undefined, { pop: true })}
        />
      }
    >
      <Text color="secondary">
        It starts with your {mainIssue.toLowerCase()}, then works through every phase of the kick.
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {[level, style, daysPerWeek].map((label) => (
          <Badge key={label} label={label} />
        ))}
      </View>
      <RowGroup>
        {weeks.slice(0, PREVIEW_WEEK_COUNT).map((week) => (
          <PreviewWeek key={week.weekNo} week={week} />
        ))}
      </RowGroup>
      <Notice
        tone="accent"
        icon="lock-closed"
        title={`${weeks.length - PREVIEW_WEEK_COUNT} more weeks to come`}
        message="A subscription opens the whole plan, kick analysis and the drill library."
      />
      <Button
        variant="text"
        label="Update your answers"
        onPress={() => navigation.navigate('EditAnswers')}
      />
    </Screen>
  );
}
