import { phoneCameraRecorder } from '../phoneCameraRecorder';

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
  const startMs = Date.now() + START_DELAY_MS;
  const recording = phoneCameraRecorder
    .recordVideo(createCamera(), stopSignal)
    .then(() => Date.now() - startMs);
  await jest.runAllTimersAsync();
  return recording;
}

beforeEach(() => jest.useFakeTimers());

test('a recording ends by itself after 60 s', async () => {
  expect(await measureRecordingMs(new AbortController().signal)).toBe(60_000);
});

test('a stop that precedes the start of the recording still ends it', async () => {
  expect(await measureRecordingMs(AbortSignal.abort())).toBeLessThan(200);
});
