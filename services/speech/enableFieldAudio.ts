import { setAudioModeAsync } from 'expo-audio';

/** The kicker stands yards away, and must hear the phone even with the ring switch off. */
export function enableFieldAudio(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}
