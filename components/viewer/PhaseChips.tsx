import { memo, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { findPhaseFrame } from './frameLookup';
import type { TimelineActions } from './useTimeline';
import { PHASE_LABELS } from '../../domain/scoring/checkWording';
import { useAppStore } from '../../hooks/useAppContext';
import type { KickAnalysis } from '../../schemas/analysis';
import { PHASES, type Phase } from '../../schemas/terms';
import { Text } from '../ui';

/** Six labels fit one row from this window width, at the normal text size. */
const MIN_SINGLE_ROW_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;

  function jumpToPhase(phase: Phase): void {
    const frame = findPhaseFrame(analysis, phase);
    if (!frame) {
      showToast(`This clip doesn’t include the ${PHASE_LABELS[phase].toLowerCase()}.`, 'info');
      return;
    }
    actions.pauseAtTime(frame.tMs);
  }

  return (
    <View
      role="radiogroup"
      aria-label="Phase"
      className="flex-row flex-wrap rounded-control bg-muted p-0.5"
    >
      {PHASES.map((phase) => (
        <Pressable
          key={phase}
          role="radio"
          aria-label={PHASE_LABELS[phase]}
          aria-checked={phase === currentPhase}
          onPress={() => jumpToPhase(phase)}
          className={`min-h-11 min-w-11 grow justify-center rounded-[14px] active:opacity-70 ${isSingleRow ? '' : 'basis-[30%]'} ${phase === currentPhase ? 'bg-primary' : ''}`}
        >
          <Text
            variant="footnote"
            color={phase === currentPhase ? 'background' : 'primary'}
            className="text-center font-semibold"
          >
            {isSingleRow
              ? PHASE_LABELS[phase].replace(' ', '\n').replace('-', '-\n')
              : PHASE_LABELS[phase]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
});
