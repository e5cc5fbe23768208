import { correctLegs, type CorrectionStage } from '../../../engine/estimators/correctLegs';
import type { BodyFrame } from '../../../engine/estimators/kickView';
import { assignSides } from '../../../engine/kick/assignSides';
import type { RenderedKick } from '../dataset/Dataset';

/** A right-footed kick with contact at time 0, in image coordinates. */
export interface LabelledKick extends Pick<RenderedKick, 'truth' | 'eyeM' | 'ballBase'> {
  frames: BodyFrame[];
  /** Every take that `frames` derives from. */
  sourceTakes: string[];
}

export type LabelledRender = LabelledKick & Pick<RenderedKick, 'exactBodies'>;

const TRUE_HYPOTHESIS = { foot: 'right', contactMs: 0, timeScale: 1 } as const;

/** The events are read from the model's own legs, and the checks from those of `legModel`. */
export function labelRenderedKick(
  { track, ...kick }: RenderedKick,
  legModel?: CorrectionStage[],
): LabelledRender {
  const frames = assignSides(track, TRUE_HYPOTHESIS);
  return {
    ...kick,
    frames: legModel ? correctLegs(legModel, frames, TRUE_HYPOTHESIS) : frames,
    sourceTakes: [kick.truth.take],
  };
}
