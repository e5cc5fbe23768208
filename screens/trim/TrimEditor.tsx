import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { Filmstrip } from './Filmstrip';
import { RangeSelector } from './RangeSelector';
import type { KickMark } from './useKickScan';
import type { TrimSelection } from './useTrimSelection';
import { FontScaleLimit, IconButton, MAX_BAR_FONT_SCALE, Text } from '../../components/ui';
import { ControlledVideo } from '../../components/viewer/ControlledVideo';
import { formatSeconds } from '../../utils/formatTime';

interface TrimEditorProps {
  videoUri: string;
  durationMs: number;
  selection: TrimSelection;
  kickMarks: KickMark[];
  /** Pauses the preview and ignores touches, so that tracking has the decoder to itself. */
  isLocked: boolean;
}

/** A preview that loops over the selected range, above the range's handles. */
export function TrimEditor({
  videoUri,
  durationMs,
  selection,
  kickMarks,
  isLocked,
}: TrimEditorProps): ReactElement {
  const { range, draggedTimeMs } = selection;
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const isFocused = useIsFocused();
  const playheadMs = useSharedValue(0);
  const modeWithoutDrag = isPaused || isLocked || !isFocused ? 'paused' : 'playing';
  const mode = draggedTimeMs === null ? modeWithoutDrag : 'scrubbing';
  const timeMs = draggedTimeMs ?? range.startMs;

  useEffect(() => playheadMs.set(timeMs), [playheadMs, timeMs, mode]);

  return (
    <View
      className="grow gap-3"
      aria-hidden={isLocked}
      style={{ pointerEvents: isLocked ? 'none' : 'auto' }}
    >
      {/* Takes the height that is left, so that the handles stay in view above any footer. */}
      <View className="min-h-32 grow overflow-hidden rounded-card bg-letterbox">
        <View className="absolute inset-0">
          <ControlledVideo
            uri={videoUri}
            mode={mode}
            timeMs={timeMs}
            loopEndMs={range.endMs}
            onTimeUpdate={(playedMs) => playheadMs.set(playedMs)}
          />
        </View>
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
        playheadMs={playheadMs}
        kickMarks={kickMarks}
      >
        <Filmstrip videoUri={videoUri} durationMs={durationMs} />
      </RangeSelector>
      <View className="flex-row items-center justify-between gap-2 px-3">
        <FontScaleLimit maxScale={MAX_BAR_FONT_SCALE}>
          <Text variant="caption" color="secondary" isTabular>
            {formatSeconds(range.startMs)}
          </Text>
          <Text variant="strong" isTabular className="shrink text-center">
            {formatSeconds(range.endMs - range.startMs)} selected
          </Text>
          <Text variant="caption" color="secondary" isTabular>
            {formatSeconds(range.endMs)}
          </Text>
        </FontScaleLimit>
      </View>
    </View>
  );
}
