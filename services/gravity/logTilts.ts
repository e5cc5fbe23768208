import type { GravitySensor } from './GravitySensor';
import { computeTilt, type Tilt } from '../../domain/clips/tilt';

/** Appends each reading to the array that it passes to `job`, until `job` settles. */
export function logTilts<Result>(
  sensor: GravitySensor,
  job: (tilts: readonly Tilt[]) => Promise<Result>,
): Promise<Result> {
  const tilts: Tilt[] = [];
  const unsubscribe = sensor.subscribe((gravity) => tilts.push(computeTilt(gravity)));
  return job(tilts).finally(unsubscribe);
}
