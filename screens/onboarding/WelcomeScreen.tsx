import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TrackedKickDrawing } from './TrackedKickDrawing';
import { FeatureList, type Feature } from '../../components/FeatureList';
import { Introduction } from '../../components/Introduction';
import { SettingsButton } from '../../components/SettingsButton';
import { Button, Notice, Screen } from '../../components/ui';
import { Wordmark } from '../../components/Wordmark';
import { SCOPE_DISCLAIMER } from '../../constants/disclaimers';
import { useAppStore } from '../../hooks/useAppContext';
import type { ScreenProps } from '../../navigation/routes';
import { PLAN_WEEK_COUNT } from '../../schemas/plan';

const FEATURES: Feature[] = [
  { icon: 'videocam', text: 'Film one kick from behind' },
  { icon: 'body', text: 'Get a score and one thing to fix' },
  { icon: 'calendar', text: `Follow your ${PLAN_WEEK_COUNT}-week plan` },
];

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const isProfileDamaged = useAppStore('kickers', (state) => state.isDamaged);

  return (
    <Screen
      footer={
        <>
          <Button label="Get started" onPress={() => navigation.navigate('Questionnaire')} />
          <Button
            variant="text"
            label="Restore a backup"
            onPress={() => navigation.navigate('Backup')}
          />
        </>
      }
    >
      <View className="min-h-12 flex-row items-center justify-between">
        <Wordmark />
        <SettingsButton />
      </View>
      {isProfileDamaged && (
        <Notice
          tone="warning"
          title="Your answers couldn’t be read"
          message="Answer the six questions again. Your kicks and your subscription are not affected."
        />
      )}
      <View className="min-h-36 grow overflow-hidden rounded-card border border-divider">
        <TrackedKickDrawing />
      </View>
      <Introduction title="See your kick the way a coach does" message={SCOPE_DISCLAIMER} />
      <FeatureList features={FEATURES} />
    </Screen>
  );
}
