import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceSharing } from '../deviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async (viewRef, { format, result }) =>
    result === 'base64' ? btoa(`${format} of ${viewRef.current}`) : '/outside/the/sandbox.png',
}));

async function readSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, text: await file.text() };
}

describe('deviceSharing', () => {
  const storedClip = new File(Paths.document, 'clip.mp4');

  test('shares a copy of a clip under the given name', async () => {
    storedClip.write('frames');
    await deviceSharing.shareVideo(storedClip.uri, 'Kick #2.mp4');
    expect(await readSharedFile()).toEqual({
      name: 'Kick #2.mp4',
      mimeType: 'video/mp4',
      text: 'frames',
    });
    expect(storedClip.exists).toBe(true);
  });

  test('shares the newer clip when a name repeats', async () => {
    for (const text of ['older', 'newer']) {
      storedClip.write(text);
      await deviceSharing.shareVideo(storedClip.uri, 'kick.mp4');
    }
    expect((await readSharedFile()).text).toBe('newer');
  });

  test('shares text as a CSV file', async () => {
    await deviceSharing.shareCsv('Lean (°)\r\n11', 'kicks.csv');
    expect(await readSharedFile()).toEqual({
      name: 'kicks.csv',
      mimeType: 'text/csv',
      text: 'Lean (°)\r\n11',
    });
  });

  test('shares a view as a PNG file', async () => {
    await deviceSharing.shareViewImage({ current: 'the card' }, 'card.png');
    expect(await readSharedFile()).toEqual({
      name: 'card.png',
      mimeType: 'image/png',
      text: 'png of the card',
    });
  });
});
