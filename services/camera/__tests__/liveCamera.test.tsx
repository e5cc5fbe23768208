// VisionCamera and Nitro images, as their Swift and Kotlin source behaves.
import { render } from '@testing-library/react-native';
import { Camera, useFrameOutput, useVideoOutput } from 'react-native-vision-camera';

import { InMemoryCrashReporter } from '../../../dev/standIns/InMemoryCrashReporter';
import { createPhoneLiveCamera } from '../createPhoneLiveCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  HybridFrameConverter: { convertFrameToImage: (frame) => frame.createImage() },
  useFrameOutput: jest.fn(),
  useVideoOutput: jest.fn(),
}));
jest.mock('react-native-worklets', () => ({
  createSynchronizable: (value) => ({
    getBlocking: () => value,
    setBlocking: (nextValue) => (value = nextValue),
  }),
  scheduleOnRN: (callback, ...values) => callback(...values),
}));

const { signal } = new AbortController();
let bitmaps, recorder, feed, onInterrupt;

/** Like Android's, an operation that changes no size shares its bitmap. */
function createImage(width, height, bitmap = { isRecycled: false }) {
  bitmaps.add(bitmap);
  const resizeAsync = async (nextWidth, nextHeight) =>
    createImage(
      nextWidth,
      nextHeight,
      nextWidth === width && nextHeight === height ? bitmap : undefined,
    );
  return {
    width,
    height,
    resizeAsync,
    cropAsync: (startX, startY, endX, endY) => resizeAsync(endX - startX, endY - startY),
    async toRawPixelDataAsync() {
      if (bitmap.isRecycled) throw new Error('The bitmap is recycled.');
      return { buffer: new ArrayBuffer(4 * width * height), width, height, pixelFormat: 'BGRA' };
    },
    dispose: () => (bitmap.isRecycled = true),
  };
}

function emitFrame(properties) {
  const frame = { createImage: () => createImage(720, 1280), dispose: jest.fn(), ...properties };
  useFrameOutput.mock.lastCall[0].onFrame(frame);
  return frame;
}

function readFrame(properties) {
  const request = feed.readFrame(signal);
  emitFrame(properties);
  return request;
}

const getCameraProps = () => Camera.mock.lastCall[0];
const countLiveBitmaps = () => [...bitmaps].filter(({ isRecycled }) => !isRecycled).length;

beforeEach(() => {
  jest.useFakeTimers({ now: 1_000_000 });
  bitmaps = new Set();
  onInterrupt = jest.fn();
  recorder = {
    recordedDuration: 0,
    startRecording: async (finish, fail) => void Object.assign(recorder, { finish, fail }),
    stopRecording: async () => recorder.finish(),
  };
  useVideoOutput.mockReturnValue({
    createRecorder: async (settings) => Object.assign(recorder, settings),
  });
  const fileStore = { getUri: (path) => `file:///My%20App/${path}` };
  const { View } = createPhoneLiveCamera(fileStore, new InMemoryCrashReporter());
  render(
    <View
      isActive
      facing="front"
      onStart={(startedFeed) => (feed = startedFeed)}
      onInterrupt={onInterrupt}
    />,
  );
  getCameraProps().onStarted();
});

afterEach(() => jest.useRealTimers());

test('the front camera is not mirrored', () => {
  expect(getCameraProps()).toMatchObject({ device: 'front', mirrorMode: 'off' });
});

describe('a camera frame', () => {
  test('is disposed without conversion when nobody asks for it', () => {
    expect(emitFrame().dispose).toHaveBeenCalled();
    expect(bitmaps.size).toBe(0);
  });

  test('follows the previous one by at least 200 ms', async () => {
    const { timeMs } = await readFrame();
    const request = feed.readFrame(signal);
    for (let count = 0; count < 20; count += 1) {
      jest.advanceTimersByTime(20);
      emitFrame();
    }
    expect((await request).timeMs - timeMs).toBe(200);
    expect(bitmaps.size).toBe(2);
  });

  test('is freed when it arrives after its request was cancelled', async () => {
    const controller = new AbortController();
    const request = feed.readFrame(controller.signal);
    controller.abort();
    emitFrame();
    expect(await request).toBeNull();
    expect(countLiveBitmaps()).toBe(0);
  });

  test('can be read whole and in part, and holds no bitmap once released', async () => {
    const { image, frameSize } = await readFrame();
    await image.readRegion({ x: 0, y: 0, ...frameSize }, frameSize);
    const pixels = await image.readRegion(
      { x: 10, y: 20, width: 600, height: 600 },
      { width: 128, height: 128 },
    );
    image.release();
    expect(pixels).toMatchObject({ width: 128, height: 128, channelOrder: 'BGRA' });
    expect(countLiveBitmaps()).toBe(0);
  });

  test('has the field of view of its intrinsic matrix', async () => {
    const frame = await readFrame({ cameraIntrinsicMatrix: [640, 0, 0, 0, 640, 0, 360, 640, 1] });
    expect(frame.verticalFovDeg).toBeCloseTo(90);
  });
});

describe('a recording', () => {
  test('is written to a plain path', async () => {
    await feed.startRecording('video.mov');
    expect(recorder.filePath).toBe('/My App/video.mov');
  });

  test('reports when its file started, however late that was', async () => {
    const recording = await feed.startRecording('video.mov');
    jest.advanceTimersByTime(900);
    recorder.recordedDuration = 0.6;
    jest.advanceTimersByTime(500);
    expect(await recording.stop()).toEqual({ startMs: 1_000_400 });
    expect(onInterrupt).not.toHaveBeenCalled();
  });

  test.each(['finish', 'fail'])('that the system ends with %s is an interruption', async (end) => {
    const recording = await feed.startRecording('video.mov');
    recorder[end]();
    await recording.stop();
    expect(onInterrupt.mock.calls).toEqual([['camera_failed']]);
  });
});

test.each([
  ['video-device-not-available-due-to-system-pressure', 'heat'],
  ['video-device-not-available-in-background', 'background'],
  ['unknown', 'camera_in_use'],
])('the interruption %s is %s', (reason, expected) => {
  getCameraProps().onInterruptionStarted(reason);
  expect(onInterrupt).toHaveBeenCalledWith(expected);
});
