import { memo, type ReactElement } from 'react';

import { findPhaseFrame } from './frameLookup';
import type { TimelineActions } from './useTimeline';
import { PHASE_LABELS } from '../../domain/scoring/checkWording';
import { useAppStore } from '../../hooks/useAppContext';
import type { KickAnalysis } from '../../schemas/analysis';
import { type Phase } from '../../schemas/terms';
import { PHASE_OPTIONS } from '../phaseOptions';
import { ChipGroup } from '../ui';

interface PhaseChipsProps {
  analysis: KickAnalysis;
  currentPhase: Phase | null;
  actions: TimelineActions;
}

export const PhaseChips = memo(function PhaseChips({
  analysis,
  currentPhase,
  actions,
}: PhaseChipsProps): ReactElement {
  const showToast = useAppStore('toasts', (state) => state.showToast);

  function jumpToPhase(phase: Phase): void {
    const frame = findPhaseFrame(analysis, phase);
    if (!frame) {
      showToast(`This clip doesn’t include the ${PHASE_LABELS[phase].toLowerCase()}.`, 'info');
      return;
    }
    actions.setMode('paused');
    actions.moveToTime(frame.tMs);
  }

  return (
    <ChipGroup
      label="Phase"
      options={PHASE_OPTIONS}
      selectedValue={currentPhase ?? undefined}
      onSelect={jumpToPhase}
      chipClassName="grow"
    />
  );
});
