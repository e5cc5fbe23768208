import { Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';
import type { InputVideoTrack, Source } from 'mediabunny';

import { ClipRefusedError } from '../../domain/clips/clipRefusal';

export function createInput(source: Source): Input {
  return new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
}

export async function getVideoTrack(input: Input): Promise<InputVideoTrack> {
  if ((await input.source.getSize()) === 0) throw new ClipRefusedError('empty_file');
  const track = await input.getPrimaryVideoTrack();
  if (track) return track;
  // A file that ends before its index has no tracks at all.
  const hasAudio = (await input.getAudioTracks()).length > 0;
  throw new ClipRefusedError(hasAudio ? 'no_video_track' : 'damaged_file');
}

/** Calls `read` with the video track, then closes `source`. A parser error means a damaged file. */
export async function readVideoTrack<Result>(
  source: Source,
  read: (track: InputVideoTrack) => Promise<Result>,
): Promise<Result> {
  const input = createInput(source);
  try {
    return await read(await getVideoTrack(input));
  } catch (error) {
    if (error instanceof ClipRefusedError) throw error;
    throw new ClipRefusedError('damaged_file', { cause: error });
  } finally {
    input.dispose();
  }
}
