import { useEffect, useState, type ReactElement } from 'react';

import { VideoCaption } from '../../components/viewer/VideoCaption';
import { MAX_CLIP_DURATION_MS } from '../../domain/clips/clipLimits';
import { useTheme } from '../../hooks/useTheme';
import { formatSeconds } from '../../utils/formatTime';

const REFRESH_INTERVAL_MS = 250;

/** Counts from when it is mounted. */
export function RecordingClock(): ReactElement {
  const { colors } = useTheme();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const startMs = performance.now();
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((performance.now() - startMs) / 1000)),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <VideoCaption
      dotColor={colors.danger}
      text={`Recording ${elapsedSeconds} of ${formatSeconds(MAX_CLIP_DURATION_MS, 0)}`}
    />
  );
}
