import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Filmstrip } from './Filmstrip';
import { RangeSelector } from './RangeSelector';
import type { TrimSelection } from './useTrimSelection';
import { IconButton, Text } from '../../components/ui';
import { ControlledVideo } from '../../components/viewer/ControlledVideo';
import { useViewportHeight } from '../../components/viewer/useViewportHeight';
import { formatSeconds } from '../../domain/formatTime';

/** The header, the range, the scan's result and the footer. */
const RESERVED_HEIGHT = 420;

interface TrimEditorProps {
  videoUri: string;
  durationMs: number;
  selection: TrimSelection;
  kickTimesMs: number[];
  /** Pauses the preview and ignores touches, so that tracking has the decoder to itself. */
  isLocked: boolean;
}

/** A preview that loops over the selected range, above the range's handles. */
export function TrimEditor({
  videoUri,
  durationMs,
  selection,
  kickTimesMs,
  isLocked,
}: TrimEditorProps): ReactElement {
  const { range, draggedTimeMs } = selection;
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [playheadMs, setPlayheadMs] = useState(0);
  const height = useViewportHeight(RESERVED_HEIGHT);
  const restingMode = isPaused || isLocked ? 'paused' : 'playing';
  const mode = draggedTimeMs === null ? restingMode : 'scrubbing';

  return (
    <View
      className="gap-3"
      aria-hidden={isLocked}
      style={{ pointerEvents: isLocked ? 'none' : 'auto' }}
    >
      <View className="overflow-hidden rounded-card bg-letterbox" style={{ height }}>
        <ControlledVideo
          uri={videoUri}
          mode={mode}
          timeMs={draggedTimeMs ?? range.startMs}
          loopEndMs={range.endMs}
          onTimeUpdate={setPlayheadMs}
        />
        <View className="absolute bottom-2 left-2">
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Play preview' : 'Pause preview'}
            isDisabled={isLocked}
            onPress={() => setIsPaused(!isPaused)}
          />
        </View>
      </View>
      <RangeSelector
        selection={selection}
        durationMs={durationMs}
        playheadMs={mode === 'playing' ? playheadMs : range.startMs}
        kickTimesMs={kickTimesMs}
      >
        <Filmstrip videoUri={videoUri} durationMs={durationMs} />
      </RangeSelector>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" color="secondary" isTabular>
          {formatSeconds(range.startMs)}
        </Text>
        <Text variant="strong" isTabular className="shrink text-center">
          {formatSeconds(range.endMs - range.startMs)} selected
        </Text>
        <Text variant="caption" color="secondary" isTabular>
          {formatSeconds(range.endMs)}
        </Text>
      </View>
    </View>
  );
}
