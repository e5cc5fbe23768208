import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import {
  configurePlayer,
  pausePlayer,
  seekPlayer,
  setScrubbingMode,
  startPlayer,
} from './playerControl';
import type { PlaybackMode } from './useTimeline';
import { useAppStore, useServices } from '../../hooks/useAppContext';

const TIME_UPDATE_INTERVAL_MS = 16;

interface ControlledVideoProps {
  uri: string;
  mode: PlaybackMode;
  /** The time to show, and where playback starts. Only a loop follows it while playing. */
  timeMs: number;
  speed?: number;
  /** Playback returns to `timeMs` when it reaches this time. */
  loopEndMs?: number;
  onTimeUpdate: (timeMs: number) => void;
  onEnd?: () => void;
}

/** A muted video that fills its parent and follows its props. */
export function ControlledVideo({
  uri,
  mode,
  timeMs,
  speed = 1,
  loopEndMs,
  onTimeUpdate,
  onEnd,
}: ControlledVideoProps): ReactElement {
  const { clock } = useServices();
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const player = useVideoPlayer(uri, configurePlayer);
  // iOS drops a seek that comes before the item is ready.
  const [hasLoaded, setHasLoaded] = useState(player.status === 'readyToPlay');
  const isPlaying = mode === 'playing';
  const isLooping = loopEndMs !== undefined;

  function playFromTime(): void {
    seekPlayer(player, timeMs);
    startPlayer(player, speed, TIME_UPDATE_INTERVAL_MS);
  }
  const startPlayback = useEffectEvent(playFromTime);

  useEffect(() => {
    setScrubbingMode(player, mode === 'scrubbing');
    if (mode === 'playing') startPlayback();
    else pausePlayer(player);
  }, [player, mode, speed, hasLoaded]);

  useEffect(() => {
    if (mode !== 'playing' || isLooping) seekPlayer(player, timeMs);
  }, [player, mode, isLooping, timeMs, hasLoaded]);

  // Both platforms pause a player when the app goes to the background, and neither resumes it.
  useEffect(() => {
    if (isPlaying) return clock.subscribeToResume(() => player.play());
  }, [clock, player, isPlaying]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setHasLoaded(true);
    if (status === 'error') showToast('This video can’t be played.', 'danger');
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!isPlaying) return;
    const playedMs = currentTime * 1000;
    if (isLooping && playedMs >= loopEndMs) seekPlayer(player, timeMs);
    else onTimeUpdate(playedMs);
  });
  useEventListener(player, 'playToEnd', () => {
    if (!isPlaying) return;
    if (isLooping) playFromTime();
    else onEnd?.();
  });

  return (
    <VideoView
      player={player}
      style={{ width: '100%', height: '100%' }}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores the clipping of its parents.
      surfaceType="textureView"
    />
  );
}
