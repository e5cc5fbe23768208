import fc from 'fast-check';

import { computeBandScale } from '../bandScale';

const band = { min: 20, max: 40 };

test('a value at the top of the band is drawn at the band’s right edge', () => {
  const scale = computeBandScale({ band, measured: 40, tolerance: 5 });
  expect(scale.value).toBeCloseTo(scale.band.left + scale.band.width);
});

test('the error bar of any value stays on the track', () => {
  fc.assert(
    fc.property(fc.integer({ min: -360, max: 360 }), fc.nat(30), (measured, tolerance) => {
      const { left, width } = computeBandScale({ band, measured, tolerance }).tolerance;
      expect(left).toBeGreaterThan(0);
      expect(left + width).toBeLessThan(100);
    }),
    { seed: 1 },
  );
});
