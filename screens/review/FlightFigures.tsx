import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure, FontScaleLimit, MAX_BAR_FONT_SCALE } from '../../components/ui';
import { describeDirection, formatSpeed } from '../../domain/flight/flightWording';
import type { Flight } from '../../schemas/flight';

/** Leaves out each value whose error the fit could not bound. */
export function FlightFigures({ flight }: { flight: Flight }): ReactElement | null {
  const { directionDeg, launchAngleDeg, speedMps } = flight;
  const figures = [
    directionDeg !== null && { label: 'Direction', value: describeDirection(directionDeg) },
    launchAngleDeg !== null && { label: 'Launch', value: `${Math.round(launchAngleDeg)}°` },
    speedMps !== null && { label: 'Ball speed', value: formatSpeed(speedMps) },
  ].filter((figure) => figure !== false);
  if (figures.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      <FontScaleLimit maxScale={MAX_BAR_FONT_SCALE}>
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} className="grow" />
        ))}
      </FontScaleLimit>
    </View>
  );
}
