import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './ui';
import { TONES, type Tone } from './ui/tones';
import { MIN_GOOD_SCORE } from '../domain/scoring/scoreChecks';
import type { Verdict } from '../schemas/terms';

const MIN_FAIR_SCORE = 55;
/** "100" then fits the badge without taking width from the text beside it. */
const MAX_FONT_SCALE = 1.15;

export function getScoreTone(score: number): Extract<Tone, 'success' | 'warning' | 'danger'> {
  if (score >= MIN_GOOD_SCORE) return 'success';
  return score >= MIN_FAIR_SCORE ? 'warning' : 'danger';
}

/** One check's colour follows its verdict, so that it never says more than the verdict does. */
export function getCheckTone(score: number, verdict: Verdict): Tone {
  if (verdict === 'unclear') return 'info';
  if (verdict === 'within') return 'success';
  return getScoreTone(Math.min(score, MIN_FAIR_SCORE));
}

/** `verdict` is given for a single check. */
export function ScoreBadge({ score, verdict }: { score: number; verdict?: Verdict }): ReactElement {
  const { fillClassName, color } =
    TONES[verdict ? getCheckTone(score, verdict) : getScoreTone(score)];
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
