import { memo, useCallback, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import type { Timeline } from './useTimeline';
import { PHASE_LABELS } from '../../domain/scoring/checkWording';
import type { PoseFrame } from '../../schemas/analysis';
import { createSliderProps } from '../sliderAccessibility';
import { SliderTouchArea } from '../SliderTouchArea';

/** Keeps the ends of the track clear of the system's back swipe. */
const TRACK_INSET = 14;

function getLastTimeMs(frames: PoseFrame[]): number {
  return Math.max(1, frames[frames.length - 1].tMs);
}

function toTrackPosition(frames: PoseFrame[], timeMs: number): DimensionValue {
  return `${(100 * timeMs) / getLastTimeMs(frames)}%`;
}

const PhaseMarks = memo(function PhaseMarks({ frames }: { frames: PoseFrame[] }): ReactElement[] {
  return frames
    .filter(({ phase }, index) => index > 0 && phase !== frames[index - 1].phase)
    .map(({ tMs }) => (
      <View
        key={tMs}
        className="absolute -ml-px h-4 w-0.5 bg-primary"
        style={{ left: toTrackPosition(frames, tMs) }}
      />
    ));
});

interface ScrubberProps {
  frames: PoseFrame[];
  timeline: Timeline;
}

export function Scrubber({ frames, timeline }: ScrubberProps): ReactElement {
  const { frame, frameIndex, actions } = timeline;
  const position = toTrackPosition(frames, frame.tMs);
  const moveToFraction = useCallback(
    (fraction: number) => actions.moveToTime(fraction * getLastTimeMs(frames)),
    [actions, frames],
  );
  const startScrubbing = useCallback(() => actions.setMode('scrubbing'), [actions]);
  const stopScrubbing = useCallback(() => actions.setMode('paused'), [actions]);

  return (
    <View
      {...createSliderProps({
        label: 'Video position',
        value: frameIndex,
        maxValue: frames.length - 1,
        valueText: `Frame ${frameIndex + 1} of ${frames.length}${frame.phase ? `, ${PHASE_LABELS[frame.phase]}` : ''}`,
        onStep: actions.stepFrames,
      })}
      className="h-11 justify-center"
    >
      <View className="h-8 justify-center" style={{ marginHorizontal: TRACK_INSET }}>
        <View className="h-1.5 rounded-full bg-divider" />
        <View className="absolute h-1.5 rounded-full bg-accent" style={{ width: position }} />
        <PhaseMarks frames={frames} />
        <View
          className="absolute -ml-[5px] h-8 w-2.5 rounded-full border-2 border-background bg-accent"
          style={{ left: position }}
        />
      </View>
      <SliderTouchArea
        trackInset={TRACK_INSET}
        onMove={moveToFraction}
        onDragStart={startScrubbing}
        onRelease={stopScrubbing}
      />
    </View>
  );
}
