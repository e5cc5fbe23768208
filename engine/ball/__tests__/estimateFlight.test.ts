import fc from 'fast-check';

import { CROPPED_TO_3_BY_4, LETTERBOXED, simulateKick } from '../../../dev/flight/simulateKick';
import { POST_WIDTHS_M } from '../../../domain/flight/goalPosts';
import { flightSchema } from '../../../schemas/flight';
import { computeMean } from '../../../utils/statistics';
import { estimateFlight } from '../estimateFlight';

const KICK_COUNT = 12;

const addSensors = ({ track, camera }) => ({ ...track, scene: { ...track.scene, ...camera } });

function estimateKicks(conditions, estimate = ({ track }) => estimateFlight(track)) {
  return Array.from({ length: KICK_COUNT }, (_, seed) => {
    const kick = simulateKick(seed, conditions);
    return { truth: kick.truth, flight: estimate(kick) };
  });
}

function listErrors(kicks, key) {
  const givenKicks = kicks.filter(({ flight }) => flight[key] !== null);
  return givenKicks.map(({ flight, truth }) => Math.abs(flight[key] - truth[key]));
}

function expectMeanError(kicks, key, maxError) {
  const errors = listErrors(kicks, key);
  expect(errors.length).toBeGreaterThan(0.7 * KICK_COUNT);
  expect(computeMean(errors)).toBeLessThan(maxError);
}

describe.each([
  ['calm air', {}, 1.8],
  ['a tailwind, with the lift of filmed kicks', { liftPerM: 0.012, tailwindMps: 4 }, 1.8],
  ['wind and drag unlike the model', { dragPerM: 0.018, tailwindMps: -4, crosswindMps: 5 }, 2.5],
])('in %s', (_, conditions, maxSpeedErrorMps) => {
  const kicks = estimateKicks(conditions);

  test.each([
    ['directionDeg', 0.7],
    ['launchAngleDeg', 2.5],
    ['speedMps', maxSpeedErrorMps],
    ['distanceYd', 3],
    ['goodFromYd', 3.5],
  ])('%s errs by less than %d', (key, maxError) => expectMeanError(kicks, key, maxError));

  test('most kicks that reach the posts are called, and each call is right', () => {
    const calledKicks = kicks.filter(({ flight }) => flight.result !== null);
    const longKicks = kicks.filter(({ truth }) => truth.result !== 'short');
    expect(calledKicks.length).toBeGreaterThan(longKicks.length / 2);
    calledKicks.forEach(({ flight, truth }) => expect(flight.result).toBe(truth.result));
  });
});

test('a measured lens and pitch tighten the launch angle', () => {
  const kicks = estimateKicks({}, (kick) => estimateFlight(addSensors(kick)));
  expectMeanError(kicks, 'launchAngleDeg', 0.6);
});

test('a 2x zoom withholds the launch angle and keeps the call', () => {
  const kicks = estimateKicks({ zoom: 2 });
  const correctKicks = kicks.filter(({ flight, truth }) => flight.result === truth.result);
  expect(kicks.filter(({ flight }) => flight.launchAngleDeg !== null)).toEqual([]);
  expect(correctKicks.length).toBeGreaterThan(KICK_COUNT / 2);
});

test('a frame shape that shows a crop withholds the launch angle', () => {
  expect(listErrors(estimateKicks(CROPPED_TO_3_BY_4), 'launchAngleDeg')).toEqual([]);
});

test('the lens is judged by the picture inside any padding', () => {
  expectMeanError(estimateKicks(LETTERBOXED), 'launchAngleDeg', 2.5);
});

test("the user's distance reveals a zoom, and restores the launch angle", () => {
  const kicks = estimateKicks({ zoom: 2 }, ({ track, truth: { distanceYd } }) =>
    estimateFlight(track, { distanceYd }),
  );
  expectMeanError(kicks, 'launchAngleDeg', 1);
});

test("the user's distance replaces the estimate", () => {
  const { track, truth } = simulateKick(1);
  const distanceYd = truth.distanceYd + 3;
  expect(estimateFlight(track, { distanceYd }).distanceYd).toBe(distanceYd);
});

test.each([{ level: 'youth' }, { heightIn: 56 }])(
  "%j cuts the error of a child's speed",
  (options) => {
    const kicks = estimateKicks({ kickerSize: 0.8 }, ({ track }) => estimateFlight(track, options));
    const errorsAsAdult = listErrors(estimateKicks({ kickerSize: 0.8 }), 'speedMps');
    expectMeanError(kicks, 'speedMps', computeMean(errorsAsAdult) / 2);
  },
);

test('the post width scales the distance', () => {
  const postWidthM = POST_WIDTHS_M.college;
  const kicks = estimateKicks({ postWidthM }, ({ track }) => estimateFlight(track, { postWidthM }));
  expectMeanError(kicks, 'distanceYd', 3);
});

test('posts that are narrower than the setting turn no good kick into a short one', () => {
  const goodKicks = estimateKicks({ postWidthM: POST_WIDTHS_M.college }).filter(
    ({ truth }) => truth.result === 'good',
  );
  expect(goodKicks.map(({ flight }) => flight.result)).not.toContain('short');
});

test('without uprights there is no direction, distance, crossing or result', () => {
  const flight = estimateFlight({ ...addSensors(simulateKick(1)), uprights: null });
  expect(flight).toMatchObject({
    directionDeg: null,
    distanceYd: null,
    crossingM: null,
    result: null,
    speedMps: expect.any(Number),
  });
});

test('uprights that were tapped in either order give one flight', () => {
  const { track } = simulateKick(1);
  const uprights = { left: track.uprights.right, right: track.uprights.left };
  expect(estimateFlight({ ...track, uprights: null }, { uprights })).toEqual(
    estimateFlight(track, { uprights: track.uprights }),
  );
});

test.each([
  ['one point', { left: { x: 0.5, y: 0.4 }, right: { x: 0.5, y: 0.4 } }],
  ['opposite corners of the frame', { left: { x: 0, y: 0 }, right: { x: 1, y: 1 } }],
])('taps on %s give a valid flight with no result', (_, uprights) => {
  const flight = estimateFlight(simulateKick(1).track, { uprights });
  expect(flightSchema.parse(flight).result).toBeNull();
});

test('a path that no ball can fly gives no number', () => {
  const { track } = simulateKick(1);
  const path = track.path.map((point, index) => ({ ...point, x: point.x + 0.05 * (index % 2) }));
  expect(new Set(Object.values(estimateFlight({ ...track, path })))).toEqual(new Set([null]));
});

test('any taps and distance give a flight that can be stored', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const point = fc.record({ x: fraction, y: fraction });
  const options = fc.record({
    uprights: fc.record({ left: point, right: point }),
    distanceYd: fc.integer({ min: 10, max: 70 }),
  });
  const { track } = simulateKick(1);
  fc.assert(
    fc.property(options, (value) => flightSchema.safeParse(estimateFlight(track, value)).success),
    { seed: 1, numRuns: 30 },
  );
});
