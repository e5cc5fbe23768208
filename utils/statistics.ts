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

export function computeWeightedMean(values: readonly number[], weights: readonly number[]): number {
  return computeMean(values.map((value, index) => value * weights[index])) / computeMean(weights);
}

/** A bell curve that is 1 at `distance` 0. */
export function computeGaussianWeight(distance: number, standardDeviation: number): number {
  return Math.exp(-0.5 * (distance / standardDeviation) ** 2);
}
