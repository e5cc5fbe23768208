import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { compress } from 'react-native-video-trim';

import { nativeState } from './fakeVideoTrim';
import { storeClip } from './storeClip';
import {
  createTestClip,
  readFrameNumbers,
  rotateByMetadata,
  runFfmpeg,
  SOUND_AND_LOCATION,
} from '../../../dev/testing/testClips';
import { createFileSource } from '../createFileSource';
import { readClipInfo } from '../readClipInfo';
import { trimClip } from '../trimClip';

jest.mock('react-native-video-trim', () => jest.requireActual('./fakeVideoTrim'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const RANGE = { startMs: 510, endMs: 1520 };

const trimToFile = async (clip, range = RANGE) => new File(await trimClip(storeClip(clip), range));
const trimToBytes = async (clip, range = RANGE) => (await trimToFile(clip, range)).bytes();
const listNumbers = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => (first + index) % 100);
const listFileUris = (entries = [Paths.cache, Paths.document]) =>
  entries.flatMap((entry) => (entry instanceof File ? entry.uri : listFileUris(entry.list())));

describe('trimClip', () => {
  const clip = createTestClip();
  const delayPicture = '-itsoffset 0.2 -i input.mp4';

  beforeEach(() => {
    jest.clearAllMocks();
    nativeState.hasHardwareEncoder = true;
  });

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

  test('keeps the frames of the range without a hardware encoder', async () => {
    nativeState.hasHardwareEncoder = false;
    expect(readFrameNumbers(await trimToBytes(clip))).toEqual(listNumbers(16, 45));
  });

  test.each([
    ['H.264', true],
    ['MPEG-4 Part 2', false],
  ])('leaves no sound track or location in the bytes of %s', async (_, hasHardwareEncoder) => {
    nativeState.hasHardwareEncoder = hasHardwareEncoder;
    const findBoxTypes = (bytes) =>
      ['soun', 'mp4a', 'loci'].filter((type) => Buffer.from(bytes).includes(type));
    const recording = createTestClip({ outputArguments: SOUND_AND_LOCATION });

    expect(findBoxTypes(recording)).toHaveLength(3);
    expect(findBoxTypes(await trimToBytes(recording))).toEqual([]);
  });

  // iOS fills the gap by starting the frame after it early.
  test('keeps the times of a variable frame rate to within one frame', async () => {
    const options = { frameRate: 50, filter: "select='n-2'", outputArguments: '-fps_mode vfr' };
    const output = await trimToFile(createTestClip(options), { startMs: 0, endMs: 1000 });
    const { timestampsMs } = await readClipInfo(createFileSource(output.uri));
    const errorsMs = readFrameNumbers(await output.bytes()).map((number, index) =>
      Math.abs(timestampsMs[index] - number * 20),
    );
    expect(Math.max(...errorsMs)).toBeCloseTo(Platform.OS === 'ios' ? 20 : 0);
  });

  test.each([90, 100, 200])('adds no frames to a jittery clip at %s fps', async (frameRate) => {
    const jitteryClip = createTestClip({
      frameRate,
      filter: `settb=1/90000,setpts=PTS+0.2*random(0)/${frameRate}/TB`,
      outputArguments: '-fps_mode passthrough -enc_time_base 1/90000',
    });
    const output = await trimToBytes(jitteryClip, { startMs: 0, endMs: 999 });
    expect(readFrameNumbers(output)).toEqual(listNumbers(0, frameRate - 1));
  });

  test('passes a frame rate only on iOS', async () => {
    await trimToFile(clip);
    const [[, { frameRate }]] = compress.mock.calls;
    expect(frameRate).toEqual(Platform.OS === 'ios' ? expect.closeTo(30) : undefined);
  });

  test('scales a large rotated recording down, upright', async () => {
    const output = await trimToFile(rotateByMetadata(createTestClip({ size: '3840x100' })));
    const { frameSize } = await readClipInfo(createFileSource(output.uri));
    expect(frameSize).toEqual({ width: 50, height: 1920 });
  });

  test('encodes at 12 Mbit/s whatever the bit rate of the recording', async () => {
    await trimToFile(clip);
    expect(compress.mock.calls).toEqual([
      [expect.any(String), expect.objectContaining({ width: 64, height: 48, bitrate: 12_000_000 })],
    ]);
  });

  test('gives simultaneous calls their own frames', async () => {
    const outputs = await Promise.all([
      trimToBytes(clip, { startMs: 0, endMs: 1000 }),
      trimToBytes(clip, { startMs: 1000, endMs: 2000 }),
    ]);
    expect(outputs.map(readFrameNumbers)).toEqual([listNumbers(0, 29), listNumbers(30, 59)]);
  });

  test('leaves only its output behind', async () => {
    const previousUris = [storeClip(clip), ...listFileUris()];
    const { uri } = await trimToFile(clip);
    expect(listFileUris().filter((fileUri) => !previousUris.includes(fileUri))).toEqual([uri]);
  });

  test('does not blame the recording for a full disk', async () => {
    const error = new Error('No space left on device');
    const handlePrototype = Object.getPrototypeOf(new File(storeClip(clip)).open());
    jest.spyOn(handlePrototype, 'writeBytes').mockImplementationOnce(() => {
      throw error;
    });
    await expect(trimToFile(clip)).rejects.toBe(error);
  });
});
