import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from './ui';
import { useDailyCount } from '../hooks/useDailyCount';

/** Disabled from the daily limit until midnight. */
export function NewKickButton(): ReactElement {
  const navigation = useNavigation();
  const { analysesLeftCount } = useDailyCount();
  return (
    <Button
      label="New kick"
      isDisabled={analysesLeftCount === 0}
      onPress={() => navigation.navigate('Capture')}
    />
  );
}
