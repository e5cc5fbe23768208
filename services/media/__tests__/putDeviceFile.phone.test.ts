import { File } from 'expo-file-system';

import { putDeviceFile } from '../putDeviceFile';

const TARGET = {
  url: 'https://clips.test/job?key=a%2Fb',
  headers: { 'Content-Type': 'video/mp4' },
};

/** Like the library, the double defaults to POST, counts bytes and resolves on any status. */
function startUpload(signal = new AbortController().signal) {
  const transfer = {};
  jest.spyOn(File.prototype, 'upload').mockImplementation(function (url, options) {
    const { httpMethod = 'POST', headers } = options;
    transfer.request = { uri: this.uri, url, httpMethod, headers };
    transfer.sendBytes = (bytesSent) => options.onProgress({ bytesSent, totalBytes: 1000 });
    return new Promise((resolve, reject) => {
      transfer.respond = (status) => resolve({ status, body: '', headers: {} });
      options.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  });
  const onProgress = jest.fn();
  const upload = putDeviceFile({ uri: 'file:///clip.mp4', target: TARGET, signal, onProgress });
  return { transfer, upload, onProgress };
}

describe('putDeviceFile', () => {
  test('sends the file by PUT to the unchanged target', () => {
    const { transfer } = startUpload();
    expect(transfer.request).toEqual({ uri: 'file:///clip.mp4', httpMethod: 'PUT', ...TARGET });
  });

  test("passes on a refusal's status", async () => {
    const { transfer, upload } = startUpload();
    transfer.respond(403);
    expect(await upload).toMatchObject({ status: 403 });
  });

  test('reports progress as a fraction', () => {
    const { transfer, onProgress } = startUpload();
    transfer.sendBytes(250);
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('stops when the signal aborts', async () => {
    const controller = new AbortController();
    const { upload } = startUpload(controller.signal);
    controller.abort();
    await expect(upload).rejects.toThrow('Aborted');
  });
});
