import { File, Paths } from 'expo-file-system';

import { deviceFileStore as store } from '../deviceFileStore';

function writeCacheFile(text) {
  const file = new File(Paths.cache, 'Tir à 40 yd (copy #2).MP4');
  file.write(text);
  return file;
}

describe('deviceFileStore', () => {
  beforeEach(() => store.removePath('kicks'));

  test('writes below the document directory, creating parent directories', async () => {
    await store.writeText('kicks/a/poses.json', 'poses');
    expect(store.getUri('kicks/a/poses.json')).toBe(`${Paths.document.uri}kicks/a/poses.json`);
    expect(await store.readText('kicks/a/poses.json')).toBe('poses');
  });

  test('counts bytes, not characters', async () => {
    await store.writeText('kicks/name.txt', 'é');
    expect(await store.getByteCount('kicks/name.txt')).toBe(2);
  });

  test('reports a missing path without an error', async () => {
    expect(await store.readText('kicks/missing')).toBeNull();
    expect(await store.getByteCount('kicks/missing')).toBeNull();
    expect(await store.listDirectory('kicks/missing')).toEqual([]);
  });

  test('moves a picked file whatever its name', async () => {
    const pickedFile = writeCacheFile('clip');
    await store.moveFile(pickedFile.uri, 'kicks/a/clip.mp4');
    expect(await store.readText('kicks/a/clip.mp4')).toBe('clip');
    expect(pickedFile.exists).toBe(false);
  });

  test('never moves a file over another', async () => {
    await store.writeText('kicks/clip.mp4', 'first');
    await expect(store.moveFile(writeCacheFile('second').uri, 'kicks/clip.mp4')).rejects.toThrow();
    expect(await store.readText('kicks/clip.mp4')).toBe('first');
  });

  test('removes a file or a whole directory, and nothing beside it', async () => {
    for (const path of ['a/poses.json', 'ab/poses.json', 'b.json']) {
      await store.writeText(`kicks/${path}`, '{}');
    }
    await store.removePath('kicks/a');
    await store.removePath('kicks/b.json');
    expect(await store.listDirectory('kicks')).toEqual(['ab']);
  });
});
