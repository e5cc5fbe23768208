import { memo, type ReactElement } from 'react';

import { createCheckViewModel } from './checkViewModel';
import { Text } from '../../components/ui';
import { PHASE_LABELS } from '../../domain/scoring/checkWording';
import type { CheckResult } from '../../schemas/result';
import type { CheckKey, Phase } from '../../schemas/terms';

/** The phase in which the video shows each check. */
const CHECK_PHASES: Record<CheckKey, Phase> = {
  plant_depth: 'drive_step',
  backswing_height: 'backswing',
  plant_knee_flex: 'contact',
  hip_rotation: 'contact',
  contact_trunk_lean: 'contact',
  follow_through_height: 'follow_through',
};

const UNSCORED_PHASE_CUES: Partial<Record<Phase, string>> = {
  setup: 'Look for a still, balanced stance, the same on every kick.',
  approach: 'Look for smooth steps in a straight line to your plant spot.',
};

interface PhaseCueProps {
  phase: Phase;
  /** Most useful first. */
  checks: CheckResult[];
}

/** The most useful cue for the phase on screen. */
export const PhaseCue = memo(function PhaseCue({ phase, checks }: PhaseCueProps): ReactElement {
  const check = checks.find(({ checkKey }) => CHECK_PHASES[checkKey] === phase);
  const { label, cue } = check
    ? createCheckViewModel(check)
    : { label: `${PHASE_LABELS[phase]} (not scored)`, cue: UNSCORED_PHASE_CUES[phase] };
  return (
    // Three lines high, so that the page below does not move during playback.
    <Text variant="caption" className="min-h-[85px] border-t border-divider px-4 py-3">
      <Text variant="captionStrong" color="link">
        {label}:
      </Text>{' '}
      {cue}
    </Text>
  );
});
