import type { LevelKick } from '../camera/levelKick';
import { correctLegs, type CorrectionStage } from '../estimators/correctLegs';
import LEG_MODEL from '../estimators/fitted/legModel.json';

/** Moves the knees and ankles of the swing to their likeliest positions. */
export function correctKick(kick: LevelKick): LevelKick {
  const origin = { foot: kick.foot, contactMs: kick.eventsMs.contact };
  return { ...kick, frames: correctLegs(LEG_MODEL as CorrectionStage[], kick.frames, origin) };
}
