import {
  ANSWERS,
  KickSimulator,
  createKick,
  createEvidenceGap,
  DISTRIBUTIONS,
  measureRate,
} from './KickSimulator';
import { CHECK_KEYS } from '../../../schemas/terms';
import { analyzeMisses, MISS_RESULTS } from '../missAnalysis';

let simulator;
beforeEach(() => {
  simulator = new KickSimulator();
});

function sampleKicks(kickCount, outcome, { shifts, noiseScale, ...spec } = {}) {
  return Array.from({ length: kickCount }, () =>
    createKick({
      outcome,
      distanceYd: simulator.sampleInteger(25, 40),
      values: simulator.sampleValues(shifts, noiseScale),
      ...spec,
    }),
  );
}

function analyzeMiss(result, ...groups) {
  return analyzeMisses(groups.flat(), ANSWERS).find((analysis) => analysis.result === result);
}

const hasCause = (kicks) => analyzeMisses(kicks, ANSWERS).some((miss) => miss.likelyCause);

describe('with 10 misses and 20 makes, a shift of twice the spread is found in 80% of trials', () => {
  function measureDetectionRate(result, factorKey, otherResults) {
    return measureRate(200, () => {
      const { likelyCause } = analyzeMiss(
        result,
        sampleKicks(20, 'good'),
        sampleKicks(10, result, { shifts: { [factorKey]: -2 } }),
        ...otherResults.map((otherResult) => sampleKicks(10, otherResult)),
      );
      return likelyCause?.factorKey === factorKey;
    });
  }

  test.each([
    ...CHECK_KEYS.map((checkKey) => [checkKey, 'wide_left']),
    ['plant_width', 'wide_right'],
    ['launch_angle', 'short'],
    ['ball_speed', 'short'],
  ])('in %s on %s misses', (factorKey, result) => {
    expect(measureDetectionRate(result, factorKey, [])).toBeGreaterThanOrEqual(0.8);
  });

  test('when the other two misses are compared too', () => {
    const rate = measureDetectionRate('wide_left', 'plant_depth', ['short', 'wide_right']);
    expect(rate).toBeGreaterThanOrEqual(0.8);
  });
});

describe('false causes stay within 5% of trials', () => {
  describe.each(Object.keys(DISTRIBUTIONS))('on shuffled outcomes with %s values', (name) => {
    test.each([
      [8, [8]],
      [20, [10, 10, 10]],
      [80, [8]],
    ])('of %i makes and %j misses', (makeCount, missCounts) => {
      simulator = new KickSimulator(DISTRIBUTIONS[name]);
      const kicks = [
        ...sampleKicks(makeCount, 'good'),
        ...missCounts.flatMap((missCount, index) => sampleKicks(missCount, MISS_RESULTS[index])),
      ];
      const shuffleOutcomes = () =>
        simulator.shuffleItems(kicks).map(({ outcome }, index) => ({ ...kicks[index], outcome }));
      expect(measureRate(400, () => hasCause(shuffleOutcomes()))).toBeLessThanOrEqual(0.05);
    });
  });

  test('when misses vary twice as much as makes', () => {
    const runTrial = () =>
      hasCause([...sampleKicks(40, 'good'), ...sampleKicks(8, 'wide_left', { noiseScale: 2 })]);
    expect(measureRate(1000, runTrial)).toBeLessThanOrEqual(0.05);
  });

  test('when the kicker swings higher from the distances that fall short', () => {
    const sampleKickFrom = (distanceYd) =>
      sampleKicks(1, simulator.sampleOutcome((55 - distanceYd) / 25), {
        distanceYd,
        shifts: { backswing_height: distanceYd / 4 },
      });
    const runTrial = () => {
      const kicks = Array.from({ length: 60 }, (_, index) => sampleKickFrom(25 + (index % 30)));
      return analyzeMiss('short', ...kicks).likelyCause?.factorKey === 'backswing_height';
    };
    expect(measureRate(200, runTrial)).toBeLessThanOrEqual(0.05);
  });
});

test('opposite misses get opposite causes and drills', () => {
  const kicks = [
    ...sampleKicks(20, 'good'),
    ...sampleKicks(10, 'wide_left', { shifts: { contact_trunk_lean: 5 } }),
    ...sampleKicks(10, 'wide_right', { shifts: { contact_trunk_lean: -5 } }),
  ];
  expect(analyzeMisses(kicks, ANSWERS).map(({ likelyCause }) => likelyCause)).toMatchObject([
    { factorKey: 'contact_trunk_lean', side: 'high', drillId: 'tall_chest_kicks' },
    null,
    { factorKey: 'contact_trunk_lean', side: 'low', drillId: 'arm_out_lean' },
  ]);
});

test.each([
  ['an evidence gap', { evidence: createEvidenceGap('plant_depth') }],
  ['an older engine version', { engineVersion: 1 }],
  ['a newer engine version', { engineVersion: 3 }],
  ['another style', { answers: { ...ANSWERS, style: 'straight_on' } }],
  ['another tee height', { answers: { ...ANSWERS, teeHeightIn: 2 } }],
  ['another foot', { answers: { ...ANSWERS, foot: 'left' } }],
])('misses with %s support no cause', (_, spec) => {
  const misses = sampleKicks(10, 'wide_left', { shifts: { plant_depth: 5 }, ...spec });
  expect(analyzeMiss('wide_left', sampleKicks(20, 'good'), misses).likelyCause).toBeNull();
});

test('a steady difference of less than half the typical error is no cause', () => {
  const makes = sampleKicks(20, 'good', { noiseScale: 0.01 });
  const misses = sampleKicks(10, 'wide_left', { noiseScale: 0.01, shifts: { plant_depth: 0.4 } });
  expect(analyzeMiss('wide_left', makes, misses).likelyCause).toBeNull();
});

test('a faster ball is no cause of a short miss', () => {
  const misses = sampleKicks(10, 'short', { shifts: { ball_speed: 5 } });
  expect(analyzeMiss('short', sampleKicks(20, 'good'), misses).likelyCause).toBeNull();
});

test('distance is the cause of short misses from beyond every make', () => {
  const misses = sampleKicks(10, 'short', { distanceYd: 50 });
  const { likelyCause } = analyzeMiss('short', sampleKicks(20, 'good'), misses);
  expect(likelyCause.factorKey).toBe('distance');
});

test('the flight is compared only for short misses', () => {
  const groups = [sampleKicks(8, 'good'), sampleKicks(8, 'wide_left')];
  const { comparisons } = analyzeMiss('wide_left', ...groups);
  expect(comparisons.map(({ factorKey }) => factorKey)).toEqual([...CHECK_KEYS, 'plant_width']);
});

test('unfilmed misses are counted, but bring the comparison no nearer', () => {
  const unfilmedMisses = sampleKicks(4, 'wide_left', { values: null });
  expect(
    analyzeMiss('wide_left', sampleKicks(6, 'good'), sampleKicks(3, 'wide_left'), unfilmedMisses),
  ).toMatchObject({ missCount: 7, requiredCounts: { makeCount: 2, missCount: 5 } });
});
