import { createStore, delMany, entries, set } from 'idb-keyval';

import { fetchBlob } from './fetchBlob';
import type { FileStore } from '../../../services/storage/FileStore';
import type { BinaryFileStore } from '../createZipArchives';

/** Files are blobs in IndexedDB. Their object URLs are created up front: `getUri` cannot wait. */
export async function createBrowserFileStore(): Promise<FileStore & BinaryFileStore> {
  const database = createStore('uprights-files', 'files');
  const files = new Map<string, { blob: Blob; uri: string }>();

  function addFile(path: string, blob: Blob): void {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writeFile(path: string, blob: Blob): Promise<void> {
    await set(path, blob, database);
    addFile(path, blob);
  }

  function getBlob(path: string): Blob {
    const file = files.get(path);
    if (!file) throw new Error(`No file exists at ${path}.`);
    return file.blob;
  }

  async function deleteFiles(isMatch: (path: string, uri: string) => boolean): Promise<void> {
    const matches = [...files].filter(([path, { uri }]) => isMatch(path, uri));
    const paths = matches.map(([path]) => path);
    await delMany(paths, database);
    for (const [path, { uri }] of matches) {
      files.delete(path);
      URL.revokeObjectURL(uri);
    }
  }

  for (const [path, blob] of await entries<string, Blob>(database)) addFile(path, blob);

  return {
    getUri: (path) => files.get(path)?.uri ?? `blob:missing/${path}`,
    readText: async (path) => files.get(path)?.blob.text() ?? null,
    writeText: (path, text) => writeFile(path, new Blob([text])),
    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    writeBytes: (path, bytes) => writeFile(path, new Blob([bytes as BlobPart])),
    copyFile: (sourcePath, path) => writeFile(path, getBlob(sourcePath)),
    listFiles: (directory) => [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),

    async moveFile(sourceUri, path) {
      if (files.has(path)) throw new Error(`Cannot move a file to ${path}: it exists.`);
      await writeFile(path, await fetchBlob(sourceUri));
      await deleteFiles((_, uri) => uri === sourceUri);
    },

    removePath: (path) => deleteFiles((filePath) => `${filePath}/`.startsWith(`${path}/`)),

    async listDirectory(path) {
      const prefix = path ? `${path}/` : '';
      const paths = [...files.keys()].filter((filePath) => filePath.startsWith(prefix));
      return [...new Set(paths.map((filePath) => filePath.slice(prefix.length).split('/')[0]))];
    },

    getByteCount: async (path) => files.get(path)?.blob.size ?? null,

    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
