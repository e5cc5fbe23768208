import type { Gravity } from '../../domain/clips/tilt';

export const GRAVITY_INTERVAL_MS = 100;

export interface GravitySensor {
  /** A phone without the sensor never calls `listener`. Returns a function that unsubscribes. */
  subscribe(listener: (gravity: Gravity) => void): () => void;
}
