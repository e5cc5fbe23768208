import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SIGN_IN_FAILURE_NOTICES, PROVIDER_NAMES } from './signInWording';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SIGN_IN_PROVIDERS, type SignInProvider } from '../../schemas/account';
import type { SignInFailure } from '../../services/auth/AuthService';
import { Button, Notice } from '../ui';

/** A button for each provider, under the outcome of the last attempt. */
export function SignInButtons({ onSignedIn }: { onSignedIn?: () => void }): ReactElement {
  const signIn = useAppStore('account', (state) => state.signIn);
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const [lastProvider, setLastProvider] = useState<SignInProvider | null>(null);
  const [failure, setFailure] = useState<SignInFailure['status'] | null>(null);

  const attempt = useAsyncAction(async (provider: SignInProvider) => {
    setLastProvider(provider);
    setFailure(null);
    // Offline, the provider's page would fail to load, and closing it would read as cancelling.
    const status = isOnline ? await signIn(provider) : 'unreachable';
    if (status === 'success') onSignedIn?.();
    else setFailure(status);
  }, 'Sign-in failed. Try again.');

  return (
    <View className="gap-2">
      {failure && <Notice isAnnounced {...SIGN_IN_FAILURE_NOTICES[failure]} />}
      {SIGN_IN_PROVIDERS.map((provider) => (
        <Button
          key={provider}
          variant="outlined"
          icon={`logo-${provider}`}
          label={`Continue with ${PROVIDER_NAMES[provider]}`}
          isBusy={attempt.isRunning && provider === lastProvider}
          isDisabled={attempt.isRunning && provider !== lastProvider}
          onPress={() => attempt.run(provider)}
        />
      ))}
    </View>
  );
}
