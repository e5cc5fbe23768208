import { useEffect, useEffectEvent, useState } from 'react';

import type { ScannedKick } from '../../engine/KickEngine';
import { useServices } from '../../hooks/useAppContext';

export interface KickScan {
  kicks: ScannedKick[];
  /** `stopped` means that part of the recording was not scanned. */
  status: 'scanning' | 'finished' | 'stopped';
  stopScan(): void;
}

/** Looks for kicks in a recording, in the background, until it ends or is stopped. */
export function useKickScan(
  videoUri: string,
  onKickFound: (kick: ScannedKick, index: number) => void,
): KickScan {
  const { engine, video, crashReporter } = useServices();
  const [kicks, setKicks] = useState<ScannedKick[]>([]);
  const [status, setStatus] = useState<KickScan['status']>('scanning');
  const handleKickFound = useEffectEvent(onKickFound);

  useEffect(() => {
    if (status !== 'scanning') return;
    const controller = new AbortController();
    const { signal } = controller;
    let kickCount = 0;

    function addKick(kick: ScannedKick): void {
      if (signal.aborted) return;
      setKicks((previousKicks) => [...previousKicks, kick]);
      handleKickFound(kick, kickCount++);
    }
    async function scanRecording(): Promise<void> {
      const frameSource = await video.openFrameSource(videoUri);
      await engine
        .scanForKicks(frameSource, { signal, onKickFound: addKick })
        .finally(() => frameSource.close());
      setStatus('finished');
    }

    scanRecording().catch((error: unknown) => {
      if (signal.aborted) return;
      // Trimming by hand still works, and tracking names a fault of the file.
      crashReporter.reportError(error, 'scan a recording');
      setStatus('stopped');
    });
    return () => controller.abort();
  }, [status, videoUri, engine, video, crashReporter]);

  return {
    kicks,
    status,
    stopScan: () => setStatus((current) => (current === 'scanning' ? 'stopped' : current)),
  };
}
