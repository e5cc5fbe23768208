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

async function readFrameNumber(frameIndex) {
  const [red] = await readColor(frameIndex);
  return Math.round(((red / 255) * 219) / 2);
}

test('frames decode exactly, in any order', async () => {
  await openClip(createTestClip());
  for (const frameIndex of [40, 0, 59, 7]) {
    expect(await readFrameNumber(frameIndex)).toBe(frameIndex);
  }
});

test.each([
  [
    'starts after the sound',
    '-itsoffset 0.7 -i input.mp4 -f lavfi -i sine=duration=9 -c:v copy',
    70,
  ],
  ['starts with hidden frames', '-ss 0.5 -i input.mp4 -c copy', 85],
])('a seek is exact when the picture %s', async (_, commandLine, frameNumber) => {
  const clip = createTestClip({ durationSeconds: 7, outputArguments: '-g 25 -bf 3' });
  await openClip(runFfmpeg(commandLine, clip));
  expect(await readFrameNumber(170)).toBe(frameNumber);
});

test('the default video track is decoded, also when it is the second', async () => {
  const inputs = '-f lavfi -i color=size=32x32:duration=2 -i input.mp4 -map 0:v -map 1:v';
  const outputs = '-c:v:1 copy -disposition:v:0 0 -disposition:v:1 default';
  await openClip(runFfmpeg(`${inputs} ${outputs}`, createTestClip()));
  expect(await readFrameNumber(40)).toBe(40);
});

test('a frame past the end of the edit list shows the last displayed frame', async () => {
  const bytes = Buffer.from(createTestClip());
  bytes.writeUInt32BE(1900, bytes.indexOf('elst') + 12);
  await openClip(bytes);
  expect(await readFrameNumber(59)).toBe(56);
});

test('a clip that is rotated by metadata is read upright', async () => {
  const redLeftHalf = 'color=blue:size=64x48:duration=1,drawbox=w=32:color=red:thickness=fill';
  await openClip(rotateByMetadata(runFfmpeg(`-f lavfi -i ${redLeftHalf}`)));
  const listBrightChannels = (color) => Array.from(color, (level) => level > 128);
  expect(frameSource.frameSize).toEqual({ width: 48, height: 64 });
  expect(listBrightChannels(await readColor(0, 40, 0))).toEqual([true, false, false]);
  expect(listBrightChannels(await readColor(0, 0, 56))).toEqual([false, false, true]);
});
