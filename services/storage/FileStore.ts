/**
 * The app's private files. Paths are relative to its document directory, which moves when iOS
 * updates the app, so store paths and never URIs. Writes create parent directories.
 */
export interface FileStore {
  /** For players, images and uploads; valid until the app restarts. */
  getUri(path: string): string;
  /** Resolves with null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Not atomic: a crash or a full disk can leave a partial file. */
  writeText(path: string, text: string): Promise<void>;
  /**
   * Moves a file of this app (recorded, picked, trimmed or stored) to `path` by an atomic rename.
   * Rejects when `path` exists.
   */
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Not atomic. `path` must not exist. */
  copyFile(sourcePath: string, path: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** The names in a directory, in no particular order; empty when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** The size of a file, or null when it does not exist. */
  getByteCount(path: string): Promise<number | null>;
  /** The space left on the device. */
  getFreeByteCount(): Promise<number>;
}
