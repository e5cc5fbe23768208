import { useEffect, useState } from 'react';

import { findKickAt, listRecordingKicks } from '../../domain/kicks/recordingKicks';
import { useAppStore } from '../../hooks/useAppContext';
import type { FoundKick, Recording } from '../../schemas/recording';
import { selectScan } from '../../state/tracking/scanQueue';

export interface KickScan {
  kicks: FoundKick[];
  /** Those of `kicks` that are not analysed yet. */
  newKicks: FoundKick[];
  isScanning: boolean;
}

/** Asks the scan queue for the recording's kicks, and follows them as they are found. */
export function useKickScan(recording: Recording): KickScan {
  const scanRecording = useAppStore('scans', (state) => state.scanRecording);
  const scan = useAppStore('scans', (state) => selectScan(state, recording.id));
  const savedKicks = listRecordingKicks(
    useAppStore('kicks', (state) => state.days),
    recording,
  );
  const [finalKicks, setFinalKicks] = useState(recording.foundKicks);

  useEffect(() => {
    void scanRecording(recording.id).then(setFinalKicks);
  }, [scanRecording, recording.id]);

  const kicks = finalKicks ?? scan?.foundKicks ?? [];
  const newKicks = kicks.filter(({ contactMs }) => !findKickAt(savedKicks, contactMs));
  return { kicks, newKicks, isScanning: finalKicks === null };
}
