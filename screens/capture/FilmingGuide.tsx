import { useState, type ReactElement } from 'react';

import { FilmingDiagram } from './FilmingDiagram';
import { FeatureList, type Feature } from '../../components/FeatureList';
import { Card, Icon, Row, RowGroup, Text } from '../../components/ui';
import { useKicks } from '../../hooks/useKicks';

const TIPS: Feature[] = [
  {
    icon: 'phone-portrait-outline',
    text: 'Put the phone behind the ball, in line with the posts. Waist height is best.',
  },
  {
    icon: 'body-outline',
    text: 'Keep your whole body and the ball in view, from your first step to your finish.',
  },
  {
    icon: 'timer-outline',
    text: 'Filming alone? Prop the phone up and use the countdown. One video can hold several kicks.',
  },
];

/** Open until the kicker has filmed a kick that could be tracked, and again after a refusal. */
export function FilmingGuide({ isAfterRefusal }: { isAfterRefusal: boolean }): ReactElement {
  const hasTrackedKick = useKicks().some(({ measurements }) => measurements !== null);
  const [isOpened, setIsOpened] = useState(false);

  if (hasTrackedKick && !isAfterRefusal && !isOpened) {
    return (
      <RowGroup>
        <Row
          icon="phone-portrait-outline"
          title="Where to put the phone"
          subtitle="Behind the ball, with your whole body in view"
          trailing={<Icon name="chevron-down" size={20} color="secondary" />}
          onPress={() => setIsOpened(true)}
        />
      </RowGroup>
    );
  }
  return (
    <Card className="gap-4">
      <Text role="heading" variant="heading">
        Where to put the phone
      </Text>
      <FilmingDiagram />
      <FeatureList features={TIPS} />
    </Card>
  );
}
