import { CustomSource } from 'mediabunny';

import { copyFrames } from '../../../services/video/copyFrames';
import { createFileTarget } from '../../../services/video/createFileTarget';
import { readClipInfo } from '../../../services/video/readClipInfo';
import { readVideoTrack } from '../../../services/video/readVideoTrack';
import { snapToFrames } from '../../../services/video/snapToFrames';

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
  const range = snapToFrames({ startMs: 0, endMs: info.durationMs }, info);
  const target = createFileTarget(handle);
  await readVideoTrack(createSource(), (track) => copyFrames(track, range, target));
  return { info, videoTrack };
}
