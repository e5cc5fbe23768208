import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DoubtfulRecordings } from './DoubtfulRecordings';
import { NextTimeCard } from './NextTimeCard';
import { PatternSection } from './PatternSection';
import { EarlyEndNotice, UnscoredNotice } from './PracticeNotices';
import { PracticeResults } from './PracticeResults';
import { KickThumbnail } from '../../components/kickList/KickThumbnail';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Card, EmptyState, Row, RowGroup } from '../../components/ui';
import { describeOutcome } from '../../domain/kicks/outcomeWording';
import type { PracticeSummary } from '../../domain/practice/summary';

interface OverviewProps {
  practiceId: string;
  summary: PracticeSummary;
}

/** Everything above the table of kicks. */
export const Overview = memo(function Overview({
  practiceId,
  summary,
}: OverviewProps): ReactElement {
  const navigation = useNavigation();
  const { entries, makeRate, bestKick, patterns } = summary;

  return (
    <View className="gap-4 px-5 pt-2">
      <EarlyEndNotice practiceId={practiceId} />
      {entries.length > 0 ? (
        <Card>
          <PracticeResults summary={summary} />
        </Card>
      ) : (
        <EmptyState icon="american-football-outline" title="No kicks in this practice" />
      )}
      <UnscoredNotice practiceId={practiceId} />
      {patterns.length > 0 && <NextTimeCard summary={summary} />}
      {patterns.length === 0 && makeRate.makeCount < makeRate.attemptCount && (
        <RowGroup>
          <Row
            icon="locate-outline"
            title="Why I miss"
            subtitle="Likely causes, and a drill for next time"
            onPress={() => navigation.navigate('Misses')}
          />
        </RowGroup>
      )}
      <DoubtfulRecordings practiceId={practiceId} />
      {bestKick && (
        <RowGroup title="Best kick">
          <Row
            title={`Kick ${entries.indexOf(bestKick) + 1}`}
            subtitle={describeOutcome(bestKick) ?? 'Highest score'}
            leading={<KickThumbnail kick={bestKick} />}
            trailing={bestKick.scores && <ScoreBadge scores={bestKick.scores} />}
            onPress={() => navigation.navigate('Review', { kickId: bestKick.id })}
          />
        </RowGroup>
      )}
      {patterns.length > 0 && <PatternSection patterns={patterns} />}
    </View>
  );
});
