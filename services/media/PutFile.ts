import type { ClipUpload } from './MediaStore';

/**
 * Sends a file as the body of one HTTP PUT and resolves with the response, whatever its status.
 * Rejects when the connection fails or the signal aborts.
 */
export type PutFile = (upload: Required<ClipUpload>) => Promise<{ status: number }>;
