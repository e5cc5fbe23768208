import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NotFound,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';

import { CLIP_CONTENT_TYPE, type ClipStorage } from './ClipStorage';
import { DOWNLOAD_URL_LIFETIME_MS, SECOND_MS, UPLOAD_URL_LIFETIME_MS } from '../durations';
import type { ClipStorageSettings } from '../settings';

const KEY_PREFIX = 'clips/';
const REQUEST_TIMEOUT_MS = 4 * SECOND_MS;

export function createS3Client(settings: ClipStorageSettings): S3Client {
  return new S3Client({
    endpoint: settings.CLIP_STORAGE_URL,
    region: settings.CLIP_STORAGE_REGION,
    credentials: {
      accessKeyId: settings.CLIP_STORAGE_ACCESS_KEY_ID,
      secretAccessKey: settings.CLIP_STORAGE_SECRET_ACCESS_KEY,
    },
    forcePathStyle: true,
    // By default the SDK signs the checksum of an empty body into an upload URL.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: { requestTimeout: REQUEST_TIMEOUT_MS, throwOnRequestTimeout: true },
  });
}

export function createS3ClipStorage(settings: ClipStorageSettings): ClipStorage {
  const bucket = settings.CLIP_STORAGE_BUCKET;
  const client = createS3Client(settings);

  function locateClip(jobId: string): { Bucket: string; Key: string } {
    return { Bucket: bucket, Key: KEY_PREFIX + jobId };
  }

  return {
    async createUploadTarget(jobId, byteCount) {
      const command = new PutObjectCommand({
        ...locateClip(jobId),
        ContentLength: byteCount,
        ContentType: CLIP_CONTENT_TYPE,
      });
      const signedUrl = await getSignedUrl(client, command, {
        expiresIn: UPLOAD_URL_LIFETIME_MS / SECOND_MS,
        signableHeaders: new Set(['content-length', 'content-type']),
      });
      return { url: signedUrl, headers: { 'Content-Type': CLIP_CONTENT_TYPE } };
    },

    createDownloadUrl(jobId) {
      return getSignedUrl(client, new GetObjectCommand(locateClip(jobId)), {
        expiresIn: DOWNLOAD_URL_LIFETIME_MS / SECOND_MS,
      });
    },

    async getByteCount(jobId) {
      try {
        const { ContentLength } = await client.send(new HeadObjectCommand(locateClip(jobId)));
        return ContentLength ?? null;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },

    async deleteClip(jobId) {
      await client.send(new DeleteObjectCommand(locateClip(jobId)));
    },

    async *listClips() {
      const pages = paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: KEY_PREFIX });
      for await (const { Contents = [] } of pages) {
        for (const { Key, LastModified } of Contents) {
          if (!Key || !LastModified) continue;
          yield { jobId: Key.slice(KEY_PREFIX.length), uploadedAtMs: LastModified.getTime() };
        }
      }
    },
  };
}
