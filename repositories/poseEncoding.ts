// A pose as a row of integers: its time, phase index, interpolation flag, angles in the order of
// `ANGLE_KEYS`, and x, y and confidence for each of `JOINT_NAMES`. Each row is stored as its
// difference from the previous one, which takes a seventh of the JSON of the frames themselves.
import { z } from 'zod';

import type { PoseFrame } from '../schemas/analysis';
import { ANGLE_KEYS, JOINT_NAMES, PHASES } from '../schemas/terms';

/** Rounding to this moves a joint by under half a pixel of a 1920-pixel frame. */
const POSITION_SCALE = 2000;
const CONFIDENCE_SCALE = 100;
/** A null phase, or an absent angle: outside the range of both. */
const ABSENT = 999;

const ANGLES_OFFSET = 3;
const JOINTS_OFFSET = ANGLES_OFFSET + ANGLE_KEYS.length;
const VALUES_PER_JOINT = 3;
const ROW_LENGTH = JOINTS_OFFSET + VALUES_PER_JOINT * JOINT_NAMES.length;

export const encodedPoseFramesSchema = z.array(z.array(z.number()).length(ROW_LENGTH)).min(1);
type EncodedPoseFrames = z.infer<typeof encodedPoseFramesSchema>;

export function encodePoseFrames(frames: readonly PoseFrame[]): EncodedPoseFrames {
  const rows = frames.map(convertFrameToRow);
  return rows.map((row, rowIndex) =>
    row.map((value, columnIndex) => value - (rows[rowIndex - 1]?.[columnIndex] ?? 0)),
  );
}

export function decodePoseFrames(encodedFrames: EncodedPoseFrames): PoseFrame[] {
  let row: number[] = new Array(ROW_LENGTH).fill(0);
  return encodedFrames.map((differences) => {
    row = row.map((value, columnIndex) => value + differences[columnIndex]);
    return convertRowToFrame(row);
  });
}

function convertFrameToRow({ tMs, phase, isInterpolated, angles, joints }: PoseFrame): number[] {
  return [
    tMs,
    phase ? PHASES.indexOf(phase) : ABSENT,
    Number(isInterpolated),
    ...ANGLE_KEYS.map((angleKey) => angles[angleKey] ?? ABSENT),
    ...JOINT_NAMES.flatMap((name) => {
      const { x, y, confidence } = joints[name];
      return [x * POSITION_SCALE, y * POSITION_SCALE, confidence * CONFIDENCE_SCALE];
    }),
  ].map(Math.round);
}

function convertRowToFrame(row: number[]): PoseFrame {
  const [tMs, phaseIndex, interpolationFlag] = row;
  const angleEntries = ANGLE_KEYS.map((angleKey, index) => [angleKey, row[ANGLES_OFFSET + index]]);
  const jointEntries = JOINT_NAMES.map((name, index) => {
    const offset = JOINTS_OFFSET + VALUES_PER_JOINT * index;
    const joint = {
      x: row[offset] / POSITION_SCALE,
      y: row[offset + 1] / POSITION_SCALE,
      confidence: row[offset + 2] / CONFIDENCE_SCALE,
    };
    return [name, joint];
  });
  return {
    tMs,
    phase: PHASES[phaseIndex] ?? null,
    isInterpolated: interpolationFlag === 1,
    angles: Object.fromEntries(angleEntries.filter(([, angleDeg]) => angleDeg !== ABSENT)),
    joints: Object.fromEntries(jointEntries),
  };
}
