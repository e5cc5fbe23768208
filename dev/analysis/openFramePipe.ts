import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { Readable } from 'node:stream';

import { allocateFrame, recycleFrame } from './framePool';

interface FramePipe {
  /** For a child process's `stdout`. The caller destroys it once the child has its own copy. */
  writer: Socket;
  /** Of `Uint8Array`s. */
  frames: Readable;
}

/** A socket's path is limited to about 100 bytes, which one under `os.tmpdir()` can exceed. */
const SOCKET_PREFIX = process.platform === 'win32' ? '\\\\.\\pipe\\' : '/tmp/';

/** Reads straight into pooled frames. A child's own pipe would allocate a buffer for each 64 KB. */
export async function openFramePipe(frameByteCount: number): Promise<FramePipe> {
  const path = `${SOCKET_PREFIX}uprights-${randomUUID()}`;
  const server = createServer({ pauseOnConnect: true }).listen(path);
  let frame = allocateFrame(frameByteCount);
  let offset = 0;

  /** Returns false to pause the socket. */
  function acceptBytes(byteCount: number): boolean {
    offset += byteCount;
    if (offset < frameByteCount) return true;
    const fullFrame = frame;
    [frame, offset] = [allocateFrame(frameByteCount), 0];
    return frames.push(fullFrame);
  }

  const reader = connect({
    path,
    onread: { buffer: () => frame.subarray(offset), callback: acceptBytes },
  });
  const frames = new Readable({ objectMode: true, highWaterMark: 1, read: () => reader.resume() });
  frames.on('close', () => reader.destroy());
  reader.on('error', (error) => frames.destroy(error));
  reader.on('end', () => frames.push(null));
  reader.on('close', () => recycleFrame(frame));
  const [writer] = await once(server, 'connection');
  server.close();
  return { writer, frames };
}
