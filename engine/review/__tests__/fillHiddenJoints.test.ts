import { createLandmark } from '../../__tests__/scriptedClip';
import { createSide } from '../../pose/Pose';
import { fillHiddenJoints } from '../fillHiddenJoints';

function createFrame(tMs, y, heatmapPeak) {
  const side = createSide(() => createLandmark(0, y, { heatmapPeak }));
  return { tMs, plant: side, kicking: side };
}

test('a briefly hidden joint moves between its neighbours and keeps its low peak', () => {
  const frames = [createFrame(0, 100, 0.8), createFrame(50, 900, 0.1), createFrame(200, 300, 0.8)];
  expect(fillHiddenJoints(frames)[1].kicking.ankle).toMatchObject({ y: 150, heatmapPeak: 0.1 });
});

test('a joint that is not seen again soon stays at the guess of the model', () => {
  const frames = [createFrame(0, 100, 0.8), createFrame(50, 900, 0.1), createFrame(600, 300, 0.8)];
  expect(fillHiddenJoints(frames)[1].kicking.ankle.y).toBe(900);
});
