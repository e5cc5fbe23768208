import type { VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

/**
 * After a seek, Android shows the first frame at or after the position, and iOS the last frame at
 * or before it. Frame times are rounded to milliseconds, so the position is offset by 1 ms.
 */
const SEEK_OFFSET_MS = Platform.OS === 'android' ? -1 : 1;

export function configurePlayer(player: VideoPlayer): void {
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
  // An inexact seek would misalign the skeleton and the video.
  player.seekTolerance = { toleranceBefore: 0, toleranceAfter: 0 };
}

export function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = Math.max(0, timeMs + SEEK_OFFSET_MS) / 1000;
}

/** Makes a run of seeks fast. Android does not play while it is on. */
export function setScrubbingMode(player: VideoPlayer, isEnabled: boolean): void {
  player.scrubbingModeOptions = { scrubbingModeEnabled: isEnabled };
}

/** Emits `timeUpdate` every `updateIntervalMs` until `pausePlayer`. */
export function startPlayer(player: VideoPlayer, speed: number, updateIntervalMs: number): void {
  player.timeUpdateEventInterval = updateIntervalMs / 1000;
  // On iOS, setting the rate of a paused player starts it.
  player.playbackRate = speed;
  player.play();
}

export function pausePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = 0;
  player.pause();
}
