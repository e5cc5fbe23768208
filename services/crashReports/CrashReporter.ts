export interface CrashReporter {
  /** Never throws. `context` names the failed operation and holds no personal data. */
  reportError(error: unknown, context: string): void;
}
