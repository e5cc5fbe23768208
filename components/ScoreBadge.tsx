import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './ui';
import { TONES, type Tone } from './ui/tones';
import { MIN_GOOD_SCORE } from '../domain/scoring/scoreChecks';

const MIN_FAIR_SCORE = 55;
/** "100" then fits the badge without taking width from the text beside it. */
const MAX_FONT_SCALE = 1.15;

export function getScoreTone(score: number): Extract<Tone, 'success' | 'warning' | 'danger'> {
  if (score >= MIN_GOOD_SCORE) return 'success';
  return score >= MIN_FAIR_SCORE ? 'warning' : 'danger';
}

export function ScoreBadge({ score }: { score: number }): ReactElement {
  const { fillClassName, color } = TONES[getScoreTone(score)];
  return (
    <View
      accessible
      role="group"
      aria-label={`Score ${score}`}
      className={`min-w-14 items-center rounded-xl px-2 py-1 ${fillClassName}`}
    >
      <Text variant="heading" color={color} isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {score}
      </Text>
    </View>
  );
}
