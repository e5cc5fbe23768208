import { createHmac } from 'node:crypto';
import { statSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import {
  CLIP_CONTENT_TYPE,
  type ClipStorage,
  type StoredClip,
} from '../../functions/src/clips/ClipStorage';
import { DOWNLOAD_URL_LIFETIME_MS, UPLOAD_URL_LIFETIME_MS } from '../../functions/src/durations';
import type { UploadTarget } from '../../schemas/api';

/** What the clip server and the functions share. */
export interface ClipServerSettings {
  directory: string;
  port: number;
  signingKey: string;
}

interface SignedRequest {
  method: string;
  jobId: string;
  byteCount: number;
  expiresAtMs: number;
}

export function signClipRequest(signingKey: string, request: SignedRequest): string {
  const fields = [request.method, request.jobId, request.byteCount, request.expiresAtMs];
  return createHmac('sha256', signingKey).update(JSON.stringify(fields)).digest('hex');
}

/** Clips as files of a directory, behind URLs that `startClipServer` serves at `hostname`. */
export class DirectoryClipStorage implements ClipStorage {
  constructor(
    private readonly settings: ClipServerSettings,
    private readonly hostname = '127.0.0.1',
  ) {}

  async createUploadTarget(jobId: string, byteCount: number): Promise<UploadTarget> {
    const expiresAtMs = Date.now() + UPLOAD_URL_LIFETIME_MS;
    return {
      url: this.createUrl({ method: 'PUT', jobId, byteCount, expiresAtMs }),
      headers: { 'Content-Type': CLIP_CONTENT_TYPE },
    };
  }

  async createDownloadUrl(jobId: string): Promise<string> {
    const expiresAtMs = Date.now() + DOWNLOAD_URL_LIFETIME_MS;
    return this.createUrl({ method: 'GET', jobId, byteCount: 0, expiresAtMs });
  }

  async getByteCount(jobId: string): Promise<number | null> {
    return statSync(this.getPath(jobId), { throwIfNoEntry: false })?.size ?? null;
  }

  deleteClip(jobId: string): Promise<void> {
    return rm(this.getPath(jobId), { force: true });
  }

  async *listClips(): AsyncIterable<StoredClip> {
    for (const jobId of await readdir(this.settings.directory)) {
      const stats = statSync(this.getPath(jobId), { throwIfNoEntry: false });
      if (stats) yield { jobId, uploadedAtMs: stats.mtimeMs };
    }
  }

  private getPath(jobId: string): string {
    return path.join(this.settings.directory, jobId);
  }

  private createUrl(request: SignedRequest): string {
    const signature = signClipRequest(this.settings.signingKey, request);
    const query = `expiresAtMs=${request.expiresAtMs}&signature=${signature}`;
    return `http://${this.hostname}:${this.settings.port}/${request.jobId}?${query}`;
  }
}
