export interface Connectivity {
  /**
   * Calls `listener` with the current state as soon as it is known, then on each change. Returns a
   * function that unsubscribes.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
