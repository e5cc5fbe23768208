import { createTestAnalysis } from '../../../dev/testing/createTestAnalysis';
import { JOINT_NAMES, OTHER_FOOT } from '../../../schemas/terms';
import { alignReferencePose } from '../alignment';

function mapJoints(analysis, mapJoint) {
  const frames = analysis.frames.map((frame, frameIndex) => ({
    ...frame,
    joints: Object.fromEntries(
      JOINT_NAMES.map((name, jointIndex) => [
        name,
        { confidence: 1, ...mapJoint({ joints: frame.joints, name, jointIndex, frameIndex }) },
      ]),
    ),
  }));
  return { ...analysis, frames };
}

const analysis = mapJoints(
  createTestAnalysis({ foot: 'right', frameSize: { width: 720, height: 1280 } }),
  ({ jointIndex, frameIndex }) => ({
    x: 0.3 + 0.01 * jointIndex + 0.02 * frameIndex,
    y: 0.2 + 0.03 * jointIndex,
  }),
);
const frame = analysis.frames[2];

function expectSameWrist(actualWrist) {
  expect(actualWrist.x).toBeCloseTo(frame.joints.right_wrist.x);
  expect(actualWrist.y).toBeCloseTo(frame.joints.right_wrist.y);
}

test('the same kick filmed smaller in a landscape frame lands on the body', () => {
  const reference = mapJoints(
    { ...analysis, frameSize: { width: 1920, height: 1080 } },
    ({ joints, name }) => ({
      x: (700 + joints[name].x * 360) / 1920,
      y: (100 + joints[name].y * 640) / 1080,
    }),
  );
  expectSameWrist(alignReferencePose(analysis, reference, frame.tMs).right_wrist);
});

test('the same kick with the other foot is mirrored onto the body', () => {
  const reference = mapJoints({ ...analysis, foot: 'left' }, ({ joints, name }) => {
    const { x, y } = joints[name.replace(/left|right/, (side) => OTHER_FOOT[side])];
    return { x: 1 - x, y };
  });
  expectSameWrist(alignReferencePose(analysis, reference, frame.tMs).left_wrist);
});

describe('a reference that is trimmed one frame later', () => {
  const offsetMs = analysis.frames[1].tMs;
  const reference = {
    ...analysis,
    eventsMs: { ...analysis.eventsMs, contact: analysis.eventsMs.contact - offsetMs },
    frames: analysis.frames
      .slice(1)
      .map((poseFrame) => ({ ...poseFrame, tMs: poseFrame.tMs - offsetMs })),
  };

  test('is aligned at contact', () => {
    expectSameWrist(alignReferencePose(analysis, reference, frame.tMs).right_wrist);
  });

  test('has no pose before it starts', () => {
    expect(alignReferencePose(analysis, reference, 0)).toBeNull();
  });
});
