import fc from 'fast-check';

import { applyProposal, createInitialRange, moveHandle, moveRange } from '../trimRange';

const PROPOSAL = { range: { startMs: 4_000, endMs: 7_000 }, contactMs: 6_000 };

test('any sequence of drags leaves a trim of 1 to 10 s inside the clip', () => {
  const drags = fc.array(
    fc.tuple(
      fc.constantFrom('startMs', 'endMs', 'both'),
      fc.integer({ min: -70_000, max: 70_000 }),
    ),
  );
  fc.assert(
    fc.property(fc.double({ min: 1_000, max: 60_000, noNaN: true }), drags, (durationMs, moves) => {
      const { startMs, endMs } = moves.reduce(
        (range, [handle, timeMs]) =>
          handle === 'both'
            ? moveRange(range, timeMs, durationMs)
            : moveHandle(range, handle, timeMs, durationMs),
        createInitialRange(durationMs),
      );
      expect(startMs).toBeGreaterThanOrEqual(0);
      expect(endMs).toBeLessThanOrEqual(durationMs);
      expect(endMs - startMs).toBeGreaterThanOrEqual(1_000);
      expect(endMs - startMs).toBeLessThanOrEqual(10_000);
    }),
    { seed: 1 },
  );
});

test('moving one handle leaves the other in place', () => {
  expect(moveHandle({ startMs: 0, endMs: 8_000 }, 'startMs', 3_000, 60_000)).toEqual({
    startMs: 3_000,
    endMs: 8_000,
  });
});

test('a handle dragged past 10 s pulls the other along', () => {
  expect(moveHandle({ startMs: 0, endMs: 8_000 }, 'endMs', 30_000, 60_000)).toEqual({
    startMs: 20_000,
    endMs: 30_000,
  });
});

test('a clip that is a frame short of 1 s is selected whole', () => {
  expect(moveHandle(createInitialRange(984), 'startMs', 500, 984)).toEqual({
    startMs: 0,
    endMs: 984,
  });
});

describe('applyProposal', () => {
  const range = { startMs: 1_000, endMs: 10_000 };

  test('moves both handles when neither was touched', () => {
    expect(applyProposal(range, [], PROPOSAL)).toEqual(PROPOSAL.range);
  });

  test('does not move a touched handle', () => {
    expect(applyProposal(range, ['startMs'], PROPOSAL)).toEqual({ startMs: 1_000, endMs: 7_000 });
  });

  test('moves nothing when the touched handle excludes the kick', () => {
    const earlierRange = { startMs: 1_000, endMs: 5_500 };
    expect(applyProposal(earlierRange, ['endMs'], PROPOSAL)).toEqual(earlierRange);
  });
});
