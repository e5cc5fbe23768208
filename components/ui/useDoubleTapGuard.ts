import { useEffect, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { computeDistance, type Point } from '../../utils/geometry';

export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 48;

interface Control {
  /** True accepts repeated taps on this control at any interval, as a stepper needs. */
  isRepeatable: boolean;
}

interface Tap extends Point {
  timeMs: number;
  control: Control;
  /** The controls that were mounted at `timeMs`. */
  mountedControls: Set<Control>;
}

const mountedControls = new Set<Control>();
let lastTap: Tap | null = null;

function isSecondTap(first: Tap, second: Tap): boolean {
  const isQuick = second.timeMs - first.timeMs < DOUBLE_TAP_INTERVAL_MS;
  if (!isQuick || computeDistance(first, second) > DOUBLE_TAP_RADIUS) return false;
  if (first.control === second.control) return !second.control.isRepeatable;
  const areNeighbours =
    first.mountedControls.has(second.control) && second.mountedControls.has(first.control);
  return !areNeighbours;
}

/** Records a tap, unless it is the second of a double tap. */
function acceptTap(control: Control, event?: GestureResponderEvent): boolean {
  // A screen reader's or keyboard's activation has no position.
  if (event?.nativeEvent.pageX === undefined) return true;
  // The touch's own time is right even when the first tap kept JavaScript busy.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  const tap = {
    x: pageX,
    y: pageY,
    timeMs: timestamp,
    control,
    mountedControls: new Set(mountedControls),
  };
  if (lastTap && isSecondTap(lastTap, tap)) return false;
  lastTap = tap;
  return true;
}

/**
 * Wraps `onPress` so that the second tap of a double tap does nothing, whether it lands on the same
 * control or on one that has replaced it. Quick taps on neighbouring controls all count.
 */
export function useDoubleTapGuard(
  onPress: (event: GestureResponderEvent) => void,
  { isRepeatable = false }: Partial<Control> = {},
): (event: GestureResponderEvent) => void {
  const [control] = useState({ isRepeatable });

  useEffect(() => {
    mountedControls.add(control);
    return () => void mountedControls.delete(control);
  }, [control]);

  return (event) => {
    if (acceptTap(control, event)) onPress(event);
  };
}
