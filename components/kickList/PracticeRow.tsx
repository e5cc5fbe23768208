import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PracticeItem } from './historyViewModel';
import { Icon, Row } from '../ui';

export function PracticeRow({ item }: { item: PracticeItem }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      title={item.title}
      subtitle={item.subtitle}
      leading={
        <View className="h-12 w-14 items-center justify-center rounded-xl bg-tint">
          <Icon name="clipboard-outline" size={24} color="link" />
        </View>
      }
      onPress={() => navigation.navigate('PracticeSummary', { practiceId: item.practiceId })}
    />
  );
}
