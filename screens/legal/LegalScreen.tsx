import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PRIVACY_NOTICE } from './privacyNotice';
import { TERMS_OF_USE } from './termsOfUse';
import { Card, Screen, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

const DOCUMENTS = { Privacy: PRIVACY_NOTICE, Terms: TERMS_OF_USE };

export function LegalScreen({ navigation, route }: ScreenProps<'Privacy' | 'Terms'>): ReactElement {
  const { summary, sections } = DOCUMENTS[route.name];
  return (
    <Screen title={route.name} onBack={navigation.goBack}>
      <Card className="gap-2">
        <Text variant="label" color="link">
          In short
        </Text>
        <Text variant="strong">{summary}</Text>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} className="gap-2 pt-2">
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable color="secondary">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </Screen>
  );
}
