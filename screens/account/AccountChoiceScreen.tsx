import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FeatureList } from '../../components/FeatureList';
import { Introduction } from '../../components/Introduction';
import { SignInButtons } from '../../components/signIn/SignInButtons';
import { SIGN_IN_FACTS } from '../../components/signIn/signInWording';
import { Button, Icon, Screen } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function AccountChoiceScreen(): ReactElement {
  const continueAsGuest = useAsyncAction(
    useAppStore('account', (state) => state.continueAsGuest),
    'Your choice couldn’t be saved. Try again.',
  );

  return (
    <Screen
      footer={
        <Button
          label="Continue as guest"
          isBusy={continueAsGuest.isRunning}
          onPress={continueAsGuest.run}
        />
      }
    >
      <View className="grow justify-center gap-4">
        <View className="h-16 w-16 items-center justify-center rounded-full bg-success-tint">
          <Icon name="checkmark" size={36} color="success" />
        </View>
        <Introduction
          title="You’re in"
          message="Your subscription is active. Signing in is optional: guests get every feature."
        />
        <FeatureList features={SIGN_IN_FACTS} />
      </View>
      <SignInButtons />
    </Screen>
  );
}
