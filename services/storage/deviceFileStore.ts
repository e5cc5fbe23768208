import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './FileStore';
import { createParentDirectory, deleteIfExists } from './fileSystem';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

export const deviceFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,

  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    const file = getFile(path);
    createParentDirectory(file);
    file.write(text);
  },

  async moveFile(sourceUri, path) {
    const destination = getFile(path);
    createParentDirectory(destination);
    await new File(sourceUri).move(destination);
  },

  async copyFile(sourcePath, path) {
    const destination = getFile(path);
    createParentDirectory(destination);
    await getFile(sourcePath).copy(destination);
  },

  async removePath(path) {
    // `exists` is false for an entry of the other type.
    deleteIfExists(getFile(path));
    deleteIfExists(getDirectory(path));
  },

  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async getByteCount(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  getFreeByteCount: async () => Paths.availableDiskSpace,
};
