import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardActionRow } from './CardActionRow';
import { FlightSummary } from './FlightSummary';
import { UprightsRow } from './UprightsRow';
import { SpotSheet } from '../../components/SpotSheet';
import { Badge, Card, ChipGroup, Text } from '../../components/ui';
import { getCredibleFlight } from '../../domain/flight/kickFlight';
import { describeSpot, RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import { suggestSpot } from '../../domain/kicks/spots';
import { useServices, useStores } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { KickDetails } from '../../hooks/useKickDetails';
import { useKicks } from '../../hooks/useKicks';
import type { KickSpot } from '../../schemas/kick';
import { OUTCOME_RESULTS, type OutcomeResult } from '../../schemas/terms';
import { saveKickSpot } from '../../state/tracking/flightEdits';

const RESULT_OPTIONS = OUTCOME_RESULTS.map((value) => ({ value, label: RESULT_LABELS[value] }));

/** One tap records or corrects the result. A tap on the user's own result clears it. */
export function OutcomeCard({ details }: { details: KickDetails }): ReactElement {
  const { kick, analysis, videoUri } = details;
  const services = useServices();
  const { kicks } = useStores();
  const spot = suggestSpot(useKicks(), kick);
  const flight = getCredibleFlight(kick);
  const isDetected = kick.outcomeSource === 'detected';
  const [isEditingSpot, setIsEditingSpot] = useState(false);
  const toggleOutcome = useAsyncAction(
    (outcome: OutcomeResult) =>
      kicks.getState().updateKick(kick.id, (row) => ({
        ...(!row.spot && { spot, spotSource: 'suggested' }),
        outcome: outcome === row.outcome && !isDetected ? null : outcome,
        outcomeSource: 'user',
      })),
    'The result couldn’t be saved. Free up some space and try again.',
  );
  const saveSpot = useAsyncAction(
    (editedSpot: KickSpot) => saveKickSpot({ services, kicks }, kick.id, editedSpot),
    'The distance couldn’t be saved. Free up some space and try again.',
  );

  return (
    <Card isPadded={false}>
      <View className="gap-4 p-4">
        <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" variant="strong">
            Where did it go?
          </Text>
          {isDetected && <Badge tone="accent" label="Detected" />}
          {!kick.outcome && (
            <Text variant="caption" color="secondary">
              Optional
            </Text>
          )}
        </View>
        {flight && <FlightSummary kick={kick} flight={flight} />}
        <ChipGroup
          label="Result"
          options={RESULT_OPTIONS}
          selectedValue={kick.outcome ?? undefined}
          onSelect={toggleOutcome.run}
          chipClassName="grow basis-2/5"
        />
      </View>
      <CardActionRow
        text={
          kick.spotSource === 'detected'
            ? `From about ${spot.distanceYd}\u00A0yd`
            : `From ${describeSpot(spot)}`
        }
        label="Change"
        accessibilityLabel="Change distance and hash"
        onPress={() => setIsEditingSpot(true)}
      />
      {analysis?.ballTrack && !analysis.ballTrack.uprights && videoUri !== null && (
        <UprightsRow
          kick={kick}
          analysis={analysis}
          track={analysis.ballTrack}
          videoUri={videoUri}
        />
      )}
      <SpotSheet
        isVisible={isEditingSpot}
        spot={spot}
        onSave={saveSpot.run}
        onClose={() => setIsEditingSpot(false)}
      />
    </Card>
  );
}
