import { nativeApplicationVersion } from 'expo-application';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccountSettings } from './AccountSettings';
import { AppearanceSettings } from './AppearanceSettings';
import { KickDataSettings } from './KickDataSettings';
import { KickerSetupSettings } from './KickerSetupSettings';
import { PrivacySettings } from './PrivacySettings';
import { ReminderSettings } from './ReminderSettings';
import { SubscriptionSettings } from './SubscriptionSettings';
import { KickerButton } from '../../components/kickers/KickerButton';
import { summarizeAnswers } from '../../components/questionnaire/questions';
import { Button, Row, RowGroup, Screen, Text } from '../../components/ui';
import { Wordmark } from '../../components/Wordmark';
import { ESTIMATE_DISCLAIMER, SCOPE_DISCLAIMER } from '../../constants/disclaimers';
import { useKickers, useOptionalKicker } from '../../hooks/useKicker';
import type { ScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const kicker = useOptionalKicker();
  const kickerCount = useKickers().length;

  return (
    <Screen title="Settings" onBack={navigation.goBack} headerActions={<KickerButton />}>
      {kicker && (
        <RowGroup title="Kicker">
          <Row
            icon="american-football-outline"
            title="Your answers"
            subtitle={summarizeAnswers(kicker.answers)}
            onPress={() => navigation.navigate('EditAnswers')}
          />
          <Row
            icon="people-outline"
            title="Kickers"
            subtitle={
              kickerCount > 1
                ? `${kickerCount} on this phone`
                : 'Share this phone with other kickers'
            }
            onPress={() => navigation.navigate('Kickers')}
          />
        </RowGroup>
      )}
      {kicker && <KickerSetupSettings answers={kicker.answers} />}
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
        <Button variant="text" label="Licences" onPress={() => navigation.navigate('Licences')} />
      </View>
    </Screen>
  );
}
