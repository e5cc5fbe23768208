import { randomUUID } from 'node:crypto';
import { openAsBlob, readFileSync } from 'node:fs';

import { createFetchPutFile } from '../../../../dev/standIns/createFetchPutFile';
import { putClip } from '../../../../dev/testing/TestClient';
import { createMediaStore } from '../../../../services/media/createMediaStore';
import { DOWNLOAD_URL_LIFETIME_MS, MINUTE_MS, UPLOAD_URL_LIFETIME_MS } from '../../durations';

const CLIP_PATH = require.resolve('../../../../dev/clips/right_foot_kick.mp4');
const CLIP_BYTES = readFileSync(CLIP_PATH);

const mediaStore = createMediaStore({ putFile: createFetchPutFile(openAsBlob), server: {} });

async function signInThePast(ageMs, sign) {
  jest.useFakeTimers({ now: Date.now() - ageMs, advanceTimers: true });
  return sign().finally(() => jest.useRealTimers());
}

/** Defines the tests that every `ClipStorage` must pass, with the app's own `MediaStore`. */
export function testClipStorageContract(getClipStorage) {
  let storage;
  let jobId;

  beforeEach(() => {
    storage = getClipStorage();
    jobId = `job-${randomUUID()}`;
  });
  afterEach(() => storage.deleteClip(jobId));

  const createTarget = () => storage.createUploadTarget(jobId, CLIP_BYTES.length);
  const uploadClip = (target) => mediaStore.put(jobId, { uri: CLIP_PATH, target });

  test('an uploaded clip has its size, and downloads byte for byte', async () => {
    await uploadClip(await createTarget());
    const response = await fetch(await storage.createDownloadUrl(jobId));

    expect(await storage.getByteCount(jobId)).toBe(CLIP_BYTES.length);
    expect(response.headers.get('Content-Type')).toBe('video/mp4');
    expect(CLIP_BYTES.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  test.each([999, 1_001])('a target for 1,000 bytes refuses %d', async (byteCount) => {
    expect(await putClip(await storage.createUploadTarget(jobId, 1_000), byteCount)).toBe(403);
    expect(await storage.getByteCount(jobId)).toBeNull();
  });

  test('a target does not work for another job', async () => {
    const { url, headers } = await storage.createUploadTarget('job-other', 1_000);
    expect(await putClip({ url: url.replace('job-other', jobId), headers }, 1_000)).toBe(403);
  });

  test('a target expires', async () => {
    const target = await signInThePast(UPLOAD_URL_LIFETIME_MS + MINUTE_MS, createTarget);
    await expect(uploadClip(target)).rejects.toThrow('403');
  });

  test('a download URL expires', async () => {
    await uploadClip(await createTarget());
    const ageMs = DOWNLOAD_URL_LIFETIME_MS + MINUTE_MS;
    const url = await signInThePast(ageMs, () => storage.createDownloadUrl(jobId));
    expect((await fetch(url)).status).toBe(403);
  });

  test('a clip cannot be read with its upload URL, or without a signature', async () => {
    const target = await createTarget();
    await uploadClip(target);
    expect((await fetch(target.url)).status).toBe(403);
    expect((await fetch(target.url.split('?')[0])).status).toBe(403);
  });

  test('the listing gives each clip’s job id and upload time', async () => {
    await uploadClip(await createTarget());
    const clips = [];
    for await (const clip of storage.listClips()) clips.push(clip);

    expect(clips).toMatchObject([{ jobId }]);
    expect(Math.abs(clips[0].uploadedAtMs - Date.now())).toBeLessThan(MINUTE_MS);
  });

  test('deleting a clip is safe to repeat', async () => {
    await uploadClip(await createTarget());
    await storage.deleteClip(jobId);
    await storage.deleteClip(jobId);
    expect(await storage.getByteCount(jobId)).toBeNull();
  });
}
