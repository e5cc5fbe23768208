import type { BodyFrame } from '../../../engine/estimators/kickView';
import { assignSides } from '../../../engine/kick/assignSides';
import type { RenderedKick } from '../dataset/Dataset';

/** A right-footed kick with contact at time 0, in image coordinates. */
export interface LabelledKick extends Pick<RenderedKick, 'truth' | 'eyeM' | 'ballBase'> {
  frames: BodyFrame[];
  /** Every take that `frames` derives from. */
  sourceTakes: string[];
}

export function labelRenderedKick({ truth, eyeM, ballBase, track }: RenderedKick): LabelledKick {
  const frames = assignSides(track, { foot: 'right', contactMs: 0, timeScale: 1 });
  return { truth, eyeM, ballBase, frames, sourceTakes: [truth.take] };
}
