import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import type { LicenceList, LicensedComponent } from './LicenceList';
import licences from './licences.json';
import { Row, Screen, Sheet, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

const { components, texts }: LicenceList = licences;

function Divider(): ReactElement {
  return <View className="mx-4 border-t border-divider" />;
}

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>): ReactElement {
  const [openComponent, setOpenComponent] = useState<LicensedComponent | null>(null);

  return (
    <Screen title="Licences" onBack={navigation.goBack} isScrollable={false}>
      <FlatList
        data={components}
        keyExtractor={({ name }) => name}
        contentContainerClassName="px-1 pb-6"
        ListHeaderComponent={
          <Text color="secondary" className="px-4 py-2">
            Uprights is built with this open-source work.
          </Text>
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <Row title={item.name} subtitle={item.licence} onPress={() => setOpenComponent(item)} />
        )}
      />
      {openComponent && (
        <Sheet isVisible title={openComponent.name} onClose={() => setOpenComponent(null)}>
          {texts[openComponent.textIndex].split('\n').map((paragraph, index) => (
            <Text key={index} selectable variant="caption" color="secondary">
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
