import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlightFigures } from './FlightFigures';
import { GoalPostPicture } from '../../components/GoalPostPicture';
import { FontScaleLimit, MAX_BAR_FONT_SCALE, Text } from '../../components/ui';
import { describeRange } from '../../domain/flight/flightWording';
import { getFlightOptions } from '../../domain/flight/kickFlight';
import { RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import type { Flight } from '../../schemas/flight';
import type { Kick } from '../../schemas/kick';

const PICTURE_SIZE = 104;

/** Where the ball crossed the posts, and the numbers of its flight. */
export function FlightSummary({ kick, flight }: { kick: Kick; flight: Flight }): ReactElement {
  const { outcome } = kick;
  const { crossingM, goodFromYd } = flight;
  const missingTitle = flight.result ? 'No result' : 'Too close to call';
  const title = outcome ? RESULT_LABELS[outcome] : missingTitle;
  const range = goodFromYd !== null && <Text>{describeRange(goodFromYd, outcome)}</Text>;

  return (
    <FontScaleLimit maxScale={MAX_BAR_FONT_SCALE}>
      {crossingM ? (
        <View className="flex-row items-center gap-4">
          <GoalPostPicture
            label={`Where the ball crossed the posts: ${title}`}
            crossings={[{ pointM: crossingM, isGood: outcome && outcome === 'good' }]}
            postWidthM={getFlightOptions(kick).postWidthM}
            size={PICTURE_SIZE}
          />
          <View className="flex-1">
            <Text variant="title" color={outcome === 'good' ? 'success' : 'primary'}>
              {outcome === 'good' ? 'It’s good' : title}
            </Text>
            {range}
          </View>
        </View>
      ) : (
        range
      )}
      <FlightFigures flight={flight} />
    </FontScaleLimit>
  );
}
