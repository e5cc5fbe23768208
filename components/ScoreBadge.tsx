import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './ui';
import { TONES, type Tone } from './ui/tones';
import { gradeKick, MIN_FAIR_SCORE, type Grade } from '../domain/scoring/gradeKick';
import type { KickScores } from '../schemas/kick';
import type { Verdict } from '../schemas/terms';

/** "100" then fits the badge without taking width from the text beside it. */
const MAX_FONT_SCALE = 1.15;

const GRADE_TONES: Record<Grade, Tone> = {
  good: 'success',
  fair: 'warning',
  poor: 'danger',
  unclear: 'info',
};

export function getKickTone(scores: KickScores): Tone {
  return GRADE_TONES[gradeKick(scores)];
}

/** One check's colour follows its verdict, so that it never says more than the verdict does. */
export function getCheckTone(score: number, verdict: Verdict): Tone {
  if (verdict === 'unclear') return 'info';
  if (verdict === 'within') return 'success';
  return score >= MIN_FAIR_SCORE ? 'warning' : 'danger';
}

/** A kick's overall score, or the score of one check. */
type ScoreBadgeProps = { scores: KickScores } | { score: number; verdict: Verdict };

export function ScoreBadge(props: ScoreBadgeProps): ReactElement {
  const [score, tone] =
    'scores' in props
      ? [props.scores.overallScore, getKickTone(props.scores)]
      : [props.score, getCheckTone(props.score, props.verdict)];
  const { fillClassName, color } = TONES[tone];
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
