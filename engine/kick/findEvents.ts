import { assignSides } from './assignSides';
import type { KickHypothesis } from './matchTemplate';
import type { EventKey } from '../../schemas/terms';
import { clamp } from '../../utils/clamp';
import { estimateEvents, type EventEstimates } from '../estimators/estimateEvents';
import EVENT_MODEL from '../estimators/fitted/eventModel.json';
import { createKickView } from '../estimators/kickView';
import { computeEventFeatures } from '../estimators/viewFeatures';
import type { Track } from '../tracking/Track';

export interface KickEvents extends Pick<EventEstimates, 'kickLogit' | 'slowMotionLogit'> {
  eventsMs: Record<EventKey, number>;
}

/** The network is fitted to contact times that are no further off than this. */
const MAX_CORRECTION_MS = 110;
const MIN_EVENT_GAP_MS = 15;

/** The events near the contact time of `hypothesis`. Each can fall between two frames. */
export function findEvents(track: Track, hypothesis: KickHypothesis): KickEvents {
  const { foot, timeScale } = hypothesis;
  function estimateAround(contactMs: number): EventEstimates {
    const centered = { foot, timeScale, contactMs };
    const view = createKickView(assignSides(track, centered), centered);
    const estimates = estimateEvents(EVENT_MODEL, computeEventFeatures(view));
    const correctionMs = clamp(estimates.contactMs, -MAX_CORRECTION_MS, MAX_CORRECTION_MS);
    return { ...estimates, contactMs: contactMs + correctionMs * timeScale };
  }

  // The network is most accurate near contact, so it runs again at its own first answer.
  const estimates = estimateAround(estimateAround(hypothesis.contactMs).contactMs);
  const backswingLeadMs = Math.max(estimates.backswingLeadMs, MIN_EVENT_GAP_MS);
  const driveStepLeadMs = Math.max(estimates.driveStepLeadMs, backswingLeadMs + MIN_EVENT_GAP_MS);
  const getTimeMs = (leadMs: number): number =>
    Math.max(0, Math.round(estimates.contactMs - leadMs * timeScale));
  return {
    kickLogit: estimates.kickLogit,
    slowMotionLogit: estimates.slowMotionLogit,
    eventsMs: {
      drive_step: getTimeMs(driveStepLeadMs),
      backswing: getTimeMs(backswingLeadMs),
      contact: getTimeMs(0),
    },
  };
}
