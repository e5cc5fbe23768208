import {
  BROWN,
  CONTACT_MS,
  createBall,
  createPaintedClip,
  createRod,
  GOAL_DISTANCE_M,
  listGoalRods,
  locateKickedBall,
  measureErrorPx,
  projectPoint,
  WHITE,
  YELLOW,
} from './paintedClip';
import { convertToContactFrame } from '../../../domain/flight/tracer';
import { ballTrackSchema } from '../../../schemas/flight';
import { CancelledError } from '../../../utils/cancellation';
import { clamp } from '../../../utils/clamp';
import { computeDistance } from '../../../utils/geometry';
import { followBall, isBallMissing } from '../followBall';

const RESTING_BALL = createBall([0, 0.11, 0]);
const BLACK = [20, 20, 20];

async function followPaintedBall(script, options) {
  const { kick, camera, frameSource, counts } = createPaintedClip(script);
  return { ...(await followBall(kick, camera, frameSource, options)), counts };
}

const addKickedBall = (shapes) => (tMs) => [...shapes, createBall(locateKickedBall(tMs))];
const listFlyingBall = (tMs) => (tMs > CONTACT_MS ? addKickedBall([])(tMs) : []);
const showUntilContact = (shape) => (tMs) => (tMs < CONTACT_MS ? [shape] : []);

function expectPathOnBall(track, locateBall = locateKickedBall) {
  const errorsPx = track.path
    .slice(1)
    .map((point) =>
      measureErrorPx(convertToContactFrame(track, point, point.tMs), locateBall(point.tMs)),
    );
  expect(Math.max(...errorsPx)).toBeLessThan(4);
  expect(track.path.at(-1).tMs).toBeGreaterThanOrEqual(CONTACT_MS + 2000);
}

describe('a kick through yellow posts', () => {
  let ball;
  beforeAll(async () => {
    ball = await followPaintedBall();
  });

  test('has a path on the ball', () => expectPathOnBall(ballTrackSchema.parse(ball.ballTrack)));

  test('has the base of the ball at rest', () => {
    expect(computeDistance(ball.base, projectPoint([0, 0, 0]))).toBeLessThan(4);
  });

  test('is good, a metre right of the middle', () => {
    expect(ball.flight).toMatchObject({ result: 'good', crossingM: { x: expect.closeTo(1, 0.5) } });
  });

  test('decodes at most 16 frames, four at a time, and releases them', () => {
    expect(ball.counts.decoded).toBeLessThanOrEqual(16);
    expect(ball.counts).toMatchObject({ maxAlive: 4, alive: 0 });
  });
});

test.each([
  ['the uprights are searched for in vain', addKickedBall([]), false],
  ['the ball of a punt flies from an empty spot', listFlyingBall, true],
])('at most 16 frames are decoded when %s', async (_, listShapes, hasEmptyLaunchSpot) => {
  const ball = await followPaintedBall({ listShapes, durationMs: 4300 }, { testsLaunchSpot: true });
  expect(ball).toMatchObject({ hasEmptyLaunchSpot, ballTrack: { uprights: null } });
  expect(ball.counts.decoded).toBeLessThanOrEqual(16);
});

describe('the path', () => {
  test('stays on the ball while the camera tilts up after it', async () => {
    const getShift = (tMs) => ({ x: 0, y: clamp(0.5 * (tMs - CONTACT_MS), 0, 300) });
    const locateHighBall = (tMs) => locateKickedBall(tMs, 18);
    const listShapes = (tMs) => [createBall(locateHighBall(tMs))];
    expectPathOnBall((await followPaintedBall({ getShift, listShapes })).ballTrack, locateHighBall);
  });

  test('resumes when the ball comes back from above the frame', async () => {
    const getShift = (tMs) => ({ x: 0, y: -clamp(0.5 * (tMs - CONTACT_MS), 0, 100) });
    expectPathOnBall((await followPaintedBall({ getShift })).ballTrack);
  });

  test('ignores a tee that flies after the ball', async () => {
    function locateTee(tMs) {
      const flightS = Math.max(0, tMs - CONTACT_MS) / 1000;
      return [2 * flightS, Math.max(0, 4 * flightS - 4.9 * flightS ** 2), 5 * flightS];
    }
    const listShapes = (tMs) =>
      addKickedBall([{ ...createBall(locateTee(tMs), BLACK), radiusM: 0.07 }])(tMs);
    expectPathOnBall((await followPaintedBall({ listShapes })).ballTrack);
  });

  test('does not follow a distant player when the ball is unseen', async () => {
    const listShapes = (tMs) => [
      { ...createBall([(tMs - CONTACT_MS) / 250, 1, 15], WHITE), radiusM: 0.2 },
    ];
    expect((await followPaintedBall({ listShapes })).ballTrack).toBeNull();
  });

  test('ends where a net stops the ball, with no result', async () => {
    const netMs = CONTACT_MS + 420;
    function locateNettedBall(tMs) {
      const [x, y, z] = locateKickedBall(Math.min(tMs, netMs));
      return [x, Math.max(0.11, y - 4.9 * (Math.max(0, tMs - netMs) / 1000) ** 2), z];
    }
    const listShapes = (tMs) => [...listGoalRods(), createBall(locateNettedBall(tMs))];
    const { ballTrack, flight } = await followPaintedBall({ listShapes });
    expect(Math.abs(ballTrack.path.at(-1).tMs - netMs)).toBeLessThan(70);
    expect(flight.result).toBeNull();
  });

  test('is the same for any order of channels', async () => {
    const [first, second] = await Promise.all(
      ['RGBA', 'ABGR'].map((channelOrder) => followPaintedBall({ channelOrder })),
    );
    expect(second.ballTrack).toEqual(first.ballTrack);
  });
});

describe('the uprights', () => {
  test.each([
    ['yellow', YELLOW, 0],
    ['white', WHITE, 0],
    ['partly outside the frame', WHITE, 8],
  ])('are found when %s', async (_, color, centerX) => {
    const { ballTrack } = await followPaintedBall({
      listShapes: addKickedBall(listGoalRods(color, centerX)),
    });
    const { left, right } = ballTrack.uprights;
    expect(measureErrorPx(left, [centerX - 3.556, 3.048, GOAL_DISTANCE_M])).toBeLessThan(2);
    expect(measureErrorPx(right, [centerX + 3.556, 3.048, GOAL_DISTANCE_M])).toBeLessThan(2);
  });

  const listPoles = (xs, heightM) => xs.map((x) => createRod([x, 0], [x, heightM], WHITE));
  const listBars = (halfWidthM, heightsM) =>
    heightsM.map((y) => createRod([-halfWidthM, y], [halfWidthM, y], WHITE));
  const soccerGoal = [...listPoles([-3.66, 3.66], 2.44), ...listBars(3.66, [0, 2.44])];

  test.each([
    ['a soccer goal', soccerGoal],
    ['light poles behind a soccer goal', [...soccerGoal, ...listPoles([-2.2, 2.4], 10)]],
    [
      'poles in line with the posts of a soccer goal',
      [...soccerGoal, ...listPoles([-3.66, 3.66], 10)],
    ],
    [
      'the far goal of another field',
      listGoalRods()
        .map(({ from, to }) => createRod(from, to, YELLOW, 120))
        .map((rod) => ({ ...rod, radiusM: 0.2 })),
    ],
    ['a square frame', [...listPoles([-2, 2], 4), ...listBars(2, [0, 4])]],
  ])('are not found in %s', async (_, rods) => {
    const { ballTrack } = await followPaintedBall({ listShapes: addKickedBall(rods) });
    expect(ballTrack.uprights).toBeNull();
  });
});

describe.each([
  ['followBall', async (...inputs) => (await followBall(...inputs)).isMissing],
  ['isBallMissing', isBallMissing],
])('%s', (_, judgeClip) => {
  function judgeScript(script) {
    const { kick, camera, frameSource } = createPaintedClip({ listShapes: () => [], ...script });
    return judgeClip(kick, camera, frameSource);
  }

  const YARD_LINE = { from: [-2, 0.11, 0], to: [2, 0.11, 0], radiusM: 0.06, color: WHITE };
  const SHADOW = { ...RESTING_BALL, color: [25, 45, 20] };

  test.each([
    ['the spot is bare', {}],
    [
      'a shadow, a yard line and a leg pass over the spot in turn',
      {
        listShapes: (tMs) => showUntilContact(tMs < CONTACT_MS - 330 ? SHADOW : YARD_LINE)(tMs),
        getKickingLegX: (tMs) => (tMs > CONTACT_MS - 200 ? 0 : -0.5),
      },
    ],
    ['the ball stays on its spot', { listShapes: () => [RESTING_BALL] }],
  ])('finds the ball missing when %s', async (__, script) => {
    expect(await judgeScript(script)).toBe(true);
  });

  const listDriftingBall = (tMs) =>
    showUntilContact(createBall([(tMs - CONTACT_MS + 130) / 800, 0.11, 0], BROWN))(tMs);

  test.each([
    ['its flight is unseen', { listShapes: showUntilContact(RESTING_BALL) }],
    ['it is as dark as a shadow', { listShapes: showUntilContact(SHADOW) }],
    ['the camera walks past it', { listShapes: listDriftingBall }],
    ['only its flight shows', { listShapes: listFlyingBall }],
    [
      'the camera pans fast',
      { getShift: (tMs) => ({ x: clamp(0.2 * (tMs - CONTACT_MS), -100, 100), y: 0 }) },
    ],
    ['the kicker hides the spot', { getKickingLegX: () => 0 }],
    ['the picture is dark', { gain: 0.2 }],
    ['the clip ends at contact', { durationMs: CONTACT_MS + 20 }],
  ])('does not find the ball missing when %s', async (__, script) => {
    expect(await judgeScript(script)).toBe(false);
  });
});

test('a cancellation rejects', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onFrameRead: () => controller.abort() };
  await expect(followPaintedBall({}, options)).rejects.toThrow(CancelledError);
});
