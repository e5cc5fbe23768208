import { useMemo, useState } from 'react';

import { findFrameIndex, findNearestFrame, findPhaseFrame } from './frameLookup';
import type { KickAnalysis, PoseFrame } from '../../schemas/analysis';
import { clamp } from '../../utils/clamp';

export type PlaybackMode = 'paused' | 'playing' | 'scrubbing';

export interface TimelineActions {
  setMode(mode: PlaybackMode): void;
  setSpeed(speed: number): void;
  /** From the last frame, starts again at the first. */
  startPlayback(): void;
  /** Moves to the frame at `timeMs` and keeps the mode. */
  moveToTime(timeMs: number): void;
  pauseAtTime(timeMs: number): void;
  /** Call it while paused: a playing video does not follow the frame. */
  playFromTime(timeMs: number): void;
  /** Pauses, and moves by `frameCount` frames. */
  stepFrames(frameCount: number): void;
}

export interface Timeline {
  frame: PoseFrame;
  frameIndex: number;
  mode: PlaybackMode;
  speed: number;
  /** The same object for every frame, so that memoised controls do not render during playback. */
  actions: TimelineActions;
}

/** The current frame of a kick, at first that of contact, and how it advances. */
export function useTimeline(analysis: KickAnalysis): Timeline {
  const { frames, eventsMs } = analysis;
  const lastIndex = frames.length - 1;
  const [frameIndex, setFrameIndex] = useState(() =>
    frames.indexOf(
      findPhaseFrame(analysis, 'contact') ?? findNearestFrame(frames, eventsMs.contact),
    ),
  );
  const [mode, setMode] = useState<PlaybackMode>('paused');
  const [speed, setSpeed] = useState(1);

  const actions = useMemo<TimelineActions>(
    () => ({
      setMode,
      setSpeed,
      startPlayback() {
        setFrameIndex((index) => (index === lastIndex ? 0 : index));
        setMode('playing');
      },
      moveToTime: (timeMs) => setFrameIndex(findFrameIndex(frames, timeMs)),
      pauseAtTime(timeMs) {
        setFrameIndex(findFrameIndex(frames, timeMs));
        setMode('paused');
      },
      playFromTime(timeMs) {
        setFrameIndex(findFrameIndex(frames, timeMs));
        setMode('playing');
      },
      stepFrames(frameCount) {
        setMode('paused');
        setFrameIndex((index) => clamp(index + frameCount, 0, lastIndex));
      },
    }),
    [frames, lastIndex],
  );

  return { frame: frames[frameIndex], frameIndex, mode, speed, actions };
}
