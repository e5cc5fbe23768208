import { Conversion, Mp4OutputFormat, Output } from 'mediabunny';
import type { ConversionVideoOptions, Input, Target } from 'mediabunny';

import type { TimeRange } from '../../domain/clipLimits';
import { ClipRefusedError } from '../../domain/clipRefusal';

/**
 * Writes a range of the video track to an MP4 file without sound, location or other tags. The range
 * is on a player's clock.
 *
 * Without `encodingOptions` the frames are copied, with the frames that they depend on: an edit
 * list hides those before the range, and a few can follow it.
 */
export async function extractRange(
  input: Input,
  target: Target,
  { startMs, endMs }: TimeRange,
  encodingOptions?: ConversionVideoOptions,
): Promise<void> {
  const conversion = await Conversion.init({
    input,
    output: new Output({ target, format: new Mp4OutputFormat() }),
    tracks: 'primary',
    trim: { start: startMs / 1000, end: endMs / 1000 },
    video: encodingOptions,
    audio: { discard: true },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.isValid) throw new ClipRefusedError('undecodable');
  await conversion.execute();
}
