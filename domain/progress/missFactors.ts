import { hasEvidenceGap, type SeasonKick } from './seasonKicks';
import { CHECK_KEYS, type CheckKey, type KickStyle } from '../../schemas/terms';
import { getCorrectiveDrillId } from '../drills/correctiveDrill';
import type { MissResult } from '../drills/usualCauses';
import { TYPICAL_ERRORS } from '../scoring/typicalErrors';

export type FactorKey = CheckKey | 'plant_width' | 'launch_angle' | 'ball_speed' | 'distance';

/** Where the misses lie, relative to the makes. */
export type FactorSide = 'low' | 'high';

/** A quantity on which misses are compared with makes. */
export interface Factor {
  key: FactorKey;
  /** Nullish when the kick gives no evidence for a value. */
  getValue(kick: SeasonKick): number | null | undefined;
  /** A smaller difference between means can be bias from the camera's position. */
  minDifference: number;
  /** Null when a difference on `side` cannot cause the miss. */
  getDrillId(side: FactorSide, style: KickStyle): string | null;
}

const FORM_FACTORS: Factor[] = [
  ...CHECK_KEYS.map((checkKey): Factor => ({
    key: checkKey,
    getValue: (kick) =>
      hasEvidenceGap(kick, checkKey) ? null : kick.measurements?.measured[checkKey],
    minDifference: TYPICAL_ERRORS[checkKey] / 2,
    getDrillId: (side, style) => getCorrectiveDrillId(checkKey, side, style),
  })),
  {
    key: 'plant_width',
    // Width and depth rest on the same evidence: the plant ankle and the ball.
    getValue: (kick) =>
      hasEvidenceGap(kick, 'plant_depth') ? null : kick.measurements?.readouts.plantWidthPercent,
    minDifference: 3,
    getDrillId: () => 'plant_spot_line',
  },
];

const LENGTH_FACTORS: Factor[] = [
  {
    key: 'launch_angle',
    getValue: ({ measurements }) => measurements?.flight?.launchAngleDeg,
    minDifference: 2,
    getDrillId: (side) => (side === 'low' ? 'bench_swings' : 'no_step_kicks'),
  },
  {
    key: 'ball_speed',
    getValue: ({ measurements }) => measurements?.flight?.speedMps,
    minDifference: 1,
    getDrillId: (side) => (side === 'low' ? 'heel_to_pocket' : null),
  },
  {
    key: 'distance',
    getValue: ({ spot }) => spot?.distanceYd,
    minDifference: 5,
    getDrillId: (side) => (side === 'high' ? 'heel_to_pocket' : null),
  },
];

export function listFactors(result: MissResult): Factor[] {
  return result === 'short' ? [...FORM_FACTORS, ...LENGTH_FACTORS] : FORM_FACTORS;
}
