import { MAX_LEAD_MS, MAX_TAIL_MS, proposeTrim } from './proposeTrim';
import type { ScannedKick } from './ScannedKick';
import type { KickStyle } from '../../schemas/terms';
import { selectBetween } from '../../utils/timeSeries';
import type { Size } from '../FrameSource';
import { isSwingVisible } from '../kick/bodyVisibility';
import {
  findCandidates,
  isAtRest,
  isCertain,
  MIN_KICK_INTERVAL_MS,
  type KickCandidate,
} from '../kick/findCandidates';
import { computePoseFeatures } from '../kick/poseFeatures';
import type { PeopleTracker } from '../tracking/createPeopleTracker';
import { omitOutdatedSamples } from '../tracking/Track';
import { isCrouching } from '../tracking/trackMotion';

interface SelectedKick extends ScannedKick {
  candidate: KickCandidate;
}

interface KickSelector {
  /** The kicks, in time order, whose trims the tracker has passed since the previous call. */
  selectKicks(trackedEndMs: number, isLastCall: boolean): Promise<SelectedKick[]>;
  /** Whether the previous call saw a candidate that it was too early to select. */
  hasPendingCandidate(): boolean;
}

/** A weaker candidate this near a rejected one is the next stride of the same run. */
const STRIDE_MS = 450;
/** In leg lengths. From behind, a straight-on kicker's feet are never this far apart. */
const STRIDE_WIDTH = 1.1;
/** A walk scores about -3, and a soft kick on the lite model's poses can score under 1. */
const MIN_CANDIDATE_SCORE = 0;
/** For a straight-on kicker, whose walk fits their own template with a score of up to 2. */
const MIN_STRAIGHT_ON_SCORE = 3;
/** Strides seldom reach this template score. */
const MIN_LIKELY_SCORE = 7;
/** This near a kick, another one needs this fraction of its score. */
const LANDING_MS = 2000;
const MIN_NEIGHBOR_SCORE_RATIO = 0.6;
/** Calls overlap by this much, since a candidate's contact time varies from one to the next. */
const OVERLAP_MS = 200;

export function isLikely({ match }: KickCandidate): boolean {
  return match.score >= MIN_LIKELY_SCORE;
}

/** Whether `candidate` is a stride of the approach to `kick`, or of the landing. */
function isPartOfKick(candidate: KickCandidate, kick: KickCandidate): boolean {
  const isAsStrong =
    isLikely(candidate) && candidate.match.score >= MIN_NEIGHBOR_SCORE_RATIO * kick.match.score;
  return isNear(candidate, [kick], isAsStrong ? MIN_KICK_INTERVAL_MS : LANDING_MS);
}

function isNear({ match }: KickCandidate, others: KickCandidate[], rangeMs: number): boolean {
  return others.some((other) => Math.abs(other.match.contactMs - match.contactMs) < rangeMs);
}

/** A holder, a person at rest and a run across the frame can all fit the straight-on template. */
function isOtherMovement({ track, match }: KickCandidate): boolean {
  const samples = selectBetween(track, match.contactMs - STRIDE_MS, match.contactMs + STRIDE_MS);
  const isSidewaysRun =
    match.style === 'straight_on' &&
    samples.some(
      (sample) => computePoseFeatures(sample, match.foot).ankleSeparation > STRIDE_WIDTH,
    );
  return isCrouching(samples) || isAtRest({ track, match }) || isSidewaysRun;
}

/**
 * The kick detection of both the scan and a live practice. It discards the samples that it no
 * longer needs, so `tracker` holds a few seconds at most. `confirmKick` can refine a candidate.
 */
export function createKickSelector(
  tracker: PeopleTracker,
  frameSize: Size,
  style: KickStyle | undefined,
  confirmKick: (candidate: KickCandidate) => Promise<KickCandidate | null>,
): KickSelector {
  let startMs = 0;
  let previousKick: KickCandidate | undefined;
  let rejected: KickCandidate[] = [];
  let pending: KickCandidate[] = [];

  function isPlausible(candidate: KickCandidate): boolean {
    const { score, contactMs } = candidate.match;
    const isStraightOn = style === 'straight_on' && candidate.match.style === style;
    return (
      score >= (isStraightOn ? MIN_STRAIGHT_ON_SCORE : MIN_CANDIDATE_SCORE) &&
      contactMs >= startMs &&
      !(previousKick && isPartOfKick(candidate, previousKick)) &&
      isSwingVisible(candidate.track, contactMs, frameSize) &&
      !isOtherMovement(candidate)
    );
  }

  async function confirmCandidates(endMs: number): Promise<KickCandidate[]> {
    const confirmed: KickCandidate[] = [];
    rejected = rejected.filter(({ match }) => match.contactMs >= startMs - STRIDE_MS);
    pending = [];
    const tracks = tracker.tracks.map(omitOutdatedSamples).filter((track) => track.length > 0);
    // The likeliest comes first, so that a kick rules out its own approach strides.
    for (const candidate of findCandidates(tracks, [1], style).filter(isPlausible)) {
      if ([...confirmed, ...pending].some((kick) => isPartOfKick(candidate, kick))) continue;
      if (!isCertain(candidate) && isNear(candidate, rejected, STRIDE_MS)) continue;
      if (candidate.match.contactMs >= endMs) {
        pending.push(candidate);
        continue;
      }
      const kick = await confirmKick(candidate);
      if (kick) confirmed.push(kick);
      else rejected.push(candidate);
    }
    return confirmed.sort((a, b) => a.match.contactMs - b.match.contactMs);
  }

  async function selectKicks(trackedEndMs: number, isLastCall: boolean): Promise<SelectedKick[]> {
    const endMs = isLastCall ? trackedEndMs : trackedEndMs - MAX_TAIL_MS;
    const confirmed = await confirmCandidates(endMs);
    const contactTimesMs = [...confirmed, ...pending]
      .filter(isLikely)
      .map(({ match }) => match.contactMs);
    const kicks = confirmed.map((candidate) => {
      const { contactMs } = candidate.match;
      const nextContactMs = Math.min(...contactTimesMs.filter((tMs) => tMs > contactMs));
      const previousContactMs = previousKick?.match.contactMs ?? -Infinity;
      const limits = { previousContactMs, nextContactMs, clipEndMs: trackedEndMs };
      previousKick = candidate;
      const range = proposeTrim(candidate, frameSize, limits);
      return { candidate, contactMs: Math.round(contactMs), range };
    });
    startMs = endMs - OVERLAP_MS;
    tracker.discardSamplesBefore(startMs - MAX_LEAD_MS - STRIDE_MS);
    return kicks;
  }

  return { selectKicks, hasPendingCandidate: () => pending.length > 0 };
}
