import { File } from 'expo-file-system';

import { nativeState } from './fakeVideoTrim';
import { storeClip } from './storeClip';
import { createTestClip, readFrameNumbers } from '../../../dev/testing/testClips';
import { compressClip } from '../compressClip';
import { createFileSource } from '../createFileSource';
import { readClipInfo } from '../readClipInfo';

jest.mock('react-native-video-trim', () => jest.requireActual('./fakeVideoTrim'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const compressToFile = async (clip) => new File(await compressClip(storeClip(clip)));
const readInfo = (uri) => readClipInfo(createFileSource(uri));

describe('compressClip', () => {
  beforeEach(() => {
    nativeState.hasHardwareEncoder = true;
  });

  test.each([25, '60000/1001', 240])(
    'keeps each frame and its time at %s fps',
    async (frameRate) => {
      const clip = createTestClip({ frameRate });
      const { timestampsMs } = await readInfo(storeClip(clip));
      const output = await compressToFile(clip);

      expect(readFrameNumbers(await output.bytes())).toEqual(readFrameNumbers(clip));
      expect((await readInfo(output.uri)).timestampsMs).toEqual(
        timestampsMs.map((timeMs) => expect.closeTo(timeMs, 1)),
      );
    },
  );

  test.each([
    [60, 1280],
    [240, 640],
  ])('limits a frame at %s fps to %s pixels', async (frameRate, width) => {
    const clip = createTestClip({ frameRate, size: '1920x48', durationSeconds: 1 });
    const { frameSize } = await readInfo((await compressToFile(clip)).uri);
    expect(frameSize).toEqual({ width, height: width / 40 });
  });

  test('takes under 0.23 MB a second with an encoder that ignores the bit rate', async () => {
    nativeState.hasHardwareEncoder = false;
    const filter = 'noise=alls=20:allf=t';
    const noisyClip = createTestClip({ size: '320x240', durationSeconds: 1, filter });
    expect((await compressToFile(noisyClip)).size).toBeLessThan(230_000);
  });
});
