import type { FileHandle } from 'expo-file-system';
import { StreamTarget } from 'mediabunny';
import type { StreamTargetChunk, Target } from 'mediabunny';

import { waitForTimeout } from '../../utils/waitForTimeout';

const CHUNK_BYTE_COUNT = 2 * 1024 * 1024;

/** Writes in chunks: ten seconds of 4K video can exceed 100 MB. The caller closes `handle`. */
export function createFileTarget(handle: Pick<FileHandle, 'offset' | 'writeBytes'>): Target {
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ position, data }) {
      handle.offset = position;
      handle.writeBytes(data);
      // Reads and writes are synchronous, so without this a copy would block touch events.
      await waitForTimeout(0);
    },
  });
  return new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_BYTE_COUNT });
}
