import { PIXELS_PER_METER } from './dataset/Dataset';
import type { LabelledRender } from './examples/LabelledKick';
import type { ViewSide } from '../../engine/estimators/kickView';
import type { CandidateJoint } from '../../engine/pose/Pose';
import { computeDistance } from '../../utils/geometry';
import { computeMean, roundTo } from '../../utils/statistics';

type MisplacedShares = Record<'plantKnee' | 'plantAnkle' | 'kickingKnee' | 'kickingAnkle', number>;

const MAX_ERROR_PX = 0.15 * PIXELS_PER_METER;
const SWING = { startMs: -200, endMs: 400 };

/** For each joint, the share of the swing's frames in which it is over 15 cm from the true one. */
export function scoreLegs(kicks: LabelledRender[]): MisplacedShares {
  function computeShare(side: ViewSide, joint: CandidateJoint): number {
    const errorsPx = kicks.flatMap(({ frames, exactBodies }) =>
      frames.flatMap((frame, index) =>
        frame.tMs >= SWING.startMs && frame.tMs <= SWING.endMs
          ? computeDistance(frame[side][joint], exactBodies[index][side][joint])
          : [],
      ),
    );
    return roundTo(computeMean(errorsPx.map((errorPx) => Number(errorPx > MAX_ERROR_PX))), 3);
  }
  return {
    plantKnee: computeShare('plant', 'knee'),
    plantAnkle: computeShare('plant', 'ankle'),
    kickingKnee: computeShare('kicking', 'knee'),
    kickingAnkle: computeShare('kicking', 'ankle'),
  };
}
