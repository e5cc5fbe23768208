// V8 starts a full garbage collection for every 64 MB of new buffers, which is 20 frames of 1080p.

let freeFrames: Uint8Array[] = [];

/** The content is undefined. */
export function allocateFrame(byteCount: number): Uint8Array {
  freeFrames = freeFrames.filter((frame) => frame.length === byteCount);
  return freeFrames.pop() ?? new Uint8Array(byteCount);
}

/** The caller must not read `frame` again. */
export function recycleFrame(frame: Uint8Array): void {
  freeFrames.push(frame);
}
