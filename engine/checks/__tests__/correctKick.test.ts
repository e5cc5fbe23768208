import { computeDistance } from '../../../utils/geometry';
import { listTimesMs } from '../../../utils/timeSeries';
import { addCandidates, getKickPose, TRUE_EVENTS_MS } from '../../__tests__/scriptedClip';
import { MIN_SEEN_HEATMAP_PEAK } from '../../pose/Pose';
import { correctKick } from '../correctKick';

/** A twentieth of the sample's leg. */
const MAX_ERROR_PX = 10;
const TIMES_MS = listTimesMs(0, 1800, 1000 / 30);
const UPSWING_INDEX = TIMES_MS.findIndex((tMs) => tMs > TRUE_EVENTS_MS.contact + 100);
const UPSWING_POSE = getKickPose(TIMES_MS[UPSWING_INDEX]);

/** The sample clip's exact joints, with `upswingPose` in one frame after contact. */
function correctFrames(upswingPose = UPSWING_POSE) {
  const frames = TIMES_MS.map((tMs, frameIndex) => {
    const pose = addCandidates(frameIndex === UPSWING_INDEX ? upswingPose : getKickPose(tMs));
    return { ...pose, frameIndex, tMs, plant: pose.left, kicking: pose.right };
  });
  return correctKick({ foot: 'right', eventsMs: TRUE_EVENTS_MS, frames }).frames;
}

function drawKickingFootOnPlantFoot({ left, right, nose }) {
  const { ankle, heel, foot_index } = left;
  return { nose, left, right: { ...right, ankle, heel, foot_index } };
}

test('legs that the model drew correctly stay where they are', () => {
  const errorsPx = correctFrames().flatMap(({ tMs, plant, kicking }) =>
    ['knee', 'ankle', 'foot_index'].flatMap((joint) => [
      computeDistance(plant[joint], getKickPose(tMs).left[joint]),
      computeDistance(kicking[joint], getKickPose(tMs).right[joint]),
    ]),
  );
  expect(Math.max(...errorsPx)).toBeLessThan(MAX_ERROR_PX);
});

describe('a kicking foot that is drawn on the plant foot', () => {
  const pose = drawKickingFootOnPlantFoot(UPSWING_POSE);
  const faintAnkle = { ...UPSWING_POSE.right.ankle, heatmapPeak: 0.1 };

  test('moves to a faint peak on the swing’s path', () => {
    const { ankle } = correctFrames({ ...pose, faintAnkle })[UPSWING_INDEX].kicking;
    expect(computeDistance(ankle, faintAnkle)).toBeLessThan(MAX_ERROR_PX);
  });

  test('takes its toe along', () => {
    const { ankle, foot_index } = correctFrames({ ...pose, faintAnkle })[UPSWING_INDEX].kicking;
    expect(computeDistance(ankle, foot_index)).toBeCloseTo(
      computeDistance(pose.left.ankle, pose.left.foot_index),
    );
  });

  test('counts as unseen when there is no such peak', () => {
    const { ankle } = correctFrames(pose)[UPSWING_INDEX].kicking;
    expect(ankle.heatmapPeak).toBeLessThan(MIN_SEEN_HEATMAP_PEAK);
  });
});
