/** A `durationMs` of 0 yields to the event loop. */
export function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
