import type { Hash, Kick } from '../../schemas/kick';
import { OUTCOME_RESULTS, type CheckKey, type OutcomeResult } from '../../schemas/terms';

/** The ranges that box scores use. */
export const DISTANCE_RANGES = [
  { minDistanceYd: 10, label: '10–19' },
  { minDistanceYd: 20, label: '20–29' },
  { minDistanceYd: 30, label: '30–39' },
  { minDistanceYd: 40, label: '40–49' },
  { minDistanceYd: 50, label: '50+' },
] as const;

export interface FieldZone {
  minDistanceYd: number;
  hash: Hash;
  resultCounts: Record<OutcomeResult, number>;
}

export interface OutcomeSummary {
  /** Only zones with an attempt. */
  zones: FieldZone[];
  /** The measured values of each make, and of each miss. */
  makes: Record<CheckKey, number>[];
  misses: Record<CheckKey, number>[];
}

export function countResults(zones: readonly FieldZone[], result: OutcomeResult): number {
  return zones.reduce((count, zone) => count + zone.resultCounts[result], 0);
}

export function countAttempts(zones: readonly FieldZone[]): number {
  return OUTCOME_RESULTS.reduce((count, result) => count + countResults(zones, result), 0);
}

export function summarizeOutcomes(
  kicks: readonly Pick<Kick, 'spot' | 'outcome' | 'measurements'>[],
): OutcomeSummary {
  const summary: OutcomeSummary = { zones: [], makes: [], misses: [] };
  for (const { spot, outcome, measurements } of kicks) {
    if (!outcome) continue;
    if (measurements) summary[outcome === 'good' ? 'makes' : 'misses'].push(measurements.measured);
    if (!spot) continue;
    const { distanceYd, hash } = spot;
    const minDistanceYd = Math.max(
      ...DISTANCE_RANGES.map((range) => range.minDistanceYd).filter((min) => min <= distanceYd),
    );
    let zone = summary.zones.find(
      (other) => other.minDistanceYd === minDistanceYd && other.hash === hash,
    );
    if (!zone) {
      zone = {
        minDistanceYd,
        hash,
        resultCounts: { good: 0, wide_left: 0, wide_right: 0, short: 0 },
      };
      summary.zones.push(zone);
    }
    zone.resultCounts[outcome] += 1;
  }
  return summary;
}
