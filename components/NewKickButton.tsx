import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from './ui';
import { useAppStore } from '../hooks/useAppContext';
import { selectRemainingAnalyses } from '../state/kicks/selectors';

/** Disabled from the daily limit until midnight. */
export function NewKickButton(): ReactElement {
  const navigation = useNavigation();
  const today = useAppStore('device', (state) => state.today);
  const remainingCount = useAppStore('kicks', (state) => selectRemainingAnalyses(state, today));
  return (
    <Button
      label="New kick"
      isDisabled={remainingCount === 0}
      onPress={() => navigation.navigate('Capture')}
    />
  );
}
