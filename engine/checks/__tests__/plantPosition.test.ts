import { createViewFrames } from './testScene';
import { CAMERA_DISTANCE } from '../camera';
import { ANKLE_HEIGHT } from '../kickView';
import { estimatePlantPosition } from '../plantPosition';

function estimateFromImage({ depth, width = 0.42, azimuthRad = 0, height = 1.7, confidence = 1 }) {
  const [sin, cos] = [Math.sin(azimuthRad), Math.cos(azimuthRad)];
  const rise = (-(width * sin + depth * cos) * (height + ANKLE_HEIGHT)) / CAMERA_DISTANCE;
  const ball = { x: width * cos - depth * sin, y: rise - ANKLE_HEIGHT, confidence };
  const frames = createViewFrames([0], () => ({ kickingToe: [ball.x, rise] }));
  return estimatePlantPosition(frames, { height, azimuthRad }, ball);
}

test.each([-0.35, 0, 0.35])(
  'finds the depth from a camera %f radians off the line',
  (azimuthRad) => {
    expect(estimateFromImage({ depth: -0.2, azimuthRad }).depth).toBeCloseTo(-0.2, 1);
    expect(estimateFromImage({ depth: 0.2, azimuthRad }).depth).toBeCloseTo(0.2, 1);
  },
);

test.each([0.25, 0.6])('finds a width of %f leg lengths', (width) => {
  expect(estimateFromImage({ depth: 0, width }).width).toBeCloseTo(width, 1);
});

test('the kicking toe gives the side of the depth when the ball is not found', () => {
  expect(estimateFromImage({ depth: -0.2, confidence: 0 }).depth).toBeLessThan(-0.05);
  expect(estimateFromImage({ depth: 0.2, confidence: 0 }).depth).toBeGreaterThan(0.05);
});

test('a camera on the ground, which cannot see depth, gives a level plant', () => {
  expect(estimateFromImage({ depth: -0.3, height: 0 }).depth).toBeCloseTo(0, 1);
});
