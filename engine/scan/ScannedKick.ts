import type { TimeRange } from '../../domain/clips/clipLimits';

export interface ScannedKick {
  /** Approximate: detection sees only a few frames a second. */
  contactMs: number;
  /** A valid trim that holds this kick and its flight. */
  range: TimeRange;
}
