import { File, FileMode } from 'expo-file-system';

const MP4_EPOCH_MS = Date.UTC(1904, 0);
const BOX_HEADER_BYTE_COUNT = 8;
/** In a movie header, after the version and the flags. */
const CREATION_TIME_OFFSET = 12;
const READ_BYTE_COUNT = 20;

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/**
 * The creation time in an MP4 file's `moov/mvhd` box, in epoch milliseconds, which mediabunny does
 * not expose. Undefined for a file without that box.
 */
export function readMovieHeaderTime(uri: string): number | undefined {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset + READ_BYTE_COUNT <= file.size;) {
      handle.offset = offset;
      const bytes = handle.readBytes(READ_BYTE_COUNT);
      const view = new DataView(bytes.buffer, bytes.byteOffset);
      const boxType = String.fromCharCode(...bytes.subarray(4, BOX_HEADER_BYTE_COUNT));
      if (boxType === 'mvhd') {
        const isVersion1 = bytes[BOX_HEADER_BYTE_COUNT] === 1;
        const seconds = isVersion1
          ? getUint64(view, CREATION_TIME_OFFSET)
          : view.getUint32(CREATION_TIME_OFFSET);
        return MP4_EPOCH_MS + seconds * 1000;
      }
      const hasLargeSize = view.getUint32(0) === 1;
      const boxByteCount = hasLargeSize
        ? getUint64(view, BOX_HEADER_BYTE_COUNT)
        : view.getUint32(0);
      if (boxByteCount < BOX_HEADER_BYTE_COUNT) break;
      offset += boxType === 'moov' ? BOX_HEADER_BYTE_COUNT : boxByteCount;
    }
  } finally {
    handle.close();
  }
}
