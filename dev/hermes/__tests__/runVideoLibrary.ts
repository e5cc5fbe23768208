import { CustomSource } from 'mediabunny';

import { createFileTarget } from '../../../services/video/createFileTarget';
import { extractRange } from '../../../services/video/extractRange';
import { readClipInfo } from '../../../services/video/readClipInfo';
import { createInput } from '../../../services/video/readVideoTrack';

export default async function runVideoLibrary(clips: number[][]) {
  return Promise.all(clips.map((clip) => processClip(Uint8Array.from(clip))));
}

async function processClip(bytes) {
  const createSource = () =>
    new CustomSource({
      getSize: () => bytes.length,
      read: (start, end) => bytes.slice(start, end),
      prefetchProfile: 'fileSystem',
    });
  const videoTrack = [];
  const handle = {
    offset: 0,
    writeBytes: (data) => data.forEach((byte) => (videoTrack[handle.offset++] = byte)),
  };
  const info = await readClipInfo(createSource());
  const range = { startMs: 0, endMs: info.durationMs };
  await extractRange(createInput(createSource()), createFileTarget(handle), range);
  return { info, videoTrack };
}
