import fc from 'fast-check';

import { computeVideoLayout, WHOLE_FRAME } from '../videoLayout';

const EPSILON = 1e-6;
const sizes = fc.record({
  width: fc.integer({ min: 100, max: 4_000 }),
  height: fc.integer({ min: 100, max: 4_000 }),
});
const createFraction = (min, max) => fc.integer({ min, max }).map((percent) => percent / 100);
const boxes = fc.record({
  left: createFraction(0, 45),
  top: createFraction(0, 45),
  right: createFraction(50, 100),
  bottom: createFraction(50, 100),
});

function assertLayoutProperty(predicate) {
  fc.assert(
    fc.property(sizes, boxes, sizes, (frameSize, box, viewport) =>
      predicate(computeVideoLayout(frameSize, box, viewport), { frameSize, box, viewport }),
    ),
    { seed: 1 },
  );
}

test('the layout keeps the aspect ratio of any frame', () => {
  assertLayoutProperty((layout, { frameSize }) => {
    expect(layout.width / layout.height).toBeCloseTo(frameSize.width / frameSize.height);
  });
});

test('the kicker’s box is never cropped', () => {
  assertLayoutProperty(({ left, top, width, height }, { box, viewport }) => {
    expect(left + box.left * width).toBeGreaterThan(-EPSILON);
    expect(top + box.top * height).toBeGreaterThan(-EPSILON);
    expect(left + box.right * width).toBeLessThan(viewport.width + EPSILON);
    expect(top + box.bottom * height).toBeLessThan(viewport.height + EPSILON);
  });
});

test('a whole landscape frame is centred in a square viewport', () => {
  const layout = computeVideoLayout({ width: 1600, height: 900 }, WHOLE_FRAME, {
    width: 320,
    height: 320,
  });
  expect(layout).toEqual({ left: 0, top: 70, width: 320, height: 180 });
});

test('a distant kicker does not enlarge the video past the size of a GPU texture', () => {
  const box = { left: 0.49, top: 0.48, right: 0.51, bottom: 0.52 };
  const layout = computeVideoLayout({ width: 720, height: 1280 }, box, { width: 350, height: 400 });
  expect(layout.height).toBe(2_000);
});
