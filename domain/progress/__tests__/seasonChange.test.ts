import {
  KickSimulator,
  createKick,
  createEvidenceGap,
  listBands,
  measureRate,
} from './KickSimulator';
import { computeSigmoid, interpolate } from '../../../utils/statistics';
import { findSeasonChange } from '../seasonChange';

let simulator;
beforeEach(() => {
  simulator = new KickSimulator();
});

/** Newest first. `progress` runs from 0 on the first day to 1 on the last. */
function createSeason(getSpec, { dayCount = 6, kicksPerDay = 25 } = {}) {
  return Array.from({ length: dayCount * kicksPerDay }, (_, index) => {
    const dayIndex = Math.floor(index / kicksPerDay);
    const spec = getSpec({ index, dayIndex, progress: dayIndex / (dayCount - 1) });
    return createKick({ dayIndex, ...spec });
  }).reverse();
}

const hasClaim = (kicks) => typeof findSeasonChange(kicks) === 'object';
function hasMakeRateClaim(kicks, expectedDirection) {
  const { metric, direction } = findSeasonChange(kicks);
  return metric === 'make_rate' && direction === expectedDirection;
}

const sampleImprovingKick = ({ progress }) => ({
  outcome: simulator.sampleOutcome(interpolate(0.36, 0.76, progress)),
  distanceYd: simulator.sampleInteger(25, 40),
  score: 70 + 10 * simulator.sampleNoise(),
});

/** The kicker makes half of the kicks from `rangeYd`. */
function sampleKickFrom(meanDistanceYd, rangeYd = 40) {
  const distanceYd = Math.round(meanDistanceYd) + simulator.sampleInteger(-7, 7);
  const outcome = simulator.sampleOutcome(computeSigmoid((rangeYd - distanceYd) / 5));
  return { distanceYd, outcome };
}

describe('detection rates', () => {
  test.each([
    { dayCount: 6, kicksPerDay: 25 },
    { dayCount: 10, kicksPerDay: 15 },
    { dayCount: 15, kicksPerDay: 10 },
  ])('36% to 76% made over $dayCount days of $kicksPerDay is found in 80% of trials', (size) => {
    const runTrial = () => hasMakeRateClaim(createSeason(sampleImprovingKick, size), 'up');
    expect(measureRate(500, runTrial)).toBeGreaterThanOrEqual(0.8);
  });

  test('a score that rises by twice its spread is found in 80% of trials', () => {
    const getSpec = ({ progress }) => ({
      score: 60 + 20 * progress + 10 * simulator.sampleNoise(),
    });
    const runTrial = () =>
      findSeasonChange(createSeason(getSpec, { dayCount: 10, kicksPerDay: 15 })).metric === 'score';
    expect(measureRate(200, runTrial)).toBeGreaterThanOrEqual(0.8);
  });
});

describe('false claims stay within 5% of trials', () => {
  test.each([
    { dayCount: 4, kicksPerDay: 8 },
    { dayCount: 6, kicksPerDay: 25 },
    { dayCount: 30, kicksPerDay: 5 },
  ])('on shuffles of an improving history of $dayCount days of $kicksPerDay', (size) => {
    const kickCount = size.dayCount * size.kicksPerDay;
    const specs = Array.from({ length: kickCount }, (_, index) =>
      sampleImprovingKick({ progress: index / kickCount }),
    );
    const runTrial = () => {
      const shuffledSpecs = simulator.shuffleItems(specs);
      return hasClaim(createSeason(({ index }) => shuffledSpecs[index], size));
    };
    expect(measureRate(1500, runTrial)).toBeLessThanOrEqual(0.05);
  });

  test('when an unchanged kicker moves back from 25 to 45 yards', () => {
    const getSpec = ({ progress }) => sampleKickFrom(interpolate(25, 45, progress));
    const runTrial = () => findSeasonChange(createSeason(getSpec)).metric === 'make_rate';
    expect(measureRate(500, runTrial)).toBeLessThanOrEqual(0.05);
  });

  test('when the camera’s position shifts each day’s scores', () => {
    const runTrial = () => {
      const dayShifts = Array.from({ length: 6 }, () => 6 * simulator.sampleNoise());
      const sampleScore = (dayIndex) => 70 + dayShifts[dayIndex] + 5 * simulator.sampleNoise();
      return hasClaim(createSeason(({ dayIndex }) => ({ score: sampleScore(dayIndex) })));
    };
    expect(measureRate(200, runTrial)).toBeLessThanOrEqual(0.05);
  });
});

/** Each day has exactly `9 + 2 * dayIndex` makes of 25. */
const getRisingOutcome = ({ index, dayIndex }) => ({
  outcome: index % 25 < 9 + 2 * dayIndex ? 'good' : 'wide_left',
});

test('a change gives the make rates of the first and the last third', () => {
  expect(findSeasonChange(createSeason(getRisingOutcome))).toEqual({
    metric: 'make_rate',
    direction: 'up',
    startDate: '2026-08-03',
    values: { before: 40, after: 72 },
  });
});

test('outcomes without a spot support a change', () => {
  const season = createSeason((kick) => ({ ...getRisingOutcome(kick), distanceYd: null }));
  expect(hasMakeRateClaim(season, 'up')).toBe(true);
});

test('a make rate that falls at the same distance is reported', () => {
  const getSpec = ({ index, dayIndex }) => getRisingOutcome({ index, dayIndex: 5 - dayIndex });
  expect(hasMakeRateClaim(createSeason(getSpec), 'down')).toBe(true);
});

test('a make rate that falls as the distance grows reads as a change of distance', () => {
  const season = createSeason(({ index, dayIndex }) => ({
    ...getRisingOutcome({ index, dayIndex: 5 - dayIndex }),
    distanceYd: 25 + 4 * dayIndex,
  }));
  expect(findSeasonChange(season)).toMatchObject({
    metric: 'distance',
    values: { before: 27, after: 43 },
  });
});

test('a score that falls as the distance grows reads as a change of distance', () => {
  const season = createSeason(({ index, dayIndex }) => ({
    outcome: 'good',
    distanceYd: 25 + 4 * dayIndex,
    score: 85 - 3 * dayIndex + (index % 5),
  }));
  expect(findSeasonChange(season).metric).toBe('distance');
});

test('an improvement that longer distances hide is reported without the raw rates', () => {
  const getSpec = ({ progress }) => sampleKickFrom(30 + 12 * progress, 30 + 12 * progress);
  expect(findSeasonChange(createSeason(getSpec, { dayCount: 20 }))).toMatchObject({
    metric: 'make_rate',
    direction: 'up',
    values: null,
  });
});

test('scores that vary less read as a change of consistency', () => {
  const getSpec = ({ index, progress }) => ({ score: 70 + (-1) ** index * (14 - 10 * progress) });
  expect(findSeasonChange(createSeason(getSpec))).toMatchObject({
    metric: 'score_spread',
    direction: 'down',
  });
});

describe('scores that fall by 20 points halfway', () => {
  const findChange = (laterSpec) =>
    findSeasonChange(
      createSeason(
        ({ index, progress }) =>
          progress < 0.5 ? { score: 85 + (index % 5) } : { score: 65 + (index % 5), ...laterSpec },
        { dayCount: 20 },
      ),
    );

  test('read as a change of form', () => {
    expect(findChange({})).toMatchObject({ metric: 'score', values: { before: 87, after: 67 } });
  });

  test.each([
    ['a new level', { checks: listBands({ level: 'college' }) }],
    ['a new style', { checks: listBands({ style: 'straight_on' }) }],
    ['a new tee height', { checks: listBands({ teeHeightIn: 2 }) }],
    ['a new engine version', { engineVersion: 3 }],
    ['an evidence gap', { evidence: createEvidenceGap('follow_through_height') }],
  ])('read as no change with %s', (_, laterSpec) => {
    expect(findChange(laterSpec)).toBe('no_change');
  });
});

test('kicks more than 26 weeks before the newest are not part of the season', () => {
  const lastYear = createSeason(() => ({ outcome: 'short' }));
  const thisYear = createSeason(({ dayIndex }) => ({ outcome: 'good', dayIndex: 300 + dayIndex }));
  expect(findSeasonChange([...thisYear, ...lastYear])).toBe('no_change');
});

test.each([
  { dayCount: 0, kicksPerDay: 0 },
  { dayCount: 2, kicksPerDay: 25 },
  { dayCount: 3, kicksPerDay: 9 },
])('$dayCount days of $kicksPerDay kicks are too few', (size) => {
  expect(findSeasonChange(createSeason(sampleImprovingKick, size))).toBe('too_few_kicks');
});
