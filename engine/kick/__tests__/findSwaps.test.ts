import fc from 'fast-check';

import { findSwaps } from '../findSwaps';

function computeTotalCost(costs, swaps) {
  return costs.reduce((sum, { swapCost, changeCost }, index) => {
    const isChange = index > 0 && swaps[index] !== swaps[index - 1];
    return sum + (swaps[index] ? swapCost : 0) + (isChange ? changeCost : 0);
  }, 0);
}

test('no other choice of swaps costs less', () => {
  const costArbitrary = fc.integer({ min: -9, max: 9 });
  const costsArbitrary = fc.array(
    fc.record({ swapCost: costArbitrary, changeCost: costArbitrary }),
    { maxLength: 7 },
  );
  const property = fc.property(costsArbitrary, (costs) => {
    const allTotals = Array.from({ length: 2 ** costs.length }, (_, bits) =>
      computeTotalCost(
        costs,
        costs.map((_, index) => Boolean((bits >> index) & 1)),
      ),
    );
    expect(computeTotalCost(costs, findSwaps(costs))).toBe(Math.min(...allTotals));
  });
  fc.assert(property, { seed: 1 });
});
