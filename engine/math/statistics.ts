export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeMedian(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** The first item with the greatest value. `items` must not be empty. */
export function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  const values = items.map(getValue);
  return items[values.indexOf(Math.max(...values))];
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

export function roundTo(value: number, digitCount: number): number {
  const scale = 10 ** digitCount;
  return Math.round(value * scale) / scale;
}
