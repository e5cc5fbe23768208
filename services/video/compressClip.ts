import { createFileSource } from './createFileSource';
import { getStoredEncoding, limitEncodedSize } from './encoding';
import { encodeFile, runFfmpegJob } from './ffmpeg';
import { readClipInfo } from './readClipInfo';

/** Rate control overshoots in a short clip. At this factor a 5 s kick still fits in 1.5 MB. */
const MAX_OVERSHOOT = 1.8;
const MAX_ATTEMPT_COUNT = 4;

/**
 * Android's software fallback ignores the bit rate, and a hardware encoder can exceed it. So an
 * output that is too large is encoded again from `uri`, with proportionally fewer pixels.
 */
export function compressClip(uri: string): Promise<string> {
  return runFfmpegJob(async () => {
    const clip = await readClipInfo(createFileSource(uri));
    let encoding = getStoredEncoding(clip);
    const targetByteCount = (encoding.bitsPerSecond / 8) * (clip.durationMs / 1000);

    for (let attemptCount = 1; ; attemptCount += 1) {
      const file = await encodeFile(uri, clip, encoding);
      const overshoot = file.size / targetByteCount;
      if (overshoot <= MAX_OVERSHOOT || attemptCount === MAX_ATTEMPT_COUNT) return file;
      const maxSidePx = Math.max(encoding.width, encoding.height) / Math.sqrt(overshoot);
      encoding = { ...encoding, ...limitEncodedSize(encoding, maxSidePx) };
    }
  });
}
