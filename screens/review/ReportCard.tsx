import { Image } from 'expo-image';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { createCheckViewModel } from './checkViewModel';
import { FlightSummary } from './FlightSummary';
import { ScoreSummary } from './ScoreSummary';
import { Text } from '../../components/ui';
import { findNearestFrame } from '../../components/viewer/frameLookup';
import { PoseViewport } from '../../components/viewer/PoseViewport';
import { Wordmark } from '../../components/Wordmark';
import { getCredibleFlight } from '../../domain/flight/kickFlight';
import { useServices } from '../../hooks/useAppContext';
import { getKickPath } from '../../repositories/kickFiles';
import type { KickAnalysis } from '../../schemas/analysis';
import type { Kick } from '../../schemas/kick';
import type { KickResult } from '../../schemas/result';
import { formatDateTime } from '../../utils/formatTime';

const PICTURE_HEIGHT = 220;

interface ReportCardProps {
  ref: Ref<View>;
  kick: Kick;
  result: KickResult;
  analysis: KickAnalysis;
}

export function ReportCard({ ref, kick, result, analysis }: ReportCardProps): ReactElement {
  const { fileStore } = useServices();
  const flight = getCredibleFlight(kick);

  return (
    // Android can capture only a view that it has not flattened into its parent.
    <View ref={ref} collapsable={false} className="gap-3 border border-divider bg-surface p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Wordmark />
        <Text variant="footnote" color="secondary">
          {formatDateTime(kick)}
        </Text>
      </View>
      <ScoreSummary result={result} />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <PoseViewport
            label="Your kick at contact"
            analysis={analysis}
            frame={findNearestFrame(analysis.frames, analysis.eventsMs.contact)}
            height={PICTURE_HEIGHT}
            framing={analysis.ballTrack ? 'flight' : 'kicker'}
            isTracerComplete
          >
            <Image
              source={{ uri: fileStore.getUri(getKickPath(kick.id, 'thumbnail')) }}
              cachePolicy="none"
              style={{ flex: 1 }}
            />
          </PoseViewport>
        </View>
        <View className="flex-1 justify-between">
          {result.checks.map((check) => {
            const { label, verdict, color } = createCheckViewModel(check);
            return (
              <View key={check.checkKey} className="flex-row items-center gap-2">
                <Text variant="footnote" className="flex-1">
                  {label}
                  {verdict === 'unclear' && ' (unclear)'}
                </Text>
                <Text variant="heading" color={color} isTabular>
                  {check.score}
                </Text>
              </View>
            );
          })}
        </View>
      </View>
      {flight && <FlightSummary kick={kick} flight={flight} />}
    </View>
  );
}
