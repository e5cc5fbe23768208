import fc from 'fast-check';

import { CancelledError } from '../../../utils/cancellation';
import {
  createScriptedClip,
  FRAME_SIZE,
  getKickPose,
  shiftPose,
  TRUE_EVENTS_MS,
} from '../../__tests__/scriptedClip';
import { proposeTrim } from '../proposeTrim';
import { scanForKicks } from '../scanForKicks';

const PERIOD_MS = 5130;

function createPracticeClip(durationMs) {
  return createScriptedClip({ listPoses: (tMs) => [getKickPose(tMs % PERIOD_MS)], durationMs });
}

describe('a recording of six kicks', () => {
  const { poseEstimator, frameSource, counts } = createPracticeClip(6 * PERIOD_MS);
  const onKickFound = jest.fn();
  let kicks;
  beforeAll(async () => {
    kicks = await scanForKicks(poseEstimator, frameSource, { onKickFound });
  });

  test('gives each kick once, within 100 ms', () => {
    const errorsMs = kicks.map(({ contactMs }, index) =>
      Math.abs(contactMs - index * PERIOD_MS - TRUE_EVENTS_MS.contact),
    );
    expect(errorsMs).toHaveLength(6);
    expect(Math.max(...errorsMs)).toBeLessThan(100);
  });

  test('reports the kicks in time order as it goes', () => {
    expect(onKickFound.mock.calls.flat()).toEqual(kicks);
  });

  test('decodes at most six frames a second and four for each ball, four at a time', () => {
    expect(counts.decoded).toBeLessThanOrEqual((6 * 6 * PERIOD_MS) / 1000 + 4 * 6);
    expect(counts).toMatchObject({ maxAlive: 4, alive: 0 });
  });
});

test.each([
  ['an empty field', () => []],
  ['approaches that stop short of the ball', (tMs) => [getKickPose(Math.min(tMs % 2000, 750))]],
])('a recording of %s has no kicks', async (_, listPoses) => {
  const { poseEstimator, frameSource } = createScriptedClip({ listPoses, durationMs: 8000 });
  expect(await scanForKicks(poseEstimator, frameSource)).toEqual([]);
});

test('a proposed trim starts once the whole kicker is in frame', async () => {
  const { left, right } = getKickPose(0);
  const croppingOffsetPx = FRAME_SIZE.height - Math.max(left.ankle.y, right.ankle.y) + 10;
  const listPoses = (tMs) => [
    shiftPose(getKickPose(tMs - 3000), 0, croppingOffsetPx - (tMs < 2990 ? 0 : 50)),
  ];
  const { poseEstimator, frameSource } = createScriptedClip({ listPoses, durationMs: 8000 });
  const [{ range }] = await scanForKicks(poseEstimator, frameSource);
  expect(range.startMs).toBeCloseTo(3000, -1);
});

test('an aborted scan decodes no further', async () => {
  const { poseEstimator, frameSource, counts } = createPracticeClip(60_000);
  const controller = new AbortController();
  let countAtAbort;
  function onKickFound() {
    countAtAbort = counts.decoded;
    controller.abort();
  }
  const options = { signal: controller.signal, onKickFound };
  await expect(scanForKicks(poseEstimator, frameSource, options)).rejects.toThrow(CancelledError);
  expect(counts.decoded).toBe(countAtAbort);
});

test('a proposed trim lasts 1 to 5.2 s, lies inside the clip and holds contact', () => {
  const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
  const fractionsArbitrary = fc.array(fractionArbitrary, { minLength: 3, maxLength: 3 });
  const property = fc.property(
    fc.integer({ min: 1000, max: 60_000 }),
    fractionsArbitrary,
    (durationMs, fractions) => {
      const [firstMs, contactMs, lastMs] = fractions
        .map((fraction) => fraction * durationMs)
        .sort((a, b) => a - b);
      const track = [firstMs, lastMs].map((tMs) => ({
        tMs,
        pose: getKickPose(0),
        region: { sidePx: 600 },
      }));
      const limits = {
        previousContactMs: -Infinity,
        nextContactMs: Infinity,
        clipEndMs: durationMs,
      };
      const { startMs, endMs } = proposeTrim({ track, match: { contactMs } }, FRAME_SIZE, limits);
      const timesMs = [0, startMs, contactMs, endMs, durationMs];
      expect(timesMs).toEqual([...timesMs].sort((a, b) => a - b));
      expect(endMs - startMs).toBeGreaterThanOrEqual(1000);
      expect(endMs - startMs).toBeLessThanOrEqual(5200);
    },
  );
  fc.assert(property, { seed: 1 });
});
