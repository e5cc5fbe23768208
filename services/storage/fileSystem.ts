import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'temporary';

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A free path in the cache. A file written there lasts until `deleteTemporaryDirectory`. */
export function prepareTemporaryFile(fileName: string): File {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, fileName);
  createParentDirectory(file);
  deleteIfExists(file);
  return file;
}

export function deleteTemporaryDirectory(): void {
  deleteIfExists(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
}
