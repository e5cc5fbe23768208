import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { listMissCounts } from './summaryWording';
import { GoalPostPicture, type Crossing } from '../../components/GoalPostPicture';
import { MakeTally } from '../../components/results/MakeTally';
import { ResultStrip } from '../../components/results/ResultStrip';
import { Figure, FontScaleLimit, MAX_BAR_FONT_SCALE, Text } from '../../components/ui';
import { getCredibleFlight, getKnownGoal } from '../../domain/flight/kickFlight';
import type { PracticeSummary } from '../../domain/practice/summary';
import { isMake } from '../../domain/progress/makeRate';
import type { Kick } from '../../schemas/kick';
import { clamp } from '../../utils/clamp';
import { formatCount } from '../../utils/formatCount';

/** The gutters, the card's padding and the tally. */
const WIDTH_BESIDE_GOAL = 210;
const GOAL_SIZE = { min: 110, max: 200 };

function listCrossings(kicks: readonly Kick[]): Crossing[] {
  return kicks.flatMap((kick) => {
    const pointM = getCredibleFlight(kick)?.crossingM;
    return pointM ? { pointM, isGood: kick.outcome && isMake(kick) } : [];
  });
}

/** The top of the summary, and of its shared image. */
export function PracticeResults({ summary }: { summary: PracticeSummary }): ReactElement {
  const { entries, filmedKicks, makeRate, longestMakeYd, averageScore } = summary;
  const { width } = useWindowDimensions();
  const crossings = listCrossings(filmedKicks);
  const unmarkedCount = entries.length - makeRate.attemptCount;
  const details = listMissCounts(entries);
  if (unmarkedCount > 0) details.push(`${unmarkedCount} with no result`);
  const hasResults = makeRate.percent !== null;

  return (
    <View className="gap-4">
      <View className="flex-row items-center">
        <View className="flex-1 gap-2">
          {hasResults ? (
            <MakeTally makeRate={makeRate} />
          ) : (
            <Text variant="display">{formatCount(entries.length, 'kick')}</Text>
          )}
          <Text variant="caption" color="secondary">
            {hasResults
              ? details.join(crossings.length > 0 ? '\n' : ' · ') || 'No misses'
              : 'No results marked'}
          </Text>
        </View>
        {crossings.length > 0 && (
          <View className="items-center">
            <GoalPostPicture
              crossings={crossings}
              postWidthM={getKnownGoal(filmedKicks[0]).postWidthM}
              size={clamp(width - WIDTH_BESIDE_GOAL, GOAL_SIZE.min, GOAL_SIZE.max)}
              label={`Where ${formatCount(crossings.length, 'ball')} crossed the goal`}
            />
            <Text aria-hidden variant="footnote" color="secondary" maxFontSizeMultiplier={1}>
              {formatCount(crossings.length, 'ball')} tracked
            </Text>
          </View>
        )}
      </View>
      {hasResults && <ResultStrip entries={entries} />}
      <View className="flex-row gap-2 border-t border-divider pt-3">
        <FontScaleLimit maxScale={MAX_BAR_FONT_SCALE}>
          <Figure
            variant="title"
            label="Made"
            value={hasResults ? `${makeRate.percent}%` : null}
            className="grow"
          />
          <Figure
            variant="title"
            label="Longest make"
            value={longestMakeYd && `${longestMakeYd} yd`}
            className="grow"
          />
          {filmedKicks.length > 0 && (
            <Figure
              variant="title"
              label="Average score"
              value={averageScore && Math.round(averageScore)}
              className="grow"
            />
          )}
        </FontScaleLimit>
      </View>
    </View>
  );
}
