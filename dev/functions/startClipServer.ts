import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { signClipRequest, type ClipServerSettings } from './DirectoryClipStorage';
import { startHttpServer } from './startHttpServer';
import { CLIP_CONTENT_TYPE } from '../../functions/src/clips/ClipStorage';

interface ClipServer {
  settings: ClipServerSettings;
  stop(): Promise<void>;
}

/** The browser preview uploads from Metro's origin. */
const RESPONSE_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'PUT',
  'Access-Control-Allow-Headers': 'Content-Type',
  'Content-Type': CLIP_CONTENT_TYPE,
};

/**
 * Serves the URLs that `DirectoryClipStorage` signs. It is not a function, because the Functions
 * emulator refuses a body over 32 MB.
 */
export async function startClipServer(directory: string, host?: string): Promise<ClipServer> {
  const signingKey = randomUUID();
  await mkdir(directory, { recursive: true });

  async function handleRequest(request: IncomingMessage): Promise<[status: number, body?: Buffer]> {
    const { method = '', headers } = request;
    if (method === 'OPTIONS') return [204];

    const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
    const jobId = path.basename(pathname);
    const expiresAtMs = Number(searchParams.get('expiresAtMs'));
    const byteCount = Number(headers['content-length'] ?? 0);
    const signature = signClipRequest(signingKey, { method, jobId, byteCount, expiresAtMs });
    if (searchParams.get('signature') !== signature || Date.now() > expiresAtMs) return [403];

    const clipPath = path.join(directory, jobId);
    if (method === 'GET') return [200, await readFile(clipPath)];
    // As with S3, an interrupted upload stores nothing.
    await writeFile(clipPath, await buffer(request));
    return [200];
  }

  const { port, stop } = await startHttpServer(
    (request, response) => {
      handleRequest(request).then(
        ([status, body]) => response.writeHead(status, RESPONSE_HEADERS).end(body),
        ({ code }) => response.writeHead(code === 'ENOENT' ? 404 : 500, RESPONSE_HEADERS).end(),
      );
    },
    { host },
  );
  return { settings: { directory, port, signingKey }, stop };
}
