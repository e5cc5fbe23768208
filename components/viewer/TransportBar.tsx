import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TimelineActions } from './useTimeline';
import { ChipGroup, IconButton } from '../ui';

const SPEED_OPTIONS = [
  { value: 1, label: '1×', accessibilityLabel: 'Normal speed' },
  { value: 0.5, label: '½×', accessibilityLabel: 'Half speed' },
  { value: 0.25, label: '¼×', accessibilityLabel: 'Quarter speed' },
];

interface TransportBarProps {
  isPlaying: boolean;
  canPlay: boolean;
  speed: number;
  actions: TimelineActions;
}

export const TransportBar = memo(function TransportBar({
  isPlaying,
  canPlay,
  speed,
  actions,
}: TransportBarProps): ReactElement {
  return (
    <View className="mb-3 flex-row flex-wrap justify-between gap-y-2">
      <View className="flex-row gap-0.5">
        <IconButton
          icon="play-skip-back"
          label="Previous frame"
          onPress={() => actions.stepFrames(-1)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          isDisabled={!canPlay}
          onPress={isPlaying ? () => actions.setMode('paused') : actions.startPlayback}
        />
        <IconButton
          icon="play-skip-forward"
          label="Next frame"
          onPress={() => actions.stepFrames(1)}
        />
      </View>
      <ChipGroup
        label="Playback speed"
        options={SPEED_OPTIONS}
        selectedValue={speed}
        onSelect={actions.setSpeed}
        className="gap-0.5"
      />
    </View>
  );
});
