import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '../utils/clamp';

/** A drag that starts sideways by this many points moves the slider; any other scrolls the screen. */
const DRAG_THRESHOLD = 4;

interface SliderTouchAreaProps {
  /** Points between each side of the parent and the end of the track. */
  trackInset: number;
  /** `fraction` runs from 0 to 1 along the track. */
  onMove: (fraction: number) => void;
  onDragStart?: () => void;
  /** Called at the end of a drag, and after a tap. */
  onRelease?: () => void;
}

/** Covers its parent. Memoised, because each render sends the gestures to the native side again. */
export const SliderTouchArea = memo(function SliderTouchArea({
  trackInset,
  onMove,
  onDragStart,
  onRelease,
}: SliderTouchAreaProps): ReactElement {
  const [width, setWidth] = useState(0);

  function moveToTouch({ x }: { x: number }): void {
    onMove(clamp((x - trackInset) / Math.max(1, width - 2 * trackInset), 0, 1));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => onDragStart?.())
    .onUpdate(moveToTouch)
    .onEnd(() => onRelease?.());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD * 2)
    .onEnd((event) => {
      moveToTouch(event);
      onRelease?.();
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        className="absolute inset-0"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      />
    </GestureDetector>
  );
});
