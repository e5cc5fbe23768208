import { Platform } from 'react-native';

import { createTestClip, rotateByMetadata } from '../../../dev/testing/testClips';
import { storeClip } from '../../video/__tests__/storeClip';
import { createFileSource } from '../../video/createFileSource';
import { readVideoTrack } from '../../video/readVideoTrack';
import { phoneCameraRecorder } from '../phoneCameraRecorder';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const START_DELAY_MS = 250;

/** Like expo-camera on iOS, it starts after a delay and ignores a stop until then. */
function createCamera() {
  let finishRecording;
  return {
    recordAsync: ({ maxDuration }) =>
      new Promise((resolve) => {
        setTimeout(() => {
          finishRecording = () => resolve({ uri: 'file:///clip.mov' });
          setTimeout(finishRecording, maxDuration * 1000);
        }, START_DELAY_MS);
      }),
    stopRecording: () => finishRecording?.(),
  };
}

async function measureRecordingMs(stopSignal) {
  jest.useFakeTimers();
  const startMs = Date.now() + START_DELAY_MS;
  const recording = phoneCameraRecorder
    .recordVideo(createCamera(), stopSignal, () => 0)
    .then(() => Date.now() - startMs);
  await jest.runAllTimersAsync();
  return recording;
}

afterEach(() => jest.useRealTimers());

test('a recording ends by itself after 60 s', async () => {
  expect(await measureRecordingMs(new AbortController().signal)).toBe(60_000);
});

test('a stop that precedes the start of the recording still ends it', async () => {
  expect(await measureRecordingMs(AbortSignal.abort())).toBeLessThan(200);
});

test.each([
  [0, 90],
  [90, 180],
  [270, 0],
])(
  'a phone turned %s° gives a video with rotation %s° on Android',
  async (heldDeg, expectedDeg) => {
    const portraitUri = storeClip(rotateByMetadata(createTestClip()));
    const camera = { recordAsync: async () => ({ uri: portraitUri }) };
    const uri = await phoneCameraRecorder.recordVideo(
      camera,
      new AbortController().signal,
      () => heldDeg,
    );
    const rotationDeg = await readVideoTrack(createFileSource(uri), (track) => track.getRotation());
    expect(rotationDeg).toBe(Platform.OS === 'android' ? expectedDeg : 90);
  },
);
