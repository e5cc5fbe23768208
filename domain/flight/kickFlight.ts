import { DEFAULT_POST_WIDTHS, POST_WIDTHS_M } from './goalPosts';
import type { Flight } from '../../schemas/flight';
import type { Kick } from '../../schemas/kick';
import { MAKE_RANGE_YD, type KickerAnswers } from '../../schemas/profile';
import type { Foot, OutcomeResult, PostWidth } from '../../schemas/terms';
import { clamp } from '../../utils/clamp';

const MIRRORED_RESULTS: Record<OutcomeResult, OutcomeResult> = {
  good: 'good',
  short: 'short',
  wide_left: 'wide_right',
  wide_right: 'wide_left',
};

export function getPostWidth({ postWidth, level }: KickerAnswers): PostWidth {
  return postWidth ?? DEFAULT_POST_WIDTHS[level];
}

/** The user-supplied inputs of the flight estimate. */
export function getFlightOptions({ answers, spot, spotSource }: Kick): {
  postWidthM: number;
  distanceYd?: number;
} & Pick<KickerAnswers, 'level' | 'heightIn'> {
  return {
    postWidthM: POST_WIDTHS_M[getPostWidth(answers)],
    distanceYd: spotSource ? undefined : spot?.distanceYd,
    level: answers.level,
    heightIn: answers.heightIn,
  };
}

/** `flight` is as the video shows it. A mirrored video, known by its foot, swaps left and right. */
function unmirrorFlight({ foot, measurements }: Kick, flight: Flight): Flight {
  if (!foot || foot === measurements?.foot) return flight;
  const { directionDeg, crossingM, result } = flight;
  return {
    ...flight,
    directionDeg: directionDeg && -directionDeg,
    crossingM: crossingM && { x: -crossingM.x, y: crossingM.y },
    result: result && MIRRORED_RESULTS[result],
  };
}

/** Fills in the outcome and the distance from `flight`, except where the user has given them. */
export function applyFlight(kick: Kick, flight: Flight | null | undefined): Kick {
  const outcome = flight ? unmirrorFlight(kick, flight).result : null;
  const changes: Partial<Kick> =
    kick.outcomeSource === 'user' ? {} : { outcome, outcomeSource: outcome && 'detected' };
  if (flight?.distanceYd && getFlightOptions(kick).distanceYd === undefined) {
    const distanceYd = clamp(Math.round(flight.distanceYd), MAKE_RANGE_YD.min, MAKE_RANGE_YD.max);
    changes.spot = { distanceYd, hash: kick.spot?.hash ?? 'middle' };
    changes.spotSource = 'detected';
  }
  return { ...kick, ...changes };
}

/** A detected outcome follows the foot, which decides whether the video is mirrored. */
export function applyFoot(kick: Kick, foot: Foot): Kick {
  return applyFlight({ ...kick, foot }, kick.measurements?.flight);
}

function isRangeContradicted({ outcome, spot }: Kick, goodFromYd: number | null): boolean {
  if (!spot || goodFromYd === null) return false;
  const marginYd = Math.round(goodFromYd) - spot.distanceYd;
  return (outcome === 'good' && marginYd < 0) || (outcome === 'short' && marginYd >= 0);
}

/** The kick's flight, without the values that its recorded outcome contradicts. */
export function getCredibleFlight(kick: Kick): Flight | null {
  if (!kick.measurements?.flight) return null;
  const flight = unmirrorFlight(kick, kick.measurements.flight);
  if (kick.outcome && flight.result && kick.outcome !== flight.result) {
    return { ...flight, result: null, crossingM: null, directionDeg: null, goodFromYd: null };
  }
  return isRangeContradicted(kick, flight.goodFromYd) ? { ...flight, goodFromYd: null } : flight;
}
