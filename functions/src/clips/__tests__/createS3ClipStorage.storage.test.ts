import { CreateBucketCommand, DeleteBucketCommand } from '@aws-sdk/client-s3';

import { testClipStorageContract } from './clipStorageContract';
import { startHttpServer } from '../../../../dev/functions/startHttpServer';
import { putClip } from '../../../../dev/testing/TestClient';
import { listClipIds } from '../../__tests__/testServer';
import { clipStorageSettingsSchema, parseSettings } from '../../settings';
import { createS3Client, createS3ClipStorage } from '../createS3ClipStorage';

// CLIP_STORAGE_URL and the two keys come from the environment. The bucket is always a new one.
const settings = parseSettings(clipStorageSettingsSchema, {
  CLIP_STORAGE_REGION: 'us-east-1',
  ...process.env,
  CLIP_STORAGE_BUCKET: `uprights-test-${Date.now()}`,
});
const bucket = { Bucket: settings.CLIP_STORAGE_BUCKET };
const storage = createS3ClipStorage(settings);

beforeAll(() => createS3Client(settings).send(new CreateBucketCommand(bucket)));
afterAll(() => createS3Client(settings).send(new DeleteBucketCommand(bucket)));

describe('as a ClipStorage', () => testClipStorageContract(() => storage));

test('lists more clips than one page of 1,000 holds', async () => {
  const jobIds = Array.from({ length: 1_005 }, (_, index) => `job-${index}`);
  for (const jobId of jobIds) await putClip(await storage.createUploadTarget(jobId, 1), 1);
  const listedIds = await listClipIds(storage);
  for (const jobId of jobIds) await storage.deleteClip(jobId);

  expect(listedIds.sort()).toEqual(jobIds.sort());
});

test('a wrong key is an error, not a missing clip', async () => {
  const wrongSettings = { ...settings, CLIP_STORAGE_SECRET_ACCESS_KEY: 'wrong' };
  await expect(createS3ClipStorage(wrongSettings).getByteCount('job-0')).rejects.toMatchObject({
    $metadata: { httpStatusCode: 403 },
  });
});

test('a server that never responds is an error, not a hang', async () => {
  const { url, stop } = await startHttpServer(() => {});
  const call = createS3ClipStorage({ ...settings, CLIP_STORAGE_URL: url }).getByteCount('job-0');
  await expect(call.finally(stop)).rejects.toMatchObject({ name: 'TimeoutError' });
});
