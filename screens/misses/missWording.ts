import { formatSpeed } from '../../domain/flight/flightWording';
import type { MissAnalysis } from '../../domain/progress/missAnalysis';
import type { FactorKey, FactorSide } from '../../domain/progress/missFactors';
import {
  CHECK_LABELS,
  formatCheckValue,
  formatDirectedValue,
} from '../../domain/scoring/checkWording';
import { formatCount } from '../../utils/formatCount';

export const FACTOR_LABELS: Record<FactorKey, string> = {
  ...CHECK_LABELS,
  plant_width: 'Plant width',
  launch_angle: 'Launch angle',
  ball_speed: 'Ball speed',
  distance: 'Distance',
};

/** Each describes the misses, relative to the makes. */
export const CAUSE_TITLES: Record<FactorKey, Partial<Record<FactorSide, string>>> = {
  plant_depth: { low: 'You plant further back', high: 'You plant further forward' },
  plant_knee_flex: { low: 'Your plant knee is stiffer', high: 'Your plant knee sinks lower' },
  hip_rotation: { low: 'Your hips turn less', high: 'Your hips turn further' },
  backswing_height: { low: 'Your backswing is lower', high: 'Your backswing is higher' },
  contact_trunk_lean: {
    low: 'Your chest is more over the ball',
    high: 'Your chest falls away from the ball',
  },
  follow_through_height: { low: 'Your leg finishes lower', high: 'Your leg finishes higher' },
  plant_width: { low: 'You plant closer to the ball', high: 'You plant wider of the ball' },
  launch_angle: { low: 'The ball comes off lower', high: 'The ball goes up more steeply' },
  ball_speed: { low: 'The ball leaves your foot slower' },
  distance: { high: 'You’re at the edge of your range' },
};

/** Short enough for a table cell. */
export function formatFactorValue(factorKey: FactorKey, value: number, heightIn?: number): string {
  switch (factorKey) {
    case 'plant_width':
      return formatCheckValue('plant_depth', value, heightIn);
    case 'launch_angle':
      return `${Math.round(value)}°`;
    case 'ball_speed':
      return formatSpeed(value);
    case 'distance':
      return `${Math.round(value)}\u00a0yd`;
    default:
      return formatDirectedValue(factorKey, value, heightIn);
  }
}

/** Why `analysis` names no cause of the kicker's own. */
export function describeMissingCause({ requiredCounts }: MissAnalysis): string {
  const { makeCount, missCount } = requiredCounts;
  const requirements = [
    ...(missCount > 0 ? [`${formatCount(missCount, 'more miss', 'more misses')} like this`] : []),
    ...(makeCount > 0 ? [formatCount(makeCount, 'more make')] : []),
  ];
  return requirements.length > 0
    ? `It takes ${requirements.join(' and ')} on video to find your own cause.`
    : 'Nothing measured clearly separates these misses from your makes. Aim, the hold and wind aren’t measured.';
}
