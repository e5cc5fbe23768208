export interface Speaker {
  /** Queues `text` after whatever is being spoken, and resolves without waiting for it. */
  speak(text: string): Promise<void>;
  /** Also empties the queue. */
  stopSpeaking(): Promise<void>;
}
