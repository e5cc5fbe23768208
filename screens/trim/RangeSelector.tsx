import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { Playhead } from './Playhead';
import { HANDLE_TARGET_WIDTH, HANDLE_WIDTH, RangeHandle } from './RangeHandle';
import type { KickMark } from './useKickScan';
import type { TrimSelection } from './useTrimSelection';
import { Icon } from '../../components/ui';
import { TRIM_HANDLES, type TrimHandle } from '../../domain/clips/trimRange';

/** Leaves room for a whole touch target at each end, clear of Android's back swipe. */
const STRIP_INSET = (HANDLE_WIDTH + HANDLE_TARGET_WIDTH) / 2;
const KICK_MARK_SIZE = 24;
const DRAG_THRESHOLD = 2;

interface RangeSelectorProps {
  selection: TrimSelection;
  durationMs: number;
  playheadMs: SharedValue<number>;
  kickMarks: KickMark[];
  /** The filmstrip. */
  children: ReactNode;
}

/** Two handles over a filmstrip. A drag that starts away from both moves the whole range. */
export function RangeSelector({
  selection,
  durationMs,
  playheadMs,
  kickMarks,
  children,
}: RangeSelectorProps): ReactElement {
  const { range } = selection;
  const [width, setWidth] = useState(0);
  const pointsPerMs = Math.max(1, width - 2 * STRIP_INSET) / durationMs;
  const getX = (timeMs: number): number => STRIP_INSET + timeMs * pointsPerMs;
  const [startX, endX] = [getX(range.startMs), getX(range.endMs)];
  const handleXs = { startMs: startX - HANDLE_WIDTH / 2, endMs: endX + HANDLE_WIDTH / 2 };

  function findHandle(x: number): TrimHandle | null {
    const nearestHandle = x < (startX + endX) / 2 ? 'startMs' : 'endMs';
    return Math.abs(x - handleXs[nearestHandle]) <= HANDLE_TARGET_WIDTH / 2 ? nearestHandle : null;
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => selection.beginDrag(findHandle(x), x / pointsPerMs))
    .onUpdate(({ x }) => selection.updateDrag(x / pointsPerMs))
    .onFinalize(selection.endDrag);

  return (
    <GestureDetector gesture={drag}>
      <View
        className="h-16 justify-center"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View className="my-[3px] flex-1" style={{ marginHorizontal: STRIP_INSET }}>
          {children}
          <Playhead timeMs={playheadMs} pointsPerMs={pointsPerMs} />
        </View>
        <View
          className="absolute inset-y-[3px] bg-scrim"
          style={{ left: STRIP_INSET, width: startX - STRIP_INSET }}
        />
        <View
          className="absolute inset-y-[3px] bg-scrim"
          style={{ left: endX, right: STRIP_INSET }}
        />
        <View
          className="absolute inset-y-0 border-y-[3px] border-accent"
          style={{ left: startX, width: endX - startX }}
        />

        {kickMarks.map(({ contactMs, isAnalyzed }) => (
          <View
            key={contactMs}
            className="absolute items-center justify-center rounded-full bg-surface"
            style={{
              left: getX(contactMs) - KICK_MARK_SIZE / 2,
              width: KICK_MARK_SIZE,
              height: KICK_MARK_SIZE,
            }}
          >
            <Icon
              name={isAnalyzed ? 'checkmark' : 'american-football'}
              size={16}
              color={isAnalyzed ? 'success' : 'link'}
            />
          </View>
        ))}
        {TRIM_HANDLES.map((handle) => (
          <RangeHandle
            key={handle}
            handle={handle}
            timeMs={range[handle]}
            durationMs={durationMs}
            centerX={handleXs[handle]}
            onMove={(timeMs) => selection.setHandle(handle, timeMs)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
