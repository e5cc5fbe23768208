// A FileStore can neither write atomically nor rename over a file. So a JSON file is replaced in
// three steps: write a staged copy, remove the original, rename the copy. After a crash between any
// two, `readAtomicFile` finds the whole old text or the whole new text.
import type { z } from 'zod';

import type { FileStore } from '../../services/storage/FileStore';
import { parseRecord } from '../recordFormat';

function getStagedPath(path: string): string {
  return `${path}.staged`;
}

/** Null unless the staged copy was written to its end: no prefix of a JSON object is valid JSON. */
async function readStagedText(fileStore: FileStore, path: string): Promise<string | null> {
  const text = await fileStore.readText(getStagedPath(path));
  try {
    if (text !== null) JSON.parse(text);
    return text;
  } catch {
    return null;
  }
}

function renameStagedFile(fileStore: FileStore, path: string): Promise<void> {
  return fileStore.moveFile(fileStore.getUri(getStagedPath(path)), path);
}

export async function readAtomicFile(fileStore: FileStore, path: string): Promise<string | null> {
  return (await fileStore.readText(path)) ?? readStagedText(fileStore, path);
}

/** Rejects with `DamagedRecordError` when the file is missing or does not match `schema`. */
export async function readAtomicRecord<T>(
  fileStore: FileStore,
  path: string,
  schema: z.ZodType<T>,
): Promise<T> {
  return parseRecord(schema, (await readAtomicFile(fileStore, path)) ?? '', path);
}

/** Completes or undoes an interrupted write, so that no staged copy is left. */
export async function recoverAtomicFile(fileStore: FileStore, path: string): Promise<void> {
  if ((await fileStore.getByteCount(getStagedPath(path))) === null) return;
  const isOriginalMissing = (await fileStore.getByteCount(path)) === null;
  if (isOriginalMissing && (await readStagedText(fileStore, path)) !== null) {
    await renameStagedFile(fileStore, path);
  } else {
    await fileStore.removePath(getStagedPath(path));
  }
}

/** Calls for one path must not overlap each other or a read. */
export async function writeAtomicFile(
  fileStore: FileStore,
  path: string,
  json: string,
): Promise<void> {
  await recoverAtomicFile(fileStore, path);
  await fileStore.writeText(getStagedPath(path), json);
  await fileStore.removePath(path);
  await renameStagedFile(fileStore, path);
}

export async function removeAtomicFile(fileStore: FileStore, path: string): Promise<void> {
  await fileStore.removePath(getStagedPath(path));
  await fileStore.removePath(path);
}
