import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTestClip, rotateByMetadata, runFfmpeg } from '../../testing/testClips';
import { openNodeFrameSource } from '../openNodeFrameSource';

const directory = mkdtempSync(join(tmpdir(), 'uprights-frames-'));
let frameSource;

afterEach(() => frameSource.close());
afterAll(() => rmSync(directory, { recursive: true }));

async function openClip(bytes) {
  writeFileSync(join(directory, 'clip.mp4'), bytes);
  frameSource = await openNodeFrameSource(join(directory, 'clip.mp4'));
}

async function readColor(frameIndex, x = 0, y = 0) {
  const frame = await frameSource.decodeFrame(frameIndex);
  const { pixels } = await frame.readRegion({ x, y, width: 8, height: 8 }, { width: 1, height: 1 });
  return pixels.slice(0, 3);
}

test('frames decode exactly, in any order', async () => {
  await openClip(createTestClip());
  for (const frameIndex of [40, 0, 59, 7]) {
    const [red] = await readColor(frameIndex);
    expect(Math.round(((red / 255) * 219) / 2)).toBe(frameIndex);
  }
});

test('a clip that is rotated by metadata is read upright', async () => {
  const redLeftHalf = 'color=blue:size=64x48:duration=1,drawbox=w=32:color=red:thickness=fill';
  await openClip(rotateByMetadata(runFfmpeg(`-f lavfi -i ${redLeftHalf}`)));
  const listBrightChannels = (color) => Array.from(color, (level) => level > 128);
  expect(frameSource.frameSize).toEqual({ width: 48, height: 64 });
  expect(listBrightChannels(await readColor(0, 40, 0))).toEqual([true, false, false]);
  expect(listBrightChannels(await readColor(0, 0, 56))).toEqual([false, false, true]);
});
