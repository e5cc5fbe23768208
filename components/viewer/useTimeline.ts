import { useState } from 'react';

import { findFrameIndex, findNearestFrame, findPhaseFrame } from './frameLookup';
import { clamp } from '../../domain/clamp';
import type { KickAnalysis, PoseFrame } from '../../schemas/analysis';

export type PlaybackMode = 'paused' | 'playing' | 'scrubbing';

export interface Timeline {
  frame: PoseFrame;
  frameIndex: number;
  mode: PlaybackMode;
  speed: number;
  setMode(mode: PlaybackMode): void;
  setSpeed(speed: number): void;
  togglePlayback(): void;
  /** Moves to the frame at `timeMs` and keeps the mode. */
  moveToTime(timeMs: number): void;
  /** Pauses, and moves by `frameCount` frames. */
  stepFrames(frameCount: number): void;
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

  return {
    frame: frames[frameIndex],
    frameIndex,
    mode,
    speed,
    setMode,
    setSpeed,
    togglePlayback() {
      if (mode !== 'playing' && frameIndex === lastIndex) setFrameIndex(0);
      setMode(mode === 'playing' ? 'paused' : 'playing');
    },
    moveToTime: (timeMs) => setFrameIndex(findFrameIndex(frames, timeMs)),
    stepFrames(frameCount) {
      setMode('paused');
      setFrameIndex((index) => clamp(index + frameCount, 0, lastIndex));
    },
  };
}
