import { HASH_LABELS, RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import {
  countAttempts,
  countResults,
  DISTANCE_RANGES,
  type FieldZone,
  type OutcomeSummary,
} from '../../domain/progress/outcomeSummary';
import { findSeparatingCheck, MIN_GROUP_SIZE } from '../../domain/progress/separatingCheck';
import { CHECK_LABELS, describeValue } from '../../domain/scoring/checkWording';
import { HASHES } from '../../schemas/kick';

export interface MakeRate {
  label: string;
  makeCount: number;
  attemptCount: number;
  /** Rounded; 0 without an attempt. */
  percent: number;
}

export interface DistanceRow extends MakeRate {
  /** Left to right. */
  hashes: MakeRate[];
}

interface OutcomesViewModel {
  total: MakeRate;
  /** Nearest to the goal posts first. */
  distanceRows: DistanceRow[];
  missCounts: { label: string; count: number }[];
  comparison: { title: string; message: string; isConclusive: boolean };
}

function computeMakeRate(label: string, zones: FieldZone[]): MakeRate {
  const makeCount = countResults(zones, 'good');
  const attemptCount = countAttempts(zones);
  const percent = attemptCount === 0 ? 0 : Math.round((100 * makeCount) / attemptCount);
  return { label, makeCount, attemptCount, percent };
}

function describeComparison(outcomes: OutcomeSummary): OutcomesViewModel['comparison'] {
  const separatingCheck = findSeparatingCheck(outcomes);
  if (separatingCheck) {
    const { checkKey, makeMean, missMean } = separatingCheck;
    const describeMean = (mean: number): string => describeValue(checkKey, mean).toLowerCase();
    return {
      title: `${CHECK_LABELS[checkKey]} separates your makes from your misses`,
      message: `Average make: ${describeMean(makeMean)}\nAverage miss: ${describeMean(missMean)}`,
      isConclusive: true,
    };
  }
  const { makes, misses } = outcomes;
  return {
    title: 'What separates your makes from your misses?',
    message:
      Math.min(makes.length, misses.length) < MIN_GROUP_SIZE
        ? `It takes at least ${MIN_GROUP_SIZE} makes and ${MIN_GROUP_SIZE} misses to tell. You have ${makes.length} and ${misses.length}.`
        : 'Nothing yet: no check differs by more than chance and measurement error.',
    isConclusive: false,
  };
}

export function buildOutcomesViewModel(outcomes: OutcomeSummary): OutcomesViewModel {
  return {
    total: computeMakeRate('All', outcomes.zones),
    distanceRows: DISTANCE_RANGES.map(({ minDistanceYd, label }) => {
      const zones = outcomes.zones.filter((zone) => zone.minDistanceYd === minDistanceYd);
      const hashes = HASHES.map((hash) =>
        computeMakeRate(
          HASH_LABELS[hash],
          zones.filter((zone) => zone.hash === hash),
        ),
      );
      return { ...computeMakeRate(label, zones), hashes };
    }),
    missCounts: (['wide_left', 'short', 'wide_right'] as const).map((result) => ({
      label: RESULT_LABELS[result],
      count: countResults(outcomes.zones, result),
    })),
    comparison: describeComparison(outcomes),
  };
}
