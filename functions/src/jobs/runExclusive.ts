import { Mutex } from 'async-mutex';

const mutexesByKey = new Map<string, Mutex>();

/** Runs this instance's operations for one `key` one at a time. */
export async function runExclusive<T>(key: string, operation: () => Promise<T>): Promise<T> {
  const mutex = mutexesByKey.get(key) ?? new Mutex();
  mutexesByKey.set(key, mutex);
  try {
    return await mutex.runExclusive(operation);
  } finally {
    if (!mutex.isLocked()) mutexesByKey.delete(key);
  }
}
