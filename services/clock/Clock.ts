export interface Clock {
  getNow(): Date;
  /**
   * Calls `listener` when time may have passed without timers firing, as when the app returns to
   * the foreground. Returns a function that unsubscribes.
   */
  subscribeToResume(listener: () => void): () => void;
}
