// A recording's whole record is its file name. Importing one is therefore a single rename, which
// neither a crash nor a full disk can leave half done.
import { compareByCreation } from '../../domain/kicks/kickStates';
import { recordingSchema, type Recording } from '../../schemas/kick';
import type { Services } from '../../services/Services';
import { DamagedRecordError } from '../recordFormat';

export const RECORDINGS_DIRECTORY = 'recordings';

/** v1_<id>_<createdAt in epoch ms>_<durationMs>_<width>x<height>.<extension> */
const FILE_NAME_PATTERN = /^v1_([\da-f-]{36})_(\d{1,15})_([\d.]+)_(\d+)x(\d+)\.\w+$/i;

function parseFileName(fileName: string): Recording | undefined {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (!match) return undefined;
  const [createdAtMs, durationMs, width, height] = match.slice(2).map(Number);
  return recordingSchema.safeParse({
    id: match[1],
    createdAt: new Date(createdAtMs).toISOString(),
    videoPath: `${RECORDINGS_DIRECTORY}/${fileName}`,
    durationMs,
    frameSize: { width, height },
  }).data;
}

/** Newest first. A file whose name does not parse is reported and kept. */
export async function listRecordings({
  fileStore,
  crashReporter,
}: Pick<Services, 'fileStore' | 'crashReporter'>): Promise<Recording[]> {
  const recordings: Recording[] = [];
  for (const fileName of await fileStore.listDirectory(RECORDINGS_DIRECTORY)) {
    const recording = parseFileName(fileName);
    if (recording) recordings.push(recording);
    else crashReporter.reportError(new DamagedRecordError(fileName), 'list recordings');
  }
  return recordings.sort((a, b) => compareByCreation(b, a));
}

/** Moves the temporary file at `uri`, or rejects with `ClipRefusedError`. */
export async function storeRecording(
  services: Pick<Services, 'clock' | 'createUuid' | 'fileStore' | 'video'>,
  uri: string,
): Promise<Recording> {
  const { durationMs, frameSize } = await services.video.readClipInfo(uri);
  const id = services.createUuid();
  const now = services.clock.getNow();
  // iOS chooses the demuxer by the file's extension.
  const extension = /\.(mov|m4v|3gp|webm|mkv)$/i.exec(uri)?.[1].toLowerCase() ?? 'mp4';
  const fields = ['v1', id, now.getTime(), durationMs, `${frameSize.width}x${frameSize.height}`];
  const videoPath = `${RECORDINGS_DIRECTORY}/${fields.join('_')}.${extension}`;
  await services.fileStore.moveFile(uri, videoPath);
  return { id, createdAt: now.toISOString(), videoPath, durationMs, frameSize };
}
