import { createViewFrames } from './testScene';
import { DEGREES_PER_RADIAN } from '../../../utils/geometry';
import { listTimesMs } from '../../../utils/timeSeries';
import { CAMERA_DISTANCE, correctPerspective, estimateCamera } from '../camera';

const TIMES_MS = listTimesMs(-900, 300, 33);

/** A pinhole camera's image of a height at `depth` beyond the planted ankle. */
function projectHeight(cameraHeight, height, depth) {
  return cameraHeight + ((height - cameraHeight) * CAMERA_DISTANCE) / (CAMERA_DISTANCE + depth);
}

test.each([0.2, 1, 1.8])('finds a camera height of %f leg lengths from the approach', (height) => {
  const frames = createViewFrames(TIMES_MS, (tMs) => {
    const projectPoint = (y) => [0, projectHeight(height, y, 0.003 * Math.min(0, tMs))];
    return {
      shoulders: projectPoint(1.5),
      plantAnkle: projectPoint(0.05),
      kickingAnkle: projectPoint(0.2),
    };
  });

  expect(Math.abs(estimateCamera(frames).height - height)).toBeLessThan(0.25);
});

test.each([-20, 0, 20])('finds a camera %i degrees off the line from the swing', (azimuthDeg) => {
  const frames = createViewFrames(TIMES_MS, (tMs) => ({
    kickingAnkle: [0.35 + 0.008 * tMs * Math.sin(azimuthDeg / DEGREES_PER_RADIAN), 0],
  }));

  expect(estimateCamera(frames).azimuthRad * DEGREES_PER_RADIAN).toBeCloseTo(azimuthDeg, 0);
});

test('the perspective correction undoes the projection', () => {
  const imageY = projectHeight(1.6, 0.7, -1.1);

  expect(correctPerspective({ height: 1.6, azimuthRad: 0 }, imageY, -1.1)).toBeCloseTo(0.7);
});
