import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findPhaseFrame } from './frameLookup';
import type { Timeline } from './useTimeline';
import { PHASE_LABELS } from '../../domain/checkWording';
import { useAppStore } from '../../hooks/useAppContext';
import type { KickAnalysis } from '../../schemas/analysis';
import { PHASES, type Phase } from '../../schemas/terms';
import { Chip } from '../ui';

interface PhaseChipsProps {
  analysis: KickAnalysis;
  timeline: Timeline;
}

export function PhaseChips({ analysis, timeline }: PhaseChipsProps): ReactElement {
  const showToast = useAppStore('toasts', (state) => state.showToast);

  function jumpToPhase(phase: Phase): void {
    const frame = findPhaseFrame(analysis, phase);
    if (!frame) {
      showToast(`This clip doesn’t include the ${PHASE_LABELS[phase].toLowerCase()}.`, 'info');
      return;
    }
    timeline.setMode('paused');
    timeline.moveToTime(frame.tMs);
  }

  return (
    <View role="radiogroup" aria-label="Phase" className="flex-row flex-wrap gap-2">
      {PHASES.map((phase) => (
        <Chip
          key={phase}
          label={PHASE_LABELS[phase]}
          isSelected={timeline.frame.phase === phase}
          onPress={() => jumpToPhase(phase)}
          className="grow"
        />
      ))}
    </View>
  );
}
