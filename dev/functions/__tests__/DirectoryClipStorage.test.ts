import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { testClipStorageContract } from '../../../functions/src/clips/__tests__/clipStorageContract';
import { DirectoryClipStorage } from '../DirectoryClipStorage';
import { startClipServer } from '../startClipServer';

let clipServer;

beforeAll(async () => {
  clipServer = await startClipServer(await mkdtemp(path.join(tmpdir(), 'uprights-clips-')));
});

afterAll(async () => {
  await clipServer.stop();
  await rm(clipServer.settings.directory, { recursive: true });
});

testClipStorageContract(() => new DirectoryClipStorage(clipServer.settings));
