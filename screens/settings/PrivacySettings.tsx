import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKickerName, useOptionalKicker } from '../../hooks/useKicker';

export function PrivacySettings(): ReactElement {
  const navigation = useNavigation();
  const kicker = useOptionalKicker();
  const name = useKickerName();
  const hasConsent = Boolean(kicker?.consent);
  const setConsent = useAppStore('kickers', (state) => state.setConsent);
  const showToast = useAppStore('toasts', (state) => state.showToast);

  const withdrawConsent = useAsyncAction(async () => {
    if (kicker) await setConsent(kicker.id, null);
    showToast('Upload consent withdrawn');
  }, 'Consent couldn’t be withdrawn. Try again.');

  return (
    <RowGroup title="Privacy and terms">
      <Row
        icon="cloud-offline-outline"
        title={`Withdraw upload consent${name === null ? '' : ` for ${name}`}`}
        subtitle={
          hasConsent
            ? 'Stops all uploads, waiting kicks too'
            : 'Nothing is sent until you agree to it'
        }
        trailing={false}
        isDisabled={!hasConsent}
        onPress={withdrawConsent.run}
      />
      <Row
        icon="shield-checkmark-outline"
        title="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
      <Row
        icon="document-text-outline"
        title="Terms"
        onPress={() => navigation.navigate('Terms')}
      />
    </RowGroup>
  );
}
