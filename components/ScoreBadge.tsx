import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCheckTone, getKickTone } from './scoreTones';
import { Text } from './ui';
import { TONES } from './ui/tones';
import type { KickScores } from '../schemas/kick';
import type { Verdict } from '../schemas/terms';

/** "100" then fits the badge without taking width from the text beside it. */
const MAX_FONT_SCALE = 1.15;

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
