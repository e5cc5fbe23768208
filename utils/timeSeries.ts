import { clamp } from './clamp';
import { interpolate } from './statistics';

/** Two neighbouring indices of a time series, and how far from the first to the second a time is. */
interface Bracket {
  fromIndex: number;
  toIndex: number;
  fraction: number;
}

/** `timesMs` is ascending and not empty. A time outside it gives the nearer end. */
export function findBracket(timesMs: readonly number[], tMs: number): Bracket {
  let fromIndex = 0;
  let toIndex = timesMs.length - 1;
  while (toIndex - fromIndex > 1) {
    const middleIndex = (fromIndex + toIndex) >> 1;
    if (timesMs[middleIndex] <= tMs) fromIndex = middleIndex;
    else toIndex = middleIndex;
  }
  const spanMs = timesMs[toIndex] - timesMs[fromIndex];
  const fraction = spanMs > 0 ? clamp((tMs - timesMs[fromIndex]) / spanMs, 0, 1) : 0;
  return { fromIndex, toIndex, fraction };
}

/** Of equal times it gives the last, so that one time never has two indices. */
export function findNearestIndex(timesMs: readonly number[], tMs: number): number {
  const { fromIndex, toIndex, fraction } = findBracket(timesMs, tMs);
  let index = fraction < 0.5 ? fromIndex : toIndex;
  while (index + 1 < timesMs.length && timesMs[index + 1] === timesMs[index]) index++;
  return index;
}

/** From `startMs` in steps of `stepMs`, up to and including `endMs`. */
export function listTimesMs(startMs: number, endMs: number, stepMs: number): number[] {
  const length = Math.floor((endMs - startMs) / stepMs + 1e-6) + 1;
  return Array.from({ length }, (_, index) => startMs + index * stepMs);
}

export function interpolateAt(values: readonly number[], bracket: Bracket): number {
  return interpolate(values[bracket.fromIndex], values[bracket.toIndex], bracket.fraction);
}

/** The `count` items nearest to `tMs`, the nearest first. */
export function selectNearest<Item extends { tMs: number }>(
  items: readonly Item[],
  tMs: number,
  count: number,
): Item[] {
  return [...items].sort((a, b) => Math.abs(a.tMs - tMs) - Math.abs(b.tMs - tMs)).slice(0, count);
}

export function selectBetween<Item extends { tMs: number }>(
  items: readonly Item[],
  startMs: number,
  endMs: number,
): Item[] {
  return items.filter(({ tMs }) => tMs >= startMs && tMs <= endMs);
}
