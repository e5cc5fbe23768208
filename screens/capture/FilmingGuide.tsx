import type { ReactElement } from 'react';

import { FilmingDiagram } from './FilmingDiagram';
import { FeatureList, type Feature } from '../../components/FeatureList';
import { Card, Text } from '../../components/ui';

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

export function FilmingGuide(): ReactElement {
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
