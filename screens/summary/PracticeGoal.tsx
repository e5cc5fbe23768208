import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GoalPostPicture, type Crossing } from '../../components/GoalPostPicture';
import { FontScaleLimit, Text } from '../../components/ui';
import { POST_WIDTHS_M } from '../../domain/flight/goalPosts';
import { getCredibleFlight, getPostWidth } from '../../domain/flight/kickFlight';
import type { PracticeEntry } from '../../domain/practice/entries';
import type { PracticeSummary } from '../../domain/practice/summary';
import { countOutcomes, isMake } from '../../domain/progress/makeRate';
import { useKicker } from '../../hooks/useKicker';
import type { Kick } from '../../schemas/kick';
import { OUTCOME_RESULTS, type OutcomeResult } from '../../schemas/terms';
import { clamp } from '../../utils/clamp';
import { formatCount } from '../../utils/formatCount';

/** The gutters, the card's padding and the tally. */
const WIDTH_BESIDE_GOAL = 210;
const GOAL_SIZE = { min: 110, max: 200 };
const MAX_SIZE_WITHOUT_CROSSINGS = 140;

const ZONE_CLASS_NAMES: Record<OutcomeResult, string> = {
  wide_left: 'inset-y-0 left-0 w-1/4',
  good: 'inset-y-0 left-1/4 w-1/2',
  wide_right: 'inset-y-0 right-0 w-1/4',
  short: 'bottom-0 left-1/2 h-1/4 w-1/4',
};

function listCrossings(kicks: readonly Kick[]): Crossing[] {
  return kicks.flatMap((kick) => {
    const pointM = getCredibleFlight(kick)?.crossingM;
    return pointM ? { pointM, isGood: kick.outcome && isMake(kick) } : [];
  });
}

function ZoneCount({
  entries,
  result,
}: {
  entries: PracticeEntry[];
  result: OutcomeResult;
}): ReactElement | null {
  const count = countOutcomes(entries, result);
  if (count === 0) return null;
  const isGood = result === 'good';
  return (
    <View
      aria-hidden
      className={`absolute items-center justify-center ${ZONE_CLASS_NAMES[result]}`}
    >
      <Text variant={isGood ? 'title' : 'strong'} color={isGood ? 'success' : 'danger'}>
        {count}
      </Text>
    </View>
  );
}

/** The crossing points on one goal. Without any, the count of each result, where it went. */
export function PracticeGoal({ summary }: { summary: PracticeSummary }): ReactElement | null {
  const { entries, filmedKicks, makeRate } = summary;
  const { answers } = useKicker();
  const { width } = useWindowDimensions();
  const crossings = listCrossings(filmedKicks);
  const ballCount = crossings.length || makeRate.attemptCount;
  if (ballCount === 0) return null;
  const label = `Where ${formatCount(ballCount, 'ball')} went`;
  const maxSize = crossings.length > 0 ? GOAL_SIZE.max : MAX_SIZE_WITHOUT_CROSSINGS;

  return (
    <View className="items-center gap-0.5">
      <FontScaleLimit maxScale={1}>
        <View>
          <GoalPostPicture
            crossings={crossings}
            postWidthM={POST_WIDTHS_M[getPostWidth(filmedKicks[0]?.answers ?? answers)]}
            size={clamp(width - WIDTH_BESIDE_GOAL, GOAL_SIZE.min, maxSize)}
            label={label}
          />
          {crossings.length === 0 &&
            OUTCOME_RESULTS.map((result) => (
              <ZoneCount key={result} entries={entries} result={result} />
            ))}
        </View>
        <Text aria-hidden variant="footnote" color="secondary">
          {label}
        </Text>
      </FontScaleLimit>
    </View>
  );
}
