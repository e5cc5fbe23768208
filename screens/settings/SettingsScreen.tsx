import { nativeApplicationVersion } from 'expo-application';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccountSettings } from './AccountSettings';
import { AppearanceSettings } from './AppearanceSettings';
import { PrivacySettings } from './PrivacySettings';
import { SubscriptionSettings } from './SubscriptionSettings';
import { Row, RowGroup, Screen, Text } from '../../components/ui';
import { Wordmark } from '../../components/Wordmark';
import { ESTIMATE_DISCLAIMER, SCOPE_DISCLAIMER } from '../../constants/disclaimers';
import { useAppStore } from '../../hooks/useAppContext';
import type { ScreenProps } from '../../navigation/routes';
import { KickDataSettings } from '../kickData/KickDataSettings';
import { describeAnswers } from '../onboarding/questions';
import { ReminderSettings } from '../reminder/ReminderSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const profile = useAppStore('profile', (state) => state.profile);
  const answers = profile && describeAnswers(profile);

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      {answers && (
        <RowGroup title="Kicker">
          <Row
            icon="american-football-outline"
            title="Your answers"
            subtitle={`${answers.foot} foot · ${answers.level} · ${answers.style}`}
            onPress={() => navigation.navigate('EditAnswers')}
          />
        </RowGroup>
      )}
      <ReminderSettings />
      <AppearanceSettings />
      <SubscriptionSettings />
      <AccountSettings />
      <KickDataSettings />
      <PrivacySettings />
      <View className="items-center gap-2 pt-4">
        <Wordmark />
        <Text variant="caption" color="secondary" className="text-center">
          {SCOPE_DISCLAIMER} {ESTIMATE_DISCLAIMER}
        </Text>
        {nativeApplicationVersion !== null && (
          <Text variant="footnote" color="secondary">
            Version {nativeApplicationVersion}
          </Text>
        )}
      </View>
    </Screen>
  );
}
