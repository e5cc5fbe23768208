import { captureSegment, type Capture } from './captureSegment';
import { saveSegment, type FinishedSegment, type SavedKick } from './saveSegment';
import { MIN_FREE_BYTE_COUNT } from '../../domain/practice/segments';
import { createSegment, getSegmentVideoPath } from '../../repositories/segmentFiles';
import type { Filming } from '../../schemas/kick';
import type { FileStore } from '../../services/storage/FileStore';
import type { StoreContext } from '../loadStores';

interface SegmentCallbacks {
  describeFilming(): Filming;
  onKickSaved(kick: SavedKick): void;
  onStorageLow(): void;
  /** The segment's files stay, for `recoverSegments`. */
  onSaveError(error: unknown): Promise<void>;
}

export async function isStorageLow(fileStore: FileStore): Promise<boolean> {
  return (await fileStore.getFreeByteCount()) < MIN_FREE_BYTE_COUNT;
}

/** Records until `capture.signal` aborts, and settles once no segment is being saved. */
export async function recordSegments(
  context: StoreContext<'recordings'>,
  capture: Capture,
  { describeFilming, onKickSaved, onStorageLow, onSaveError }: SegmentCallbacks,
): Promise<void> {
  const { services } = context;
  const unsavedSegments: FinishedSegment[] = [];
  let saveQueue = Promise.resolve();

  function queueSaves(): void {
    for (const segment of unsavedSegments.splice(0)) {
      saveQueue = saveQueue
        .then(() => saveSegment(context, segment, onKickSaved))
        .catch(onSaveError);
    }
  }

  try {
    while (!capture.signal.aborted) {
      if (await isStorageLow(services.fileStore)) return onStorageLow();
      const id = services.createUuid();
      await createSegment(services.fileStore, id, describeFilming());
      const recording = await capture.feed.startRecording(getSegmentVideoPath(id));
      // A cut occupies the JavaScript thread, so an earlier one would widen the gap in the footage.
      queueSaves();
      const { kicks, camera } = await captureSegment(services, capture, recording);
      unsavedSegments.push({ id, kicks, filming: { ...describeFilming(), camera } });
    }
  } finally {
    queueSaves();
    await saveQueue;
  }
}
