import { BufferTarget, Conversion, Mp4OutputFormat, Output } from 'mediabunny';
import type { ConversionOptions, Source } from 'mediabunny';

import { readVideoTrack } from './readVideoTrack';
import { ClipRefusedError } from '../../domain/clipRefusal';

/**
 * Writes the video track alone to a new MP4 file in memory: no sound, location or other tags.
 * Without `transcodeOptions` the frames are copied, which needs no codec. Closes `source`.
 */
export function extractVideoTrack(
  source: Source,
  transcodeOptions?: Pick<ConversionOptions, 'trim' | 'video'>,
): Promise<Uint8Array<ArrayBuffer>> {
  return readVideoTrack(source, async ({ input }) => {
    const target = new BufferTarget();
    const conversion = await Conversion.init({
      input,
      output: new Output({ target, format: new Mp4OutputFormat({ fastStart: 'in-memory' }) }),
      tracks: 'primary',
      audio: { discard: true },
      tags: {},
      showWarnings: false,
      ...transcodeOptions,
    });
    if (conversion.isValid) await conversion.execute();
    if (!target.buffer) throw new ClipRefusedError('undecodable');
    return new Uint8Array(target.buffer);
  });
}
