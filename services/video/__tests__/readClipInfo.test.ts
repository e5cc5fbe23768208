import { BufferSource } from 'mediabunny';

import { createTestClip, rotateByMetadata, runFfmpeg } from '../../../dev/testing/testClips';
import { readClipInfo } from '../readClipInfo';

const readInfo = (clip) => readClipInfo(new BufferSource(clip));
const listTimesMs = (frameCount, frameRate) =>
  Array.from({ length: frameCount }, (_, index) => expect.closeTo((index * 1000) / frameRate, 3));

describe('readClipInfo', () => {
  const clip = createTestClip();

  test.each([
    ['H.264 with B-frames', '-bf 3'],
    ['10-bit HEVC in MOV', '-c:v libx265 -pix_fmt yuv420p10le -tag:v hvc1 -f mov'],
    ['fragmented MP4', '-g 15 -movflags frag_keyframe+empty_moov'],
  ])('lists the frames of %s in display order', async (_, outputArguments) => {
    expect(await readInfo(createTestClip({ outputArguments }))).toMatchObject({
      durationMs: expect.closeTo(2000, 3),
      frameSize: { width: 64, height: 48 },
      timestampsMs: listTimesMs(60, 30),
    });
  });

  test('gives the upright size of a clip that is rotated by metadata', async () => {
    expect((await readInfo(rotateByMetadata(clip))).frameSize).toEqual({ width: 48, height: 64 });
  });

  test('gives a copy in another container, with other tags, the same contentId', async () => {
    const copy = runFfmpeg('-i input.mp4 -c copy -metadata title=Tuesday -f mov', clip);
    expect((await readInfo(copy)).contentId).toBe((await readInfo(clip)).contentId);
  });

  test.each([
    ['other pictures of equal length', () => createTestClip({ filter: 'hflip,negate' })],
    ['a trim by an edit list', () => runFfmpeg('-ss 0.5 -i input.mp4 -c copy', clip)],
  ])('gives %s another contentId', async (_, createClip) => {
    expect((await readInfo(createClip())).contentId).not.toBe((await readInfo(clip)).contentId);
  });

  test('keeps the uneven spacing of a variable frame rate', async () => {
    const { timestampsMs } = await readInfo(
      createTestClip({ frameRate: 50, filter: "select='n-2'", outputArguments: '-fps_mode vfr' }),
    );
    expect(timestampsMs.slice(0, 4)).toEqual([0, 20, 60, 80]);
  });

  test('leaves out the frames that an edit list hides', async () => {
    const { timestampsMs } = await readInfo(runFfmpeg('-ss 0.5 -i input.mp4 -c copy', clip));
    expect(timestampsMs).toEqual(listTimesMs(45, 30));
  });

  test('counts from the first frame when the picture starts late', async () => {
    expect(await readInfo(runFfmpeg('-itsoffset 0.5 -i input.mp4 -c copy', clip))).toMatchObject({
      firstFrameMs: 500,
      durationMs: 2000,
      timestampsMs: listTimesMs(60, 30),
    });
  });

  test.each([
    ['a 1 s trim that is a frame short', 0.96],
    ['a 60 s recording that ran over', 60.4],
  ])('accepts %s', async (_, durationSeconds) => {
    const { durationMs } = await readInfo(createTestClip({ durationSeconds, frameRate: 25 }));
    expect(durationMs).toBeCloseTo(durationSeconds * 1000);
  });

  const createLongSoundMatroska = () =>
    runFfmpeg('-i input.mp4 -f lavfi -i sine=duration=5 -c:v copy -c:a aac -f matroska', clip);

  test('accepts Matroska whose sound outlasts its picture', async () => {
    expect((await readInfo(createLongSoundMatroska())).timestampsMs).toHaveLength(60);
  });

  test('accepts a late picture whose declared duration counts from 0', async () => {
    const bytes = Buffer.from(runFfmpeg('-itsoffset 10 -i input.mp4 -c copy', clip));
    const timeScaleOffset = bytes.indexOf('mdhd') + 16;
    bytes.writeUInt32BE(12 * bytes.readUInt32BE(timeScaleOffset), timeScaleOffset + 4);
    expect(await readInfo(new Uint8Array(bytes))).toMatchObject({ durationMs: 2000 });
  });

  const truncateBytes = (bytes) => bytes.slice(0, -200);

  test.each([
    ['an empty file', 'empty_file', () => new Uint8Array()],
    ['a text file', 'damaged_file', () => new TextEncoder().encode('This is not a video.')],
    ['a file that ends before its index', 'damaged_file', () => clip.slice(0, 900)],
    ['a file that ends inside its index', 'damaged_file', () => truncateBytes(clip)],
    [
      'a file that ends inside its frames',
      'damaged_file',
      () =>
        truncateBytes(truncateBytes(runFfmpeg('-i input.mp4 -c copy -movflags faststart', clip))),
    ],
    ['truncated Matroska', 'damaged_file', () => createLongSoundMatroska().slice(0, 20_000)],
    ['a sound file', 'no_video_track', () => runFfmpeg('-f lavfi -i sine=duration=2')],
    ['a 0.5 s clip', 'too_short', () => createTestClip({ durationSeconds: 0.5 })],
    ['a 62 s clip', 'too_long', () => createTestClip({ durationSeconds: 62, frameRate: 2 })],
  ])('refuses %s as %s', async (_, code, createFile) => {
    await expect(readInfo(createFile())).rejects.toMatchObject({ name: 'ClipRefusedError', code });
  });
});
