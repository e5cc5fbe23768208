import { strFromU8, strToU8 } from 'fflate';

import type { BinaryFileStore } from './createZipArchives';
import type { FileStore } from '../../services/storage/FileStore';

const URI_PREFIX = 'memory:///';
const FREE_BYTE_COUNT = 10_000_000_000;

const TEMPORARY_DIRECTORY = 'temporary';

export class InMemoryFileStore implements FileStore, BinaryFileStore {
  /** Contents by path. */
  readonly files = new Map<string, string>();
  /** While true, a write stores half of its text and rejects. */
  isFull = false;
  private temporaryFileCount = 0;

  /** Returns the URI of a new file, as the camera or the picker would. */
  createTemporaryFile(contents = 'video'): string {
    this.temporaryFileCount += 1;
    const path = `${TEMPORARY_DIRECTORY}/${this.temporaryFileCount}`;
    this.files.set(path, contents);
    return this.getUri(path);
  }

  getUri(path: string): string {
    return URI_PREFIX + path;
  }

  /** Throws when no file has this URI. */
  readUri(uri: string): string {
    const contents = this.files.get(uri.slice(URI_PREFIX.length));
    if (contents === undefined) throw new Error(`No file exists at ${uri}.`);
    return contents;
  }

  async readText(path: string): Promise<string | null> {
    return this.files.get(path) ?? null;
  }

  async writeText(path: string, text: string): Promise<void> {
    this.files.set(path, this.isFull ? text.slice(0, text.length / 2) : text);
    if (this.isFull) throw new Error(`No space is left to write ${path}.`);
  }

  async moveFile(sourceUri: string, path: string): Promise<void> {
    if (this.files.has(path)) throw new Error(`Cannot move a file to ${path}: it exists.`);
    this.files.set(path, this.readUri(sourceUri));
    this.files.delete(sourceUri.slice(URI_PREFIX.length));
  }

  copyFile(sourcePath: string, path: string): Promise<void> {
    return this.writeText(path, this.readUri(this.getUri(sourcePath)));
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return strToU8(this.readUri(this.getUri(path)));
  }

  writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.writeText(path, strFromU8(bytes));
  }

  async removePath(path: string): Promise<void> {
    for (const filePath of [path, ...this.listFiles(path)]) this.files.delete(filePath);
  }

  async listDirectory(path: string): Promise<string[]> {
    const names = this.listFiles(path).map((file) => file.slice(path.length + 1).split('/')[0]);
    return [...new Set(names)];
  }

  async getByteCount(path: string): Promise<number | null> {
    return this.files.get(path)?.length ?? null;
  }

  async getFreeByteCount(): Promise<number> {
    return this.isFull ? 0 : FREE_BYTE_COUNT;
  }

  /** The paths of all files below `directory`. */
  listFiles(directory: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }
}
