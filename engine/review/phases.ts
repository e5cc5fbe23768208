import type { KickMeasurements } from '../../schemas/analysis';
import { PHASES, type Phase } from '../../schemas/terms';
import { findNearestIndex } from '../../utils/timeSeries';

/** For a clip that does not show the first step. */
const USUAL_APPROACH_MS = 1200;
// Long enough to scrub to, though the ball is on the foot for only about 10 ms.
const MIN_SETUP_PHASE_MS = 100;
const CONTACT_PHASE_MS = 45;

/** The phase of each frame. At low frame rates earlier phases start sooner, to keep one frame each. */
export function listPhases(
  { eventsMs, readouts }: KickMeasurements,
  timestampsMs: readonly number[],
): Phase[] {
  const firstStepMs = eventsMs.contact - (readouts.firstStepToContactMs ?? USUAL_APPROACH_MS);
  const startsMs: Record<Phase, number> = {
    setup: 0,
    approach: Math.max(MIN_SETUP_PHASE_MS, firstStepMs),
    ...eventsMs,
    follow_through: eventsMs.contact + CONTACT_PHASE_MS,
  };
  const startIndices = PHASES.map((phase) => findNearestIndex(timestampsMs, startsMs[phase]));
  // The second frame can share the first one's timestamp.
  startIndices[0] = 0;
  const contact = PHASES.indexOf('contact');
  startIndices[contact + 1] = Math.max(startIndices[contact + 1], startIndices[contact] + 1);
  for (let phase = contact - 1; phase > 0; phase--) {
    startIndices[phase] = Math.min(startIndices[phase], startIndices[phase + 1] - 1);
  }
  return timestampsMs.map(
    (_, frameIndex) => PHASES[startIndices.filter((start) => start <= frameIndex).length - 1],
  );
}
