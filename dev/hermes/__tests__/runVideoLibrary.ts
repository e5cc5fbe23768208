import { CustomSource } from 'mediabunny';

import { extractVideoTrack } from '../../../services/video/extractVideoTrack';
import { readClipInfo } from '../../../services/video/readClipInfo';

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
  return {
    info: await readClipInfo(createSource()),
    videoTrack: Array.from(await extractVideoTrack(createSource())),
  };
}
