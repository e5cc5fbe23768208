import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useServices } from './useAppContext';
import { computeTilt, type Tilt } from '../domain/clips/tilt';

/** In whole degrees. Null until the sensor reports. */
export function useTilt(): Tilt | null {
  const { gravity } = useServices();
  const [tilt, setTilt] = useState<Tilt | null>(null);

  useEffect(
    () =>
      gravity.subscribe((reading) => {
        const { rotationDeg, rollDeg, pitchDeg } = computeTilt(reading);
        const next = { rotationDeg, rollDeg: Math.round(rollDeg), pitchDeg: Math.round(pitchDeg) };
        setTilt((previous) => (shallow(previous, next) ? previous : next));
      }),
    [gravity],
  );

  return tilt;
}
