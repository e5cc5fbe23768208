import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/ui';
import { useDailyCount } from '../../hooks/useDailyCount';

/** On a narrower screen the full label would wrap beside New kick. */
const MIN_FULL_LABEL_WIDTH = 360;

export function StartPracticeButton(): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { analysesLeftCount } = useDailyCount();
  return (
    <Button
      variant="outlined"
      label={width < MIN_FULL_LABEL_WIDTH ? 'Practice' : 'Start practice'}
      accessibilityLabel="Start practice"
      isDisabled={analysesLeftCount === 0}
      className="grow"
      onPress={() => navigation.navigate('Practice')}
    />
  );
}
