import { computePlantFootTravel, sampleSwing, type Swing } from './swing';
import type { EventKey } from '../../schemas/terms';
import { clamp } from '../../utils/clamp';
import {
  computeGaussianWeight,
  computeWeightedMean,
  findMaxBy,
  interpolate,
} from '../../utils/statistics';
import { listTimesMs } from '../../utils/timeSeries';

// Distances are in leg lengths. Each event is a weighted mean over several frames, so it can fall
// between two and moves little when one frame is wrong.

const CONTACT_SEARCH_MS = 120;
const CONTACT_SMOOTHING_MS = 20;
/** Straying this far from the template's contact costs as much as a leg length of lift. */
const CONTACT_PRIOR_MS = 200;
const SEPARATION_WEIGHT = 0.8;
const MAX_COUNTED_SEPARATION = 0.5;
const MAX_COUNTED_LIFT = 0.6;
/** A ball nearer the camera than the plant foot is lower; far lower means swapped legs. */
const MIN_PLAUSIBLE_LIFT = -0.12;
/** Where no frame shows the ankle, it counts as high. */
const UNSEEN_WEIGHT = 0.02;

const BACKSWING_SEARCH_MS = 340;
/** The heel counts as high above this fraction of its rise. */
const HIGH_HEEL_FRACTION = 0.4;

/** Typical times before contact. */
const HEEL_PEAK_LEAD_MS = 110;
const BACKSWING_LEAD_MS = 71;
const DRIVE_STEP_LEAD_MS = 123;
/** The heel's peak is a noisy clock, so the other leads follow only this part of its deviation. */
const TEMPO_WEIGHT = 0.5;
const MAX_HEEL_PEAK_LEAD_MS = 170;

const LANDING_WINDOW_MS = 50;
const LANDING_SPREAD_MS = 45;
const MAX_COUNTED_TRAVEL = 0.12;
/** The expected landing weighs as much as one clear stop of the plant foot. */
const LANDING_PRIOR_WEIGHT = MAX_COUNTED_TRAVEL ** 2;
const MIN_EVENT_GAP_MS = 15;

/** The foot is fastest at the bottom of its arc, where it passes outside the plant foot. */
function findContactMs({ timesMs, lift, separation, certainty }: Swing): number {
  const heights = lift.map(
    (value, index) =>
      Math.min(Math.max(value, 2 * MIN_PLAUSIBLE_LIFT - value), MAX_COUNTED_LIFT) -
      SEPARATION_WEIGHT * clamp(separation[index], 0, MAX_COUNTED_SEPARATION),
  );
  function getHeight(atMs: number): number {
    const weights = timesMs.map(
      (tMs, index) =>
        computeGaussianWeight(tMs - atMs, CONTACT_SMOOTHING_MS) * certainty[index] ** 2,
    );
    return computeWeightedMean([MAX_COUNTED_LIFT, ...heights], [UNSEEN_WEIGHT, ...weights]);
  }
  return findMaxBy(
    listTimesMs(-CONTACT_SEARCH_MS, CONTACT_SEARCH_MS, 3),
    (contactMs) => -getHeight(contactMs) - (contactMs / CONTACT_PRIOR_MS) ** 2,
  );
}

/** The time from the heel's peak to contact. */
export function measureDownswingMs(swing: Swing, contactMs: number): number {
  const leadsMs = listTimesMs(0, BACKSWING_SEARCH_MS, 10);
  const lifts = leadsMs.map((leadMs) => sampleSwing(swing, 'shankLift', contactMs - leadMs));
  const highLift = interpolate(lifts[0], Math.max(...lifts), HIGH_HEEL_FRACTION);
  const weights = lifts.map((lift) => Math.max(Number.EPSILON, lift - highLift));
  return computeWeightedMean(leadsMs, weights);
}

/** When the plant foot stops. One that lands along the line of sight stays at `expectedMs`. */
function findLandingMs(swing: Swing, expectedMs: number): number {
  const timesMs = listTimesMs(expectedMs - 120, expectedMs + 120, 10);
  const weights = timesMs.map((tMs) => {
    const travelBefore = computePlantFootTravel(swing, tMs - LANDING_WINDOW_MS, tMs);
    const travelAfter = computePlantFootTravel(swing, tMs, tMs + LANDING_WINDOW_MS);
    const braking = Math.max(0, Math.min(travelBefore, MAX_COUNTED_TRAVEL) - travelAfter);
    return braking ** 2 * computeGaussianWeight(tMs - expectedMs, LANDING_SPREAD_MS);
  });
  return computeWeightedMean([expectedMs, ...timesMs], [LANDING_PRIOR_WEIGHT, ...weights]);
}

/** The events, on the swing's own clock. */
export function findEvents(swing: Swing): Record<EventKey, number> {
  const contact = findContactMs(swing);
  const downswingMs = Math.min(measureDownswingMs(swing, contact), MAX_HEEL_PEAK_LEAD_MS);
  const tempo = interpolate(1, downswingMs / HEEL_PEAK_LEAD_MS, TEMPO_WEIGHT);
  const backswing = contact - tempo * BACKSWING_LEAD_MS;
  const landingMs = findLandingMs(swing, contact - tempo * DRIVE_STEP_LEAD_MS);
  return { drive_step: Math.min(landingMs, backswing - MIN_EVENT_GAP_MS), backswing, contact };
}
