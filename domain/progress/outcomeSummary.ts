import { OUTCOME_RESULTS, type Outcome, type OutcomeResult } from '../../schemas/kick';
import type { CheckSums, FieldZone, IndexEntry, OutcomeSummary } from '../../schemas/kickIndex';
import { CHECK_KEYS } from '../../schemas/terms';

/** The ranges that box scores use. Stored zones refer to `minDistanceYd`. */
export const DISTANCE_RANGES = [
  { minDistanceYd: 10, label: '10–19' },
  { minDistanceYd: 20, label: '20–29' },
  { minDistanceYd: 30, label: '30–39' },
  { minDistanceYd: 40, label: '40–49' },
  { minDistanceYd: 50, label: '50+' },
] as const;

/** 1 adds a kick to an aggregate, and -1 subtracts it. */
export type Sign = 1 | -1;

const ZERO_VALUES = CHECK_KEYS.map(() => 0);
const EMPTY_SUMS: CheckSums = { kickCount: 0, sums: ZERO_VALUES, squareSums: ZERO_VALUES };

export const EMPTY_OUTCOME_SUMMARY: OutcomeSummary = {
  zones: [],
  makes: EMPTY_SUMS,
  misses: EMPTY_SUMS,
};

export function countResults(zones: readonly FieldZone[], result: OutcomeResult): number {
  return zones.reduce((count, zone) => count + zone.resultCounts[result], 0);
}

export function countAttempts(zones: readonly FieldZone[]): number {
  return OUTCOME_RESULTS.reduce((count, result) => count + countResults(zones, result), 0);
}

function updateZones(zones: FieldZone[], outcome: Outcome, sign: Sign): FieldZone[] {
  const { distanceYd, hash, result } = outcome;
  const minDistanceYd = Math.max(
    ...DISTANCE_RANGES.map((range) => range.minDistanceYd).filter((min) => min <= distanceYd),
  );
  const previous = zones.find((zone) => zone.minDistanceYd === minDistanceYd && zone.hash === hash);
  const resultCounts = {
    good: 0,
    wide_left: 0,
    wide_right: 0,
    short: 0,
    ...previous?.resultCounts,
  };
  resultCounts[result] += sign;
  return [...zones, { minDistanceYd, hash, resultCounts }]
    .filter((zone) => zone !== previous && countAttempts([zone]) > 0)
    .sort((a, b) => a.minDistanceYd - b.minDistanceYd || (a.hash < b.hash ? -1 : 1));
}

function updateSums(group: CheckSums, values: number[], sign: Sign): CheckSums {
  return {
    kickCount: group.kickCount + sign,
    sums: group.sums.map((sum, index) => sum + sign * values[index]),
    squareSums: group.squareSums.map((sum, index) => sum + sign * values[index] ** 2),
  };
}

export function updateOutcomeSummary(
  summary: OutcomeSummary,
  { outcome, measuredTenths }: Pick<IndexEntry, 'outcome' | 'measuredTenths'>,
  sign: Sign,
): OutcomeSummary {
  if (!outcome) return summary;
  const groupKey = outcome.result === 'good' ? 'makes' : 'misses';
  return {
    ...summary,
    zones: updateZones(summary.zones, outcome, sign),
    [groupKey]: updateSums(summary[groupKey], measuredTenths, sign),
  };
}
