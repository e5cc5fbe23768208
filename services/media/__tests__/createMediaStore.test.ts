import { CancelledError } from '../../../utils/cancellation';
import { createMediaStore, STALL_TIMEOUT_MS } from '../createMediaStore';

const CLIP = { uri: 'file:///clip.mp4', target: { url: 'https://clips.test/job', headers: {} } };

/** Starts an upload whose transport waits for the test to report progress or a response. */
function startUpload(options = {}) {
  const transport = {};
  const putFile = ({ signal, onProgress }) =>
    new Promise((resolve, reject) => {
      Object.assign(transport, { signal, onProgress, resolve, reject });
      signal.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
    });
  const upload = createMediaStore({ putFile, server: {} }).put('job', { ...CLIP, ...options });
  return { transport, upload };
}

describe('the media store', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('finishes a slow upload that keeps making progress', async () => {
    const onProgress = jest.fn();
    const { transport, upload } = startUpload({ onProgress });
    for (const fraction of [0.3, 0.6, 1]) {
      jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
      transport.onProgress(fraction);
    }
    transport.resolve({ status: 204 });

    await upload;
    expect(onProgress.mock.calls).toEqual([[0.3], [0.6], [1]]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('fails an upload that stalls', async () => {
    const { transport, upload } = startUpload();
    transport.onProgress(0.5);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);
    await expect(upload).rejects.toThrow('stalled');
  });

  test.each([307, 403, 500])('fails on HTTP status %i', async (status) => {
    const { transport, upload } = startUpload();
    transport.resolve({ status });
    await expect(upload).rejects.toThrow(`HTTP status ${status}`);
  });

  test('fails when the connection fails', async () => {
    const { transport, upload } = startUpload();
    transport.reject(new Error('Connection reset'));
    await expect(upload).rejects.toThrow('Connection reset');
  });

  test('aborts the transfer when it is cancelled', async () => {
    const controller = new AbortController();
    const { transport, upload } = startUpload({ signal: controller.signal });
    controller.abort();
    await expect(upload).rejects.toThrow(CancelledError);
    expect(transport.signal.aborted).toBe(true);
  });

  test('sends nothing when it was cancelled before the start', async () => {
    const { transport, upload } = startUpload({ signal: AbortSignal.abort() });
    await expect(upload).rejects.toThrow(CancelledError);
    expect(transport).toEqual({});
  });

  test('removes a clip through the server', async () => {
    const server = { cancelUpload: jest.fn() };
    await createMediaStore({ putFile: jest.fn(), server }).remove('job');
    expect(server.cancelUpload).toHaveBeenCalledWith('job');
  });
});
