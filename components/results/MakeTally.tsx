import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeMakeRate, type MakeRate } from '../../domain/progress/makeRate';
import { inflectNoun } from '../../utils/formatCount';
import { FontScaleLimit, Text } from '../ui';

export function MakeTally({ makeRate }: { makeRate: MakeRate }): ReactElement {
  const { makeCount, attemptCount } = makeRate;
  return (
    <View accessible role="group" aria-label={describeMakeRate(makeRate)}>
      <FontScaleLimit maxScale={1}>
        <Text variant="hero" isTabular>
          {makeCount}
          <Text variant="title" color="secondary" isTabular>
            {` of\u00A0${attemptCount}`}
          </Text>
        </Text>
      </FontScaleLimit>
      <Text variant="strong">{inflectNoun(attemptCount, 'field goal')} made</Text>
    </View>
  );
}
