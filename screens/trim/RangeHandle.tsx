import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createSliderProps } from '../../components/sliderAccessibility';
import type { TrimHandle } from '../../domain/clips/trimRange';
import { formatSeconds } from '../../utils/formatTime';

export const HANDLE_WIDTH = 16;
/** Centred on the visible handle. */
export const HANDLE_TARGET_WIDTH = 44;
const SCREEN_READER_STEP_MS = 250;

interface RangeHandleProps {
  handle: TrimHandle;
  timeMs: number;
  durationMs: number;
  centerX: number;
  onMove: (timeMs: number) => void;
}

export function RangeHandle({
  handle,
  timeMs,
  durationMs,
  centerX,
  onMove,
}: RangeHandleProps): ReactElement {
  const isStart = handle === 'startMs';
  return (
    <View
      {...createSliderProps({
        label: isStart ? 'Trim start' : 'Trim end',
        value: timeMs,
        maxValue: Math.floor(durationMs),
        valueText: formatSeconds(timeMs, 2),
        onStep: (direction) => onMove(timeMs + direction * SCREEN_READER_STEP_MS),
      })}
      className="absolute inset-y-0 items-center"
      style={{ left: centerX - HANDLE_TARGET_WIDTH / 2, width: HANDLE_TARGET_WIDTH }}
    >
      <View
        className={`flex-1 items-center justify-center bg-accent ${isStart ? 'rounded-l-lg' : 'rounded-r-lg'}`}
        style={{ width: HANDLE_WIDTH }}
      >
        <View className="h-6 w-[3px] rounded-full bg-on-accent" />
      </View>
    </View>
  );
}
