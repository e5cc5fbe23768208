import type { CheckKey, Verdict } from '../../schemas/terms';

const FAULT_LABELS: Record<CheckKey, Record<'low' | 'high', string>> = {
  plant_depth: { low: 'Too far back', high: 'Too far forward' },
  plant_knee_flex: { low: 'Too straight', high: 'Too bent' },
  hip_rotation: { low: 'Too little turn', high: 'Too much turn' },
  backswing_height: { low: 'Too low', high: 'Too high' },
  contact_trunk_lean: { low: 'Tipping over the ball', high: 'Falling away' },
  follow_through_height: { low: 'Too low', high: 'Too high' },
};

export function describeVerdict(checkKey: CheckKey, verdict: Verdict): string {
  if (verdict === 'within') return 'On target';
  return verdict === 'unclear' ? 'Unclear' : FAULT_LABELS[checkKey][verdict];
}
