import { listDoneKicks, listKicks } from '../../domain/kicks/kickLists';
import { useAppStore } from '../../hooks/useAppContext';
import type { LocalDate } from '../../utils/localDate';

interface StorageUse {
  /** Trimmed clips and untrimmed recordings. */
  videoByteCount: number;
  /** Pose frames and thumbnails. */
  dataByteCount: number;
  /** What removing the videos before `date` would free. */
  countOldVideoBytes(date: LocalDate): number;
}

function countVideoBytes(videos: { videoByteCount: number }[]): number {
  return videos.reduce((sum, video) => sum + video.videoByteCount, 0);
}

/** Of every kicker. */
export function useStorageUse(): StorageUse {
  const kicks = useAppStore('kicks', (state) => listKicks(state.days));
  const recordings = useAppStore('recordings', (state) => state.recordings);
  const removableVideos = [...listDoneKicks(kicks), ...recordings];
  return {
    videoByteCount: countVideoBytes(kicks) + countVideoBytes(recordings),
    dataByteCount: kicks.reduce((sum, kick) => sum + kick.dataByteCount, 0),
    countOldVideoBytes: (date) =>
      countVideoBytes(removableVideos.filter(({ localDate }) => localDate < date)),
  };
}
