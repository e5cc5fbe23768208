import { useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import endSound from '../../assets/countdown-end.wav';
import tickSound from '../../assets/countdown-tick.wav';
import { useServices } from '../../hooks/useAppContext';
import { enableFieldAudio } from '../../services/speech/enableFieldAudio';

interface Countdown {
  /** Null while no countdown runs. */
  remainingSeconds: number | null;
  startCountdown(seconds: number): void;
  cancelCountdown(): void;
}

async function playSound(player: AudioPlayer): Promise<void> {
  await enableFieldAudio();
  await player.seekTo(0);
  player.play();
}

/** Beeps each second, and longer at zero, when it calls `onEnd`. */
export function useCountdown(onEnd: () => void): Countdown {
  const { crashReporter } = useServices();
  const tickPlayer = useAudioPlayer(tickSound);
  const endPlayer = useAudioPlayer(endSound);
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);

  function announceSeconds(seconds: number): void {
    playSound(seconds > 0 ? tickPlayer : endPlayer).catch((error: unknown) =>
      crashReporter.reportError(error, 'play the countdown sound'),
    );
    setRemainingSeconds(seconds > 0 ? seconds : null);
    if (seconds === 0) onEnd();
  }
  const handleTick = useEffectEvent(announceSeconds);

  useEffect(() => {
    if (remainingSeconds === null) return;
    const timer = setTimeout(() => handleTick(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  // The camera stops in the background, and a suspended timer would fire before it has restarted.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') setRemainingSeconds(null);
    });
    return () => subscription.remove();
  }, []);

  return {
    remainingSeconds,
    startCountdown: announceSeconds,
    cancelCountdown: () => setRemainingSeconds(null),
  };
}
