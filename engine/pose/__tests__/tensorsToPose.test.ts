import { convertTensorsToPose } from '../tensorsToPose';

const LEFT_ANKLE_INDEX = 27;
const REGION = { center: { x: 500, y: 500 }, sidePx: 512, rotationRad: 0 };

/** The left ankle is at (64, 192) of the 256-pixel input. */
function createTensors(heatmapCell) {
  const landmarks = new Float32Array(39 * 5);
  landmarks.set([64, 192], LEFT_ANKLE_INDEX * 5);
  const heatmap = new Float32Array(64 * 64 * 39).fill(-20);
  if (heatmapCell) heatmap[(heatmapCell.y * 64 + heatmapCell.x) * 39 + LEFT_ANKLE_INDEX] = 5;
  return [landmarks, [1], [], heatmap];
}

function roundPoint({ x, y }) {
  return [Math.round(x), Math.round(y)];
}

test('a landmark without a heatmap peak stays where the model regressed it', () => {
  const { ankle } = convertTensorsToPose(createTensors(), REGION).pose.left;
  expect(roundPoint(ankle)).toEqual([372, 628]);
  expect(ankle.heatmapPeak).toBeCloseTo(0);
});

test('a landmark moves to a heatmap peak near it', () => {
  const { pose } = convertTensorsToPose(createTensors({ x: 18, y: 47 }), REGION);
  expect(roundPoint(pose.left.ankle)).toEqual([388, 620]);
});

test('a rotated region turns the landmark about its centre', () => {
  const { pose } = convertTensorsToPose(createTensors(), { ...REGION, rotationRad: Math.PI / 2 });
  expect(roundPoint(pose.left.ankle)).toEqual([372, 372]);
});

test('the left ankle of a mirrored region is the right ankle of the frame', () => {
  const { pose } = convertTensorsToPose(createTensors(), { ...REGION, isMirrored: true });
  expect(roundPoint(pose.right.ankle)).toEqual([628, 628]);
});
