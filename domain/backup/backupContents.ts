import { isDoneKick, type Kick } from '../../schemas/kick';
import type { Recording } from '../../schemas/recording';

/** A kick's row, result file and zip headers. */
const KICK_OVERHEAD_BYTE_COUNT = 8_000;

/** An unscored kick keeps its video in any backup, because it cannot be scored without. */
export function isVideoBackedUp(kick: Kick, includesVideos: boolean): boolean {
  return includesVideos || !isDoneKick(kick);
}

/** Before compression. */
export function estimateBackupByteCount(
  kicks: readonly Kick[],
  recordings: readonly Recording[],
  includesVideos: boolean,
): number {
  const videos = [
    ...kicks.filter((kick) => isVideoBackedUp(kick, includesVideos)),
    ...(includesVideos ? recordings : []),
  ];
  return (
    kicks.reduce((sum, kick) => sum + kick.dataByteCount + KICK_OVERHEAD_BYTE_COUNT, 0) +
    videos.reduce((sum, video) => sum + video.videoByteCount, 0)
  );
}
