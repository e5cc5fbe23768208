import type { CameraVideoOutput } from 'react-native-vision-camera';

import type { SegmentRecording } from './LiveCamera';

const CLOCK_POLL_INTERVAL_MS = 250;
/** Longer than any segment. It bounds the file if live frames stop and so nothing ends it. */
const MAX_DURATION_SECONDS = 220;

/** Calls `onUnexpectedEnd` when the system ends the recording. */
export async function startSegmentRecording(
  output: CameraVideoOutput,
  fileUri: string,
  onUnexpectedEnd: () => void,
): Promise<SegmentRecording> {
  const filePath = decodeURIComponent(fileUri.replace('file://', ''));
  const recorder = await output.createRecorder({ filePath, maxDuration: MAX_DURATION_SECONDS });
  let status: 'recording' | 'stopping' | 'ended' = 'recording';
  let resolveEnd: () => void;
  const end = new Promise<void>((resolve) => (resolveEnd = resolve));

  // In the background Android finishes a recording normally, and iOS reports an error.
  function handleEnd(): void {
    const isUnexpected = status === 'recording';
    status = 'ended';
    resolveEnd();
    if (isUnexpected) onUnexpectedEnd();
  }
  await recorder.startRecording(handleEnd, handleEnd);

  // The file's start is not exposed. `recordedDuration` lags, so the earliest estimate is the best.
  let startMs = Infinity;
  function estimateStart(): void {
    startMs = Math.min(startMs, Date.now() - recorder.recordedDuration * 1000);
  }
  const pollTimer = setInterval(() => {
    if (recorder.recordedDuration > 0) estimateStart();
  }, CLOCK_POLL_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(pollTimer);
      if (status === 'recording') {
        status = 'stopping';
        // Android rejects if the recording has just ended, and `end` then resolves all the same.
        await Promise.allSettled([recorder.stopRecording(), end]);
      }
      return { startMs: Math.min(startMs, Date.now()) };
    },
  };
}
