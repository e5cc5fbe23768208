export interface Random {
  drawUniform(min?: number, max?: number): number;
  drawNormal(standardDeviation: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

/** A seeded linear congruential generator, so that the same data gives the same fit. */
export function createRandom(seed: number): Random {
  let state = seed;
  function drawUniform(min = 0, max = 1): number {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return min + ((max - min) * ((state >>> 0) + 0.5)) / 2 ** 32;
  }
  return {
    drawUniform,
    drawNormal: (standardDeviation) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(drawUniform())) *
      Math.cos(drawUniform(0, 2 * Math.PI)),
    drawBoolean: (probability) => drawUniform() < probability,
    drawItem: (items) => items[Math.floor(drawUniform(0, items.length))],
  };
}
