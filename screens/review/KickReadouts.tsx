import type { ReactElement } from 'react';

import { Row, RowGroup, Text } from '../../components/ui';
import { formatLength } from '../../domain/scoring/checkWording';
import type { KickMeasurements } from '../../schemas/analysis';
import { formatSeconds } from '../../utils/formatTime';

interface KickReadoutsProps extends Pick<KickMeasurements, 'readouts'> {
  heightIn: number | undefined;
}

export function KickReadouts({ readouts, heightIn }: KickReadoutsProps): ReactElement | null {
  const { plantWidthPercent, firstStepToContactMs } = readouts;
  if (plantWidthPercent === null && firstStepToContactMs === null) return null;

  return (
    <RowGroup
      title="Not scored"
      footnote={
        firstStepToContactMs === null
          ? 'To time your approach, start the trim while you are standing still.'
          : undefined
      }
    >
      {plantWidthPercent !== null && (
        <Row
          title="Plant width"
          subtitle={`Plant ankle to ball${heightIn ? '' : ', as a share of your leg'}`}
          trailing={<Text variant="heading">{formatLength(plantWidthPercent, heightIn)}</Text>}
        />
      )}
      {firstStepToContactMs !== null && (
        <Row
          title="Approach time"
          subtitle="First step to contact"
          trailing={<Text variant="heading">{formatSeconds(firstStepToContactMs)}</Text>}
        />
      )}
    </RowGroup>
  );
}
