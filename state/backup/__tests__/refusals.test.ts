import { strToU8 } from 'fflate';

import {
  createBackupFile,
  installSquad,
  KICK,
  readEntries,
  readStorage,
  restoreFile,
  zipEntries,
} from './testBackup';
import { installApp } from '../../__tests__/support/testApp';

const MANIFEST_PATH = 'uprights-backup.json';

const editEntry = (path, edit) => (file) => {
  const entries = readEntries(file);
  return zipEntries({ ...entries, [path]: edit(entries[path]) });
};

async function expectRefusal(app, action, expectedError) {
  const expectedStorage = readStorage(app);
  await expect(action()).rejects.toMatchObject(expectedError);
  expect(readStorage(app)).toEqual(expectedStorage);
}

let app, file;
beforeEach(async () => {
  file = await createBackupFile(await installSquad());
  app = await installApp({ kicks: [KICK] });
});

test.each([
  ['half of a backup', 'truncated', (bytes) => bytes.slice(0, bytes.length >> 1)],
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['a CSV', 'foreign', () => strToU8('Date and time,Overall score')],
  ['another zip file', 'foreign', () => zipEntries({ 'notes.txt': 'Notes' })],
  [
    'a newer format',
    'newer_format',
    editEntry(MANIFEST_PATH, () => '{"formatVersion":3,"record":[]}'),
  ],
  ['a damaged last day', 'damaged', editEntry('days/2027-01-05.json', (text) => text.slice(0, -9))],
  ...['../kickers', 'kicks/../../a', '/a', '..\\a', 'C:\\a'].map((path) => [
    `an entry at ${path}`,
    'unsafe_path',
    editEntry(path, () => 'text'),
  ]),
  [
    'a recording outside its directory',
    'unsafe_path',
    editEntry(MANIFEST_PATH, (text) => text.replace('"recordings/', '"recordings/../')),
  ],
])('%s is refused as %s, and changes nothing', (_, code, alterFile) =>
  expectRefusal(app, () => restoreFile(app, alterFile(file)), { code }),
);

test.each([
  ['a restore', () => restoreFile(app, file)],
  ['a backup', () => createBackupFile(app)],
])('%s on a full phone says how much space is missing', (_, action) => {
  app.services.fileStore.isFull = true;
  return expectRefusal(app, action, { code: 'storage_full', missingByteCount: expect.any(Number) });
});

test('a restore that is cancelled while it unpacks changes nothing', () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  return expectRefusal(app, () => restoreFile(app, file, options), { name: 'CancelledError' });
});
