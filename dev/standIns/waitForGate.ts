import { throwIfCancelled } from '../../utils/cancellation';

/** Lets a test hold an operation open. Rejects with `CancelledError` as soon as `signal` aborts. */
export async function waitForGate(gate: Promise<void>, signal?: AbortSignal): Promise<void> {
  throwIfCancelled(signal);
  await Promise.race([gate, new Promise((resolve) => signal?.addEventListener('abort', resolve))]);
  throwIfCancelled(signal);
}
