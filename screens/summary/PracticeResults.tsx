import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PracticeGoal } from './PracticeGoal';
import { describeMisses } from './summaryWording';
import { MakeTally } from '../../components/results/MakeTally';
import { ResultStrip } from '../../components/results/ResultStrip';
import { Figure, FontScaleLimit, MAX_BAR_FONT_SCALE, Text } from '../../components/ui';
import type { PracticeSummary } from '../../domain/practice/summary';
import { formatCount } from '../../utils/formatCount';

/** The top of the summary, and of its shared image. */
export function PracticeResults({ summary }: { summary: PracticeSummary }): ReactElement {
  const { entries, filmedKicks, makeRate, longestMakeYd, averageScore } = summary;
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
            {hasResults ? describeMisses(entries) : 'No results marked'}
          </Text>
        </View>
        <PracticeGoal summary={summary} />
      </View>
      {hasResults && <ResultStrip entries={entries} />}
      <View className="flex-row gap-2 border-t border-divider pt-3">
        <FontScaleLimit maxScale={MAX_BAR_FONT_SCALE}>
          {hasResults && (
            <Figure variant="title" label="Made" value={`${makeRate.percent}%`} className="grow" />
          )}
          {longestMakeYd !== null && (
            <Figure
              variant="title"
              label="Longest make"
              value={`${longestMakeYd} yd`}
              className="grow"
            />
          )}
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
