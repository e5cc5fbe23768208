import type { BallTrack } from '../../../schemas/flight';
import { convertFromContactFrame, convertToContactFrame, listTracerPoints } from '../tracer';

/** The ball rises by half of the frame, while the camera tilts up by a quarter of it. */
const TRACK: BallTrack = {
  path: [
    { tMs: 1000, x: 0.5, y: 0.75 },
    { tMs: 2000, x: 0.5, y: 0.5 },
  ],
  cameraShifts: [
    { tMs: 1000, x: 0, y: 0 },
    { tMs: 2000, x: 0, y: 0.25 },
  ],
  uprights: null,
  scene: { aspectRatio: 0.56, spotScaleM: 6, rollDeg: 0, rollErrorDeg: 1 },
};

const listHeights = (tMs: number) => listTracerPoints(TRACK, tMs).map(({ y }) => y);

test('the tracer is empty before contact', () => {
  expect(listHeights(900)).toEqual([]);
});

test('the tracer ends on the ball between two points of the path', () => {
  expect(listHeights(1500).at(-1)).toBe(0.625);
});

test('the start of the tracer moves with the background', () => {
  expect(listHeights(2000)).toEqual([1, 0.5]);
});

test('a tap on a later frame converts to the frame at contact and back', () => {
  const point = convertToContactFrame(TRACK, { x: 0.25, y: 0.5 }, 2000);

  expect(point).toEqual({ x: 0.25, y: 0.25 });
  expect(convertFromContactFrame(TRACK, point, 2000)).toEqual({ x: 0.25, y: 0.5 });
});
