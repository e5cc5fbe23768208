import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from './SharingService';
import { prepareTemporaryFile } from '../storage/fileSystem';

/**
 * The recipient sees the name on disk, so each method shares a temporary file. The file stays until
 * the next launch: on Android the receiving app can still read it after the sheet has closed.
 */
export const deviceSharing: SharingService = {
  async shareVideo(uri, fileName) {
    const file = prepareTemporaryFile(fileName);
    await new File(uri).copy(file);
    await shareAsync(file.uri, { mimeType: 'video/mp4' });
  },

  async shareCsv(text, fileName) {
    const file = prepareTemporaryFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv' });
  },

  async shareArchive(uri, fileName) {
    const file = prepareTemporaryFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/zip' });
  },

  async shareViewImage(viewRef, fileName) {
    // The library's own temporary file can lie outside the directories that Expo may access.
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    const file = prepareTemporaryFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },
};
