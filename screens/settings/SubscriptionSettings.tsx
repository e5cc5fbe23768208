import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { describeSubscription } from './describeSubscription';
import { Icon, Row, RowGroup, Spinner } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function SubscriptionSettings(): ReactElement {
  const description = useAppStore('entitlement', describeSubscription);
  const restore = useRestorePurchases();
  const openStore = useAsyncAction(
    () => openURL(STORE_SUBSCRIPTIONS_URL),
    'The store’s settings couldn’t be opened.',
  );

  return (
    <RowGroup title="Subscription">
      <Row
        icon="card-outline"
        title="Manage subscription"
        subtitle={description}
        trailing={<Icon name="open-outline" size={20} color="secondary" />}
        onPress={openStore.run}
      />
      <Row
        icon="refresh-outline"
        title="Restore purchases"
        trailing={restore.isRunning && <Spinner label="Restoring" size="small" />}
        onPress={restore.run}
      />
    </RowGroup>
  );
}
