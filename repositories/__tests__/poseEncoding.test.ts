import fc from 'fast-check';

import { ANGLE_KEYS, JOINT_NAMES, PHASES } from '../../schemas/terms';
import { decodePoseFrames, encodedPoseFramesSchema, encodePoseFrames } from '../poseEncoding';

const createRecord = (keys, value) => Object.fromEntries(keys.map((key) => [key, value]));
const position = fc.double({ min: -2, max: 3, noNaN: true });
const angleDeg = fc.integer({ min: -180, max: 180 });
const joint = fc.record({
  x: position,
  y: position,
  confidence: fc.nat(100).map((percent) => percent / 100),
});
const poseFrame = fc.record({
  tMs: fc.nat(10_000),
  phase: fc.constantFrom(...PHASES, null),
  isInterpolated: fc.boolean(),
  angles: fc.record(createRecord(ANGLE_KEYS, angleDeg), { requiredKeys: [] }),
  joints: fc.record(createRecord(JOINT_NAMES, joint)),
});

const matchJoints = (joints) =>
  Object.fromEntries(
    JOINT_NAMES.map((name) => {
      const { x, y, confidence } = joints[name];
      return [name, { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3), confidence }];
    }),
  );

describe('pose encoding', () => {
  test('restores frames from JSON, with positions to three decimals', () => {
    const property = fc.property(fc.array(poseFrame, { minLength: 1 }), (frames) => {
      const json = JSON.stringify(encodePoseFrames(frames));
      expect(decodePoseFrames(encodedPoseFramesSchema.parse(JSON.parse(json)))).toEqual(
        frames.map((frame) => ({ ...frame, joints: matchJoints(frame.joints) })),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('rejects a truncated row', () => {
    expect(encodedPoseFramesSchema.safeParse([[0, 0, 0]]).success).toBe(false);
  });
});
