import { File, FileMode } from 'expo-file-system';
import { CustomSource } from 'mediabunny';
import type { Source } from 'mediabunny';

import { ClipRefusedError } from '../../domain/clips/clipRefusal';

/** Reads byte ranges on demand. A `BlobSource` would not do: `File.slice` reads the whole file. */
export function createFileSource(uri: string): Source {
  const file = new File(uri);
  if (!file.exists) throw new ClipRefusedError('damaged_file');
  const handle = file.open(FileMode.ReadOnly);
  return new CustomSource({
    getSize: () => file.size,
    read(start, end) {
      handle.offset = start;
      return handle.readBytes(end - start);
    },
    dispose: () => handle.close(),
    prefetchProfile: 'fileSystem',
  });
}
