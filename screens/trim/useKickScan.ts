import { useEffect, useState } from 'react';

import { getContactMs, listNewKicks, listRecordingKicks } from '../../domain/kicks/recordingKicks';
import { useAppStore } from '../../hooks/useAppContext';
import type { FoundKick, Recording } from '../../schemas/recording';

export interface KickMark {
  contactMs: number;
  isAnalyzed: boolean;
}

export interface KickScan {
  kicks: FoundKick[];
  /** Those of `kicks` that are not analysed yet. */
  newKicks: FoundKick[];
  /** The new kicks and the analysed ones, which the scan need not have found. */
  marks: KickMark[];
  isScanning: boolean;
}

/** Asks the scan queue for the recording's kicks, and follows them as they are found. */
export function useKickScan(recording: Recording): KickScan {
  const scanRecording = useAppStore('scans', (state) => state.scanRecording);
  const partialKicks = useAppStore('scans', (state) => state.kicksByRecordingId[recording.id]);
  const savedKicks = listRecordingKicks(
    useAppStore('kicks', (state) => state.days),
    recording,
  );
  const [finalKicks, setFinalKicks] = useState(recording.foundKicks);

  useEffect(() => {
    void scanRecording(recording.id).then(setFinalKicks);
  }, [scanRecording, recording.id]);

  const kicks = finalKicks ?? partialKicks ?? [];
  const newKicks = listNewKicks(kicks, savedKicks);
  const marks = [
    ...newKicks.map(({ contactMs }) => ({ contactMs, isAnalyzed: false })),
    ...savedKicks
      .filter(({ measurements }) => measurements !== null)
      .map((kick) => ({ contactMs: getContactMs(kick), isAnalyzed: true })),
  ];
  return { kicks, newKicks, marks, isScanning: finalKicks === null };
}
