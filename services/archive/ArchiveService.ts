export interface ArchiveEntry {
  path: string;
  /** Once extracted. */
  byteCount: number;
}

export interface ArchiveOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** The app's own copy of a file that the user picked. It may be no archive at all. */
export interface PickedArchive {
  /** The file's first bytes; fewer than `byteCount` when it is shorter. */
  readHeader(byteCount: number): Uint8Array;
  /** Rejects when the file does not end in a zip's central directory. */
  listEntries(): Promise<ArchiveEntry[]>;
  /** Extracts `entryPaths`, or else every entry. Rejects on a wrong checksum. */
  extract(directory: string, options: ArchiveOptions & { entryPaths?: string[] }): Promise<void>;
  /** Removes the copy. */
  close(): void;
}

/** Zip files. Each `directory` is a path of the `FileStore`. Run one operation at a time. */
export interface ArchiveService {
  /** Packs the contents of `directory`, and resolves with the URI of a temporary file. */
  createArchive(
    directory: string,
    options: ArchiveOptions & { isCompressed: boolean },
  ): Promise<string>;
  /** Null when the user cancels. Rejects with `BackupError` when the file cannot be copied. */
  pickArchive(): Promise<PickedArchive | null>;
}
