// Stands in for expo-video, whose player is a native object, in component tests.
import { useState } from 'react';

export { View as VideoView } from 'react-native';

type Listener = (payload: unknown) => void;

class FakeVideoPlayer {
  status = 'readyToPlay';
  playing = false;
  currentTime = 0;
  playbackRate = 1;
  private readonly listeners = new Map<Listener, string>();

  play(): void {
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }

  addListener(eventName: string, listener: Listener): { remove(): void } {
    this.listeners.set(listener, eventName);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(eventName: string, payload?: unknown): void {
    this.listeners.forEach((name, listener) => name === eventName && listener(payload));
  }
}

/** Oldest first. */
export const createdPlayers: FakeVideoPlayer[] = [];

export function useVideoPlayer(): FakeVideoPlayer {
  const [player] = useState(() => createdPlayers[createdPlayers.push(new FakeVideoPlayer()) - 1]);
  return player;
}
