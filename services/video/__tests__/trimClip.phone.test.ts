import { File } from 'expo-file-system';
import { compress, listFiles, trim } from 'react-native-video-trim';

import { storeClip } from './storeClip';
import {
  createTestClip,
  readFrameNumbers,
  rotateByMetadata,
  runFfmpeg,
  SOUND_AND_LOCATION,
} from '../../../dev/testing/testClips';
import { createFileSource } from '../createFileSource';
import { MAX_BITS_PER_SECOND } from '../encoding';
import { readClipInfo } from '../readClipInfo';
import { trimClip } from '../trimClip';

jest.mock('react-native-video-trim', () => jest.requireActual('./fakeVideoTrim'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const RANGE = { startMs: 510, endMs: 1520 };

const trimToFile = async (clip, range = RANGE) => new File(await trimClip(storeClip(clip), range));
const trimToBytes = async (clip, range = RANGE) => (await trimToFile(clip, range)).bytes();
const listNumbers = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => (first + index) % 100);

describe('trimClip', () => {
  const clip = createTestClip();
  const delayPicture = '-itsoffset 0.2 -i input.mp4';

  beforeEach(() => jest.clearAllMocks());

  test.each([
    [30, 16, 45],
    ['60000/1001', 31, 91],
    [240, 123, 364],
  ])('keeps exactly the frames of the range at %s fps', async (frameRate, first, last) => {
    const output = await trimToBytes(createTestClip({ frameRate }));
    expect(readFrameNumbers(output)).toEqual(listNumbers(first, last));
  });

  test('keeps every frame when the range is the whole clip', async () => {
    const output = await trimToBytes(clip, { startMs: 0, endMs: 2000 });
    expect(readFrameNumbers(output)).toEqual(listNumbers(0, 59));
  });

  test.each([
    ['has an edit list', '-ss 0.2 -i input.mp4 -c copy', 22],
    ['has an edit list that cuts into a frame', '-ss 0.21 -i input.mp4 -c copy', 23],
    ['starts late', `${delayPicture} -c copy`, 16],
    ['starts after its sound', `${delayPicture} -f lavfi -i sine=duration=2 -c:v copy`, 16],
  ])('counts from the first displayed frame of a picture that %s', async (_, command, first) => {
    const output = await trimToBytes(runFfmpeg(command, clip));
    expect(readFrameNumbers(output)).toEqual(listNumbers(first, first + 29));
  });

  test('leaves no sound track or location in the bytes', async () => {
    const findBoxTypes = (bytes) =>
      ['soun', 'mp4a', 'loci', 'udta'].filter((type) => Buffer.from(bytes).includes(type));
    const recording = createTestClip({ outputArguments: SOUND_AND_LOCATION });

    expect(findBoxTypes(recording)).toHaveLength(4);
    expect(findBoxTypes(await trimToBytes(recording))).toEqual([]);
  });

  test('scales a large rotated recording down, upright', async () => {
    const output = await trimToFile(rotateByMetadata(createTestClip({ size: '3840x100' })));
    const { frameSize } = await readClipInfo(createFileSource(output));
    expect(frameSize).toEqual({ width: 50, height: 1920 });
  });

  test('brings a high bit rate under the limit', async () => {
    const noisyClip = createTestClip({ size: '320x240', filter: 'noise=alls=100:allf=t' });
    expect((noisyClip.length * 8) / 2).toBeGreaterThan(MAX_BITS_PER_SECOND);
    expect((await trimToFile(noisyClip)).size * 8).toBeLessThan(MAX_BITS_PER_SECOND);
  });

  test('encodes an ordinary recording only once', async () => {
    await trimToFile(clip);
    expect(compress).not.toHaveBeenCalled();
  });

  test('gives simultaneous calls their own frames', async () => {
    const outputs = await Promise.all([
      trimToBytes(clip, { startMs: 0, endMs: 1000 }),
      trimToBytes(clip, { startMs: 1000, endMs: 2000 }),
    ]);
    expect(outputs.map(readFrameNumbers)).toEqual([listNumbers(0, 29), listNumbers(30, 59)]);
  });

  test('deletes the intermediate file, which still holds the location', async () => {
    await trimToFile(clip);
    expect(await listFiles()).toEqual([]);
  });

  test("keeps FFmpeg's log out of the error", async () => {
    trim.mockRejectedValueOnce(new Error('Command failed with rc 1.\n location: +12.3456'));
    await expect(trimToFile(clip)).rejects.toThrow(/Command failed with rc 1\.$/);
  });
});
