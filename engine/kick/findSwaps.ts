interface SwapCosts {
  /** The extra cost of swapping this frame's labels; negative when the swap fits better. */
  swapCost: number;
  /** The extra cost of deciding otherwise than for the frame before; it can be negative too. */
  changeCost: number;
}

/** Whether to swap each frame's left and right labels, at the least total cost (Viterbi). */
export function findSwaps(costs: readonly SwapCosts[]): boolean[] {
  // With two states, only the difference between their best paths' costs matters.
  const differences: number[] = [];
  for (const [index, { swapCost, changeCost }] of costs.entries()) {
    const previous = differences[index - 1] ?? 0;
    differences.push(
      swapCost + Math.min(previous, changeCost) - Math.min(0, previous + changeCost),
    );
  }

  const swaps = new Array<boolean>(costs.length);
  let nextFrameCost = 0;
  for (let index = costs.length - 1; index >= 0; index--) {
    swaps[index] = differences[index] + nextFrameCost < 0;
    nextFrameCost = swaps[index] ? -costs[index].changeCost : costs[index].changeCost;
  }
  return swaps;
}
