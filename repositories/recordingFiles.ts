// A recording exists as soon as its file does: one rename, which neither a crash nor a full disk can
// leave half done. The file's name holds its id and time, in case its record is never written.
import { DamagedRecordError } from './recordFormat';
import type { Kicker } from '../schemas/kicker';
import type { Recording } from '../schemas/recording';
import type { Services } from '../services/Services';
import type { ClipInfo } from '../services/video/VideoService';
import { createTimestamp } from '../utils/localDate';

export const RECORDINGS_DIRECTORY = 'recordings';

/** <id>_<epoch ms> */
const FILE_NAME_PATTERN = /([\da-f-]{36})_(\d{1,15})/i;
/** An unset creation time reads as 1904 or 1970, and a camera's unset clock as about 2000. */
const MIN_CREATION_TIME_MS = Date.UTC(2010, 0);

export async function listRecordingPaths({ fileStore }: Services): Promise<string[]> {
  const fileNames = await fileStore.listDirectory(RECORDINGS_DIRECTORY);
  return fileNames.map((fileName) => `${RECORDINGS_DIRECTORY}/${fileName}`);
}

/**
 * A picked video's id is its `contentId`, so that a second pick finds the kicks of the first. The
 * current time replaces a `creationTimeMs` that is absent, unset or in the future.
 */
export function createRecordingPath(
  services: Services,
  sourceUri: string,
  { contentId = services.createUuid(), creationTimeMs = 0 }: Partial<ClipInfo> = {},
): string {
  const nowMs = services.clock.getNow().getTime();
  const timeMs = creationTimeMs >= MIN_CREATION_TIME_MS ? Math.min(creationTimeMs, nowMs) : nowMs;
  // iOS chooses the demuxer by the file's extension.
  const extension = /\.(mov|m4v|3gp|webm|mkv)$/i.exec(sourceUri)?.[1].toLowerCase() ?? 'mp4';
  return `${RECORDINGS_DIRECTORY}/${contentId}_${timeMs}.${extension}`;
}

/** Builds the record of the file at `videoPath`. */
export async function describeRecording(
  { fileStore }: Services,
  videoPath: string,
  { durationMs, frameSize }: Pick<Recording, 'durationMs' | 'frameSize'>,
  { id: kickerId, answers }: Kicker,
): Promise<Recording> {
  const [, id, epochMs] = FILE_NAME_PATTERN.exec(videoPath) ?? [];
  if (!id) throw new DamagedRecordError(videoPath);
  return {
    ...createTimestamp(new Date(Number(epochMs))),
    id,
    kickerId,
    answers,
    spot: null,
    videoPath,
    videoByteCount: (await fileStore.getByteCount(videoPath)) ?? 0,
    durationMs,
    frameSize,
    foundKicks: null,
    refusalCode: null,
  };
}
