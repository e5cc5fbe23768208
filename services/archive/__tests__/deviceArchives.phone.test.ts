import { Directory, File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { deviceArchives } from '../deviceArchives';

// The library's JavaScript runs as it is, above this double of its native module.
const nativeModule = {
  addListener() {},
  removeListeners() {},
  unzip: jest.fn(async () => {}),
  listContents: async () => [{ path: 'a.json', size: 9, compressedSize: 4, isDirectory: false }],
  zipFiles: jest.fn(async (_sourcePaths, targetPath) => {
    new File(`file://${targetPath}`).write('PK');
    DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress: 0.5, filePath: '' });
  }),
};
NativeModules.RNZipArchive = nativeModule;

const getPath = ({ uri }) => uri.replace(/^file:\/\/|\/$/g, '');
const DOCUMENT_PATH = getPath(new Directory(Paths.document));

function scriptPicker(freeByteCount = 1e10) {
  const file = new File(Paths.cache, 'Sam’s backup.zip');
  file.write('PK');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeByteCount);
  return file;
}

test('packs a directory without compression, and reports progress', async () => {
  const onProgress = jest.fn();
  const uri = await deviceArchives.createArchive('a b', { isCompressed: false, onProgress });
  expect(nativeModule.zipFiles).toHaveBeenLastCalledWith(
    [`${DOCUMENT_PATH}/a b`],
    getPath({ uri }),
    0,
  );
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('lists the extracted size of each entry', async () => {
  scriptPicker();
  const archive = await deviceArchives.pickArchive();
  expect(await archive.listEntries()).toEqual([{ path: 'a.json', byteCount: 9 }]);
});

test('extracts from a copy that does not have the user’s file name', async () => {
  scriptPicker();
  await (await deviceArchives.pickArchive()).extract('out', { entryPaths: ['a.json'] });
  expect(nativeModule.unzip.mock.lastCall).toEqual([
    expect.stringMatching(/^\/.*\/picked\.zip$/),
    `${DOCUMENT_PATH}/out`,
    'UTF-8',
    ['a.json'],
  ]);
});

test('leaves Android’s original in place, and takes over iOS’s copy', async () => {
  const file = scriptPicker();
  const { uri } = file;
  (await deviceArchives.pickArchive()).close();
  expect(new File(uri).exists).toBe(Platform.OS === 'android');
});

test('needs space for the copy only on Android', async () => {
  scriptPicker(0);
  const { code } = await deviceArchives.pickArchive().catch((error) => error);
  expect(code).toBe(Platform.OS === 'android' ? 'storage_full' : undefined);
});
