import {
  BALL_BASE,
  BROWN,
  createPaintedSource,
  createTrueKick,
  GRASS,
  isInEllipse,
  paintFootball,
} from './testScene';
import { computeDistance } from '../../../utils/geometry';
import { findBall } from '../findBall';
import { createKickView } from '../kickView';

const WHITE = [240, 240, 240];
const SHADOW = GRASS.map((level) => 0.6 * level);
const VIEW = createKickView(createTrueKick());

function findPaintedBall(getColor, options) {
  return findBall(VIEW, createPaintedSource(getColor, options).frameSource);
}

test.each([
  ['a brown football', paintFootball],
  [
    'a round white ball',
    (x, y, isBefore) => (isBefore && isInEllipse(x, y, BALL_BASE, 45, 45) ? WHITE : GRASS),
  ],
  [
    'a football in washed-out colours',
    (...pixel) => paintFootball(...pixel).map((level) => 90 + 0.35 * level),
  ],
  [
    'a football on a yard line',
    (x, y, isBefore) => {
      const color = paintFootball(x, y, isBefore);
      return color === GRASS && Math.abs(y - BALL_BASE.y) < 4 ? WHITE : color;
    },
  ],
  [
    'a football beside a kneeling holder',
    (x, y, isBefore) => {
      const isHolder = x > BALL_BASE.x + 30 && x < BALL_BASE.x + 65 && y < BALL_BASE.y + 10;
      return isHolder ? WHITE : paintFootball(x, y, isBefore);
    },
  ],
  [
    'the tee under a football',
    (x, y, isBefore) => {
      const isTee = Math.abs(x - BALL_BASE.x) < 12 && y < BALL_BASE.y && y > BALL_BASE.y - 10;
      return isTee ? [10, 10, 10] : paintFootball(x, y + 10, isBefore);
    },
  ],
])('finds the base of %s within 5 px', async (_, getColor) => {
  const ball = await findPaintedBall(getColor);

  expect(computeDistance(VIEW.toPixel(ball), BALL_BASE)).toBeLessThan(5);
  expect(ball.confidence).toBe(1);
});

test.each([
  ['bare grass', () => GRASS],
  ['black frames', () => [0, 0, 0]],
  ['a ball that stays where it is', (x, y) => paintFootball(x, y, true)],
  ['a passing shadow', (...pixel) => (paintFootball(...pixel) === BROWN ? SHADOW : GRASS)],
])('has no confidence in %s', async (_, getColor) => {
  expect((await findPaintedBall(getColor)).confidence).toBe(0);
});

test.each(['BGRA', 'ARGB', 'ABGR'])('reads %s pixels as it reads RGBA', async (channelOrder) => {
  expect(await findPaintedBall(paintFootball, { channelOrder })).toEqual(
    await findPaintedBall(paintFootball),
  );
});

test.each([
  ['just beyond the ball', BALL_BASE.x + 40, 1],
  ['at the plant foot', VIEW.toPixel({ x: 0, y: 0 }).x, 0],
])('reads only inside a frame that ends %s', async (_, width, confidence) => {
  const ball = await findPaintedBall(paintFootball, { frameSize: { width, height: 1280 } });

  expect(ball.confidence).toBe(confidence);
});
