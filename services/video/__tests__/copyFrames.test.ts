import { BufferSource, BufferTarget } from 'mediabunny';

import {
  createTestClip,
  readFrameNumbers,
  runFfmpeg,
  SOUND_AND_LOCATION,
} from '../../../dev/testing/testClips';
import { copyFrames } from '../copyFrames';
import { readClipInfo } from '../readClipInfo';
import { readVideoTrack } from '../readVideoTrack';
import { snapToFrames } from '../snapToFrames';

const COPIED_FRAME_COUNT = 5;

async function copyFromFrame(clip, frameIndex) {
  const info = await readClipInfo(new BufferSource(clip));
  const startMs = info.timestampsMs[frameIndex];
  const endMs = info.timestampsMs[frameIndex + COPIED_FRAME_COUNT];
  const target = new BufferTarget();
  await readVideoTrack(new BufferSource(clip), (track) =>
    copyFrames(track, snapToFrames({ startMs, endMs }, info), target),
  );
  return Buffer.from(target.buffer);
}

describe('copyFrames', () => {
  test.each([
    ['H.264', '-x264-params keyint=12:bframes=3:b-adapt=0'],
    [
      "an iPhone's open-group HEVC",
      '-c:v libx265 -x265-params keyint=12:bframes=3:b-adapt=0:scenecut=0:open-gop=1 -f mov',
    ],
  ])('lets FFmpeg start at each frame around a key frame of %s', async (_, outputArguments) => {
    const clip = createTestClip({ size: '64x64', frameRate: '30000/1001', outputArguments });
    const frameNumbers = readFrameNumbers(clip);
    for (const frameIndex of [8, 9, 10, 11, 12, 13]) {
      const copy = await copyFromFrame(clip, frameIndex);
      const encodedCopy = runFfmpeg('-i input.mp4 -fps_mode vfr -qp 0', copy);
      expect(readFrameNumbers(encodedCopy).slice(0, COPIED_FRAME_COUNT)).toEqual(
        frameNumbers.slice(frameIndex, frameIndex + COPIED_FRAME_COUNT),
      );
    }
  });

  test('leaves no sound track, location or other tag in the bytes', async () => {
    const findBoxTypes = (bytes) =>
      ['soun', 'mp4a', 'loci', 'udta'].filter((type) => bytes.includes(type));
    const recording = createTestClip({ outputArguments: SOUND_AND_LOCATION });

    expect(findBoxTypes(Buffer.from(recording))).toHaveLength(4);
    expect(findBoxTypes(await copyFromFrame(recording, 0))).toEqual([]);
  });

  test.each([
    ['MPEG-4 Part 2', '-c:v mpeg4'],
    ['AV1', '-c:v libaom-av1 -cpu-used 8'],
  ])('refuses %s', async (_, outputArguments) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const copying = copyFromFrame(createTestClip({ outputArguments }), 0);
    await expect(copying).rejects.toMatchObject({ code: 'undecodable' });
  });
});
