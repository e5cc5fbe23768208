import type { PutFile } from '../../services/media/PutFile';

/** The upload transport of the browser and Node. `fetch` reports no progress until it ends. */
export function createFetchPutFile(readBlob: (uri: string) => Promise<Blob>): PutFile {
  return async ({ uri, target: { url, headers }, signal, onProgress }) => {
    const body = await readBlob(uri);
    const response = await fetch(url, { method: 'PUT', headers, body, signal });
    await response.body?.cancel();
    onProgress(1);
    return { status: response.status };
  };
}
