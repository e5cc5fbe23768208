import { waitForGate } from './waitForGate';
import type { ClipUpload, MediaStore } from '../../services/media/MediaStore';
import { throwIfCancelled } from '../../utils/cancellation';

export class InMemoryMediaStore implements MediaStore {
  /** The URI of the file that was uploaded for each job. */
  readonly urisByJobId = new Map<string, string>();
  /** While set, `put` rejects with it. */
  error: Error | null = null;
  /** `put` waits for this halfway through. */
  gate: Promise<void> = Promise.resolve();

  async put(jobId: string, { uri, signal, onProgress }: ClipUpload): Promise<void> {
    throwIfCancelled(signal);
    onProgress?.(0.5);
    await waitForGate(this.gate, signal);
    if (this.error) throw this.error;
    this.urisByJobId.set(jobId, uri);
    onProgress?.(1);
  }

  async remove(jobId: string): Promise<void> {
    this.urisByJobId.delete(jobId);
  }
}
