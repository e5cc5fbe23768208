import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { getYuvByteCount } from './readYuvRegion';
import type { Size } from '../../engine/FrameSource';

/** Yields every upright frame from `firstFrameIndex` on, as planar YUV 4:2:0 of `frameSize`. */
export async function* decodeYuvFrames(
  clipPath: string,
  frameSize: Size,
  firstFrameIndex: number,
): AsyncGenerator<Uint8Array, void> {
  // Counting frames is exact for any timing; a seek by time is not when the tracks start apart.
  const filters = `trim=start_frame=${firstFrameIndex},scale=${frameSize.width}:${frameSize.height}`;
  const commandArguments = [
    ['-nostdin', '-threads', '1', '-i', `file:${clipPath}`],
    ['-map', '0:v:0', '-vf', filters, '-fps_mode', 'passthrough'],
    ['-c:v', 'rawvideo', '-pix_fmt', 'yuv420p'],
    // The queue of the fifo muxer lets FFmpeg decode ahead while inference blocks this process.
    ['-f', 'fifo', '-fifo_format', 'rawvideo', 'pipe:1'],
  ];
  const ffmpeg = spawn('ffmpeg', commandArguments.flat(), { stdio: ['ignore', 'pipe', 'ignore'] });
  try {
    await once(ffmpeg, 'spawn');
    let frame = Buffer.allocUnsafe(getYuvByteCount(frameSize));
    let frameOffset = 0;
    for await (const chunk of ffmpeg.stdout as AsyncIterable<Buffer>) {
      for (let chunkOffset = 0; chunkOffset < chunk.length;) {
        const copiedCount = chunk.copy(frame, frameOffset, chunkOffset);
        chunkOffset += copiedCount;
        frameOffset += copiedCount;
        if (frameOffset < frame.length) continue;
        yield frame;
        frame = Buffer.allocUnsafe(frame.length);
        frameOffset = 0;
      }
    }
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}
