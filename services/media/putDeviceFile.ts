import { File } from 'expo-file-system';

import type { PutFile } from './PutFile';

export const putDeviceFile: PutFile = ({ uri, target, signal, onProgress }) =>
  new File(uri).upload(target.url, {
    httpMethod: 'PUT',
    headers: target.headers,
    // An iOS background session waits for a lost connection instead of reporting it.
    sessionType: 'foreground',
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
