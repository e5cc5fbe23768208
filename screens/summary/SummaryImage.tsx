import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { PracticeResults } from './PracticeResults';
import { createAdvice } from './summaryWording';
import { Notice, Text } from '../../components/ui';
import { Wordmark } from '../../components/Wordmark';
import { ESTIMATE_DISCLAIMER } from '../../constants/disclaimers';
import { getDrill } from '../../domain/drills/library';
import type { PracticeSummary } from '../../domain/practice/summary';
import { CHECK_LABELS } from '../../domain/scoring/checkWording';
import { useKicker } from '../../hooks/useKicker';
import { formatLocalDate } from '../../utils/formatLocalDate';

interface SummaryImageProps {
  ref: Ref<View>;
  summary: PracticeSummary;
}

/** For a reader who does not know the app. */
export function SummaryImage({ ref, summary }: SummaryImageProps): ReactElement {
  const { name, answers } = useKicker();
  const advice = createAdvice(summary, answers.style);
  const fixedLabels = summary.patterns
    .filter(({ isFixed }) => isFixed)
    .map(({ checkKey }) => CHECK_LABELS[checkKey].toLowerCase());

  return (
    // Android can capture only a view that it has not flattened into its parent.
    <View ref={ref} collapsable={false} className="border border-divider bg-surface">
      <View className="bg-accent p-4">
        <Text variant="title" color="on-accent">
          {name ? `${name}’s kicking practice` : 'Kicking practice'}
        </Text>
        <Text variant="captionStrong" color="on-accent">
          {formatLocalDate(summary.entries[0].localDate, 'EEEE, MMMM d, yyyy')}
        </Text>
      </View>
      <View className="gap-4 p-4">
        <PracticeResults summary={summary} />
        {fixedLabels.length > 0 && (
          <Notice
            tone="success"
            icon="trending-up"
            title={`Fixed in this practice: ${fixedLabels.join(', ')}`}
          />
        )}
        {advice && (
          <View className="gap-0.5 rounded-control bg-tint p-4">
            <Text variant="label" color="link">
              For next time
            </Text>
            <Text variant="heading">{advice.title}</Text>
            <Text variant="caption" color="secondary">
              Drill: {getDrill(advice.drillId).name}
            </Text>
          </View>
        )}
      </View>
      <View className="gap-1 bg-background px-4 py-3">
        <Wordmark />
        {summary.filmedKicks.length > 0 && (
          <Text variant="footnote" color="secondary">
            A score rates kicking form, out of 100. {ESTIMATE_DISCLAIMER}
          </Text>
        )}
      </View>
    </View>
  );
}
