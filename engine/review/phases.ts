import { PHASES, type Phase } from '../../schemas/terms';
import type { TrackedKick } from '../kick/TrackedKick';
import { computeDistance } from '../math/geometry';
import { findNearestIndex } from '../math/timeSeries';

/** An ankle that has moved this fraction of the leg's length has left the stance. */
const MIN_STEP_DISTANCE = 0.15;
/** The ball is on the foot for about 10 ms; the phase lasts long enough to scrub to. */
const CONTACT_PHASE_MS = 45;
/** The stride into the plant belongs to the approach, however the kicker started. */
const MIN_APPROACH_MS = 200;

function findApproachStartMs({ frames, eventsMs }: TrackedKick): number {
  const [stance] = frames;
  const minStepPx = MIN_STEP_DISTANCE * computeDistance(stance.plant.hip, stance.plant.ankle);
  const stepIndex = frames.findIndex(
    ({ plant, kicking }) =>
      computeDistance(plant.ankle, stance.plant.ankle) > minStepPx ||
      computeDistance(kicking.ankle, stance.kicking.ankle) > minStepPx,
  );
  const stepMs = stepIndex > 0 ? (frames[stepIndex - 1].tMs + frames[stepIndex].tMs) / 2 : Infinity;
  return Math.min(stepMs, eventsMs.drive_step - MIN_APPROACH_MS);
}

/** The phase of each frame. At low frame rates earlier phases start sooner, to keep one frame each. */
export function listPhases(kick: TrackedKick, timestampsMs: readonly number[]): Phase[] {
  const startsMs: Record<Phase, number> = {
    setup: 0,
    approach: findApproachStartMs(kick),
    ...kick.eventsMs,
    follow_through: kick.eventsMs.contact + CONTACT_PHASE_MS,
  };
  const startIndices = PHASES.map((phase) => findNearestIndex(timestampsMs, startsMs[phase]));
  const contact = PHASES.indexOf('contact');
  startIndices[contact + 1] = Math.max(startIndices[contact + 1], startIndices[contact] + 1);
  for (let phase = contact - 1; phase > 0; phase--) {
    startIndices[phase] = Math.min(startIndices[phase], startIndices[phase + 1] - 1);
  }
  return timestampsMs.map(
    (_, frameIndex) => PHASES[startIndices.filter((start) => start <= frameIndex).length - 1],
  );
}
