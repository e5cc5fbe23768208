import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

import { getSavedImage, nativeState } from './fakeImageLibraries';
import { storeClip } from './storeClip';
import { createTestClip } from '../../../dev/testing/testClips';
import { deviceVideoService as video } from '../deviceVideoService';

jest.mock('expo-video', () => jest.requireActual('./fakeImageLibraries'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakeImageLibraries'));
jest.mock('react-native-nitro-image', () => jest.requireActual('./fakeImageLibraries'));
jest.mock('react-native-video-trim', () => jest.requireActual('./fakeVideoTrim'));

const TOP_LEFT_PIXEL = { x: 0, y: 0, width: 1, height: 1 };

function storeVideo({ frameRate = 30, width = 64, height = 48, fault = null } = {}) {
  nativeState.video = { frameRate, durationSeconds: 1, width, height, fault };
  return storeClip(createTestClip({ frameRate, durationSeconds: 1, size: `${width}x${height}` }));
}

async function readRegion(source, frameIndex, region, outputSize = region) {
  const frame = await source.decodeFrame(frameIndex);
  return frame.readRegion(region, outputSize).finally(frame.release);
}

function readColor({ pixels, channelOrder }, pixelIndex) {
  const [x, y, frameIndex] = [...'RGB'].map(
    (channel) => pixels[pixelIndex * 4 + channelOrder.indexOf(channel)],
  );
  return { x, y, frameIndex };
}

beforeEach(async () => {
  AppState.currentState = 'active';
  nativeState.liveObjects.clear();
  nativeState.shrinkFactors = [];
  await video.removeTemporaryFiles();
});

test.each([
  ['a movie header after the frames', '-metadata creation_time=2027-01-06T22:00:00Z'],
  [
    'a movie header before the frames',
    '-metadata creation_time=2027-01-06T22:00:00Z -movflags faststart',
  ],
  [
    'Apple’s tag, in an exported file',
    '-metadata creation_time=2027-01-07T09:00:00Z -movflags use_metadata_tags -metadata com.apple.quicktime.creationdate=2027-01-06T17:00:00-0500',
  ],
])('reads the creation time from %s', async (_, outputArguments) => {
  const clip = await video.readClipInfo(storeClip(createTestClip({ outputArguments })));
  expect(clip.creationTimeMs).toBe(Date.parse('2027-01-06T22:00:00Z'));
});

describe('the frame source', () => {
  test.each([30, 240])('decodes exactly the requested frames at %i fps', async (frameRate) => {
    const source = await video.openFrameSource(storeVideo({ frameRate }));
    for (const frameIndex of [0, 1, 7, 29, frameRate - 1]) {
      const image = await readRegion(source, frameIndex, TOP_LEFT_PIXEL);
      expect(readColor(image, 0).frameIndex).toBe(frameIndex);
    }
  });

  test('crops and resizes a region, and reports the channel order', async () => {
    const source = await video.openFrameSource(storeVideo());
    const region = { x: 10, y: 20, width: 8, height: 4 };
    const image = await readRegion(source, 3, region, { width: 4, height: 2 });
    expect([readColor(image, 0), readColor(image, 7)]).toEqual([
      { x: 10, y: 20, frameIndex: 3 },
      { x: 16, y: 22, frameIndex: 3 },
    ]);
  });

  test('shrinks by at most half in each step', async () => {
    const source = await video.openFrameSource(storeVideo());
    await readRegion(source, 0, { x: 0, y: 0, width: 64, height: 48 }, { width: 5, height: 4 });
    expect(Math.max(...nativeState.shrinkFactors)).toBe(2);
  });

  test('reads the whole frame when the decoder rounds its scaled size down', async () => {
    const source = await video.openFrameSource(storeVideo({ width: 2560, height: 34 }));
    const region = { x: 0, y: 0, ...source.frameSize };
    expect(source.frameSize).toEqual({ width: 1920, height: 26 });
    expect((await readRegion(source, 0, region, { width: 2, height: 1 })).pixels).toHaveLength(8);
  });

  test('leaves no native object or file behind', async () => {
    const source = await video.openFrameSource(storeVideo());
    await readRegion(source, 0, TOP_LEFT_PIXEL);
    source.close();
    expect(nativeState.liveObjects.size).toBe(0);
    expect(new Directory(Paths.cache, 'ImageManipulator').list()).toEqual([]);
  });

  test('decodes a frame again after the background interrupted it', async () => {
    const source = await video.openFrameSource(storeVideo());
    AppState.currentState = 'background';
    AppState.addEventListener.mockImplementationOnce((_, listener) => {
      setTimeout(() => listener((AppState.currentState = 'active')));
      return { remove: jest.fn() };
    });
    expect(readColor(await readRegion(source, 5, TOP_LEFT_PIXEL), 0).frameIndex).toBe(5);
  });

  test('refuses a clip whose frames cannot be decoded', async () => {
    const source = await video.openFrameSource(storeVideo({ fault: 'decode' }));
    await expect(source.decodeFrame(0)).rejects.toMatchObject({ code: 'undecodable' });
  });

  test('decodes when no hardware decoder is left for its player', async () => {
    const source = await video.openFrameSource(storeVideo({ fault: 'decoder_limit' }));
    expect(readColor(await readRegion(source, 5, TOP_LEFT_PIXEL), 0).frameIndex).toBe(5);
  });
});

describe('thumbnails', () => {
  test('show the frame nearest each time', async () => {
    const uris = await video.createThumbnails(storeVideo(), [0, 33, 510, 525, 1000], 32);
    expect(uris.map((uri) => getSavedImage(uri).getColor(0, 0)[2])).toEqual([0, 1, 15, 16, 29]);
  });

  test('fit the requested side', async () => {
    const [uri] = await video.createThumbnails(storeVideo(), [0], 32);
    expect(getSavedImage(uri)).toMatchObject({ width: 32, height: 24 });
  });

  test('are refused for a clip that cannot be loaded, and its player is released', async () => {
    const creating = video.createThumbnails(storeVideo({ fault: 'load' }), [0], 32);
    await expect(creating).rejects.toMatchObject({ code: 'undecodable' });
    expect(nativeState.liveObjects.size).toBe(0);
  });

  test('leave no native object behind', async () => {
    await video.createThumbnails(storeVideo(), [0, 500], 32);
    expect(nativeState.liveObjects.size).toBe(0);
  });
});

test('readClipInfo reads only a small part of a large file', async () => {
  const clip = createTestClip({ size: '320x240', filter: 'noise=alls=100:allf=t' });
  const uri = storeClip(clip);
  const readBytes = jest.spyOn(Object.getPrototypeOf(new File(uri).open()), 'readBytes');
  await video.readClipInfo(uri);
  const readByteCount = readBytes.mock.calls.reduce((sum, [length]) => sum + length, 0);
  expect(readByteCount).toBeGreaterThan(0);
  expect(readByteCount).toBeLessThan(clip.length / 10);
});

test('readClipInfo refuses a missing file', async () => {
  const { uri } = new File(Paths.document, 'missing.mp4');
  await expect(video.readClipInfo(uri)).rejects.toMatchObject({ code: 'damaged_file' });
});

test('removeTemporaryFiles removes trims and thumbnails, and keeps the recording', async () => {
  const uri = storeVideo();
  const trimUri = await video.trimClip(uri, { startMs: 0, endMs: 1000 });
  const [thumbnailUri] = await video.createThumbnails(uri, [0], 32);
  await video.removeTemporaryFiles();
  const remainingUris = [uri, trimUri, thumbnailUri].filter((fileUri) => new File(fileUri).exists);
  expect(remainingUris).toEqual([uri]);
});

test('removeTemporaryFiles removes the copy of a picked video that was refused', async () => {
  const copy = new File(Paths.cache, 'ImagePicker', 'too-long.mov');
  copy.create({ intermediates: true });
  await video.removeTemporaryFiles();
  expect(copy.exists).toBe(false);
});
