import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Timeline } from './useTimeline';
import { PHASE_LABELS } from '../../domain/checkWording';
import type { PoseFrame } from '../../schemas/analysis';
import { createSliderProps } from '../sliderAccessibility';

const THUMB_SIZE = 22;
/** A drag that starts sideways by this many points scrubs; any other scrolls the screen. */
const DRAG_THRESHOLD = 4;

interface ScrubberProps {
  frames: PoseFrame[];
  timeline: Timeline;
}

export function Scrubber({ frames, timeline }: ScrubberProps): ReactElement {
  const { frame, frameIndex } = timeline;
  const [width, setWidth] = useState(0);
  const trackWidth = Math.max(1, width - THUMB_SIZE);
  const lastMs = Math.max(1, frames[frames.length - 1].tMs);
  const getOffset = (timeMs: number): number => (timeMs / lastMs) * trackWidth;
  const phaseStarts = useMemo(
    () => frames.filter(({ phase }, index) => index > 0 && phase !== frames[index - 1].phase),
    [frames],
  );

  function moveToTouch({ x }: { x: number }): void {
    timeline.moveToTime(((x - THUMB_SIZE / 2) / trackWidth) * lastMs);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => timeline.setMode('scrubbing'))
    .onUpdate(moveToTouch)
    .onEnd(() => timeline.setMode('paused'));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD * 2)
    .onEnd((event) => {
      timeline.setMode('paused');
      moveToTouch(event);
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        {...createSliderProps({
          label: 'Video position',
          value: frameIndex,
          maxValue: frames.length - 1,
          valueText: `Frame ${frameIndex + 1} of ${frames.length}${frame.phase ? `, ${PHASE_LABELS[frame.phase]}` : ''}`,
          onStep: timeline.stepFrames,
        })}
        className="h-11 justify-center"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View
          className="h-1.5 justify-center rounded-full bg-divider"
          style={{ marginHorizontal: THUMB_SIZE / 2 }}
        >
          <View className="h-1.5 rounded-full bg-accent" style={{ width: getOffset(frame.tMs) }} />
          {phaseStarts.map(({ tMs }) => (
            <View
              key={tMs}
              className="absolute h-4 w-0.5 bg-primary"
              style={{ left: getOffset(tMs) - 1 }}
            />
          ))}
        </View>
        <View
          className="absolute items-center"
          style={{ left: getOffset(frame.tMs), width: THUMB_SIZE }}
        >
          <View className="h-8 w-2.5 rounded-full border-2 border-background bg-accent" />
        </View>
      </View>
    </GestureDetector>
  );
}
