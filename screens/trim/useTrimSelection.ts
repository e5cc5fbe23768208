import { useRef, useState } from 'react';

import type { TimeRange } from '../../domain/clips/clipLimits';
import {
  applyProposal,
  createInitialRange,
  moveHandle,
  moveRange,
  TRIM_HANDLES,
  type TrimHandle,
} from '../../domain/clips/trimRange';
import type { ScannedKick } from '../../engine/KickEngine';

interface Drag {
  /** Null moves the whole range. */
  handle: TrimHandle | null;
  initialRange: TimeRange;
  initialTouchMs: number;
}

export interface TrimSelection {
  range: TimeRange;
  /** The time that the preview should show while the user drags, or null. */
  draggedTimeMs: number | null;
  selectRange(range: TimeRange): void;
  setHandle(handle: TrimHandle, timeMs: number): void;
  /** Moves only the handles that the user has not touched. */
  proposeKick(kick: ScannedKick): void;
  beginDrag(handle: TrimHandle | null, touchMs: number): void;
  updateDrag(touchMs: number): void;
  endDrag(): void;
}

export function useTrimSelection(durationMs: number): TrimSelection {
  const [range, setRange] = useState(() => createInitialRange(durationMs));
  const [drag, setDrag] = useState<Drag | null>(null);
  const touchedHandles = useRef(new Set<TrimHandle>());

  function selectRange(selectedRange: TimeRange): void {
    touchedHandles.current = new Set(TRIM_HANDLES);
    setRange(selectedRange);
  }

  return {
    range,
    draggedTimeMs: drag && range[drag.handle ?? 'startMs'],
    selectRange,
    setHandle(handle, timeMs) {
      touchedHandles.current.add(handle);
      setRange(moveHandle(range, handle, timeMs, durationMs));
    },
    proposeKick(kick) {
      setRange((current) => applyProposal(current, [...touchedHandles.current], kick));
    },
    beginDrag(handle, touchMs) {
      if (handle) touchedHandles.current.add(handle);
      setDrag({ handle, initialRange: range, initialTouchMs: touchMs });
    },
    updateDrag(touchMs) {
      if (!drag) return;
      const { handle, initialRange, initialTouchMs } = drag;
      const offsetMs = touchMs - initialTouchMs;
      if (handle)
        setRange(moveHandle(initialRange, handle, initialRange[handle] + offsetMs, durationMs));
      else selectRange(moveRange(initialRange, offsetMs, durationMs));
    },
    endDrag: () => setDrag(null),
  };
}
