export const MAX_CLIP_DURATION_MS = 60_000;
export const MIN_TRIM_DURATION_MS = 1_000;
export const MAX_TRIM_DURATION_MS = 10_000;

/** Milliseconds from the first displayed frame of a clip; `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}
