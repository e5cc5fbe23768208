import type { OutcomeResult } from '../../schemas/terms';
import type { IconName } from '../ui';

/** As the kicker sees them, from left to right, and then short. */
export const RESULT_ORDER: OutcomeResult[] = ['wide_left', 'good', 'wide_right', 'short'];

export const RESULT_ICONS: Record<OutcomeResult, IconName> = {
  wide_left: 'arrow-back',
  good: 'checkmark',
  wide_right: 'arrow-forward',
  short: 'arrow-down',
};

export const SHORT_RESULT_LABELS: Record<OutcomeResult, string> = {
  wide_left: 'Left',
  good: 'Good',
  wide_right: 'Right',
  short: 'Short',
};
