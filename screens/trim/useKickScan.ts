import { useEffect, useState } from 'react';

import { listNewKicks, listRecordingKicks } from '../../domain/kicks/recordingKicks';
import { useAppStore } from '../../hooks/useAppContext';
import type { FoundKick, Recording } from '../../schemas/recording';

export interface KickScan {
  kicks: FoundKick[];
  /** Those of `kicks` that are not analysed yet. */
  newKicks: FoundKick[];
  isScanning: boolean;
}

/** Asks the scan queue for the recording's kicks, and follows them as they are found. */
export function useKickScan(recording: Recording): KickScan {
  const scanRecording = useAppStore('scans', (state) => state.scanRecording);
  const kicksSoFar = useAppStore('scans', (state) => state.kicksByRecordingId[recording.id]);
  const savedKicks = listRecordingKicks(
    useAppStore('kicks', (state) => state.days),
    recording,
  );
  const [finalKicks, setFinalKicks] = useState(recording.foundKicks);

  useEffect(() => {
    void scanRecording(recording.id).then(setFinalKicks);
  }, [scanRecording, recording.id]);

  const kicks = finalKicks ?? kicksSoFar ?? [];
  const newKicks = listNewKicks(kicks, savedKicks);
  return { kicks, newKicks, isScanning: finalKicks === null };
}
