export class CancelledError extends Error {
  constructor() {
    super('The operation was cancelled through its AbortSignal.');
    this.name = 'CancelledError';
  }
}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}
