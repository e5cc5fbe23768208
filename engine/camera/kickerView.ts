// From which side the camera sees a kick. Distances are in leg lengths.
import { computeMedian } from '../../utils/statistics';
import { selectBetween } from '../../utils/timeSeries';
import type { KickCandidate } from '../kick/findCandidates';
import type { Pose } from '../pose/Pose';
import { getLegLengthPx, getSteadySidePx } from '../tracking/Track';

type WrongView = 'front_view' | 'side_view';

interface ViewCues {
  /** Negative when the kicker's right shoulder is on the picture's left. */
  shoulderWidth: number;
  /** The log of the kicker's size in the image after the kick, over the size before it. */
  growth: number;
  /** The sideways distance between the ankles: the greatest, and the median as the foot rises. */
  strideWidth: number;
  upswingWidth: number;
}

const SIZE_OFFSET_MS = 450;
/** A kicker who shrinks or grows by more moves away from the camera, or toward it. */
const MAX_SIDEWAYS_GROWTH = 0.1;
/** From straight behind, no stride is this wide. */
const MIN_OBLIQUE_STRIDE_WIDTH = 0.9;
/** From behind at an angle the upswing measures about 0.4, and from the side about 1. */
const MIN_SIDE_UPSWING_WIDTH = 0.65;
/** A runner's stride stays under this template score. */
const MIN_KICK_LIKE_SCORE = 4;
const MAX_FRONT_SHOULDER_WIDTH = -0.15;

function measureCues({ track, match: { contactMs } }: KickCandidate): ViewCues {
  const listWidths = (fromMs: number, toMs: number, getWidthPx: (pose: Pose) => number): number[] =>
    selectBetween(track, contactMs + fromMs, contactMs + toMs).map(
      (sample) => getWidthPx(sample.pose) / getLegLengthPx(sample),
    );
  const getShoulderWidthPx = ({ left, right }: Pose): number => right.shoulder.x - left.shoulder.x;
  const getAnkleWidthPx = ({ left, right }: Pose): number => Math.abs(right.ankle.x - left.ankle.x);
  const getSizePx = (offsetMs: number): number => getSteadySidePx(track, contactMs + offsetMs);
  return {
    shoulderWidth: computeMedian(listWidths(-250, 60, getShoulderWidthPx)),
    growth: Math.log(getSizePx(SIZE_OFFSET_MS) / getSizePx(-SIZE_OFFSET_MS)),
    strideWidth: Math.max(...listWidths(-325, 325, getAnkleWidthPx)),
    upswingWidth: computeMedian(listWidths(0, 200, getAnkleWidthPx)),
  };
}

/** Null for a kick that is filmed from behind, straight or at an angle. */
export function findWrongView(kick: KickCandidate): WrongView | null {
  const { shoulderWidth, growth, strideWidth, upswingWidth } = measureCues(kick);
  // The model can take a helmet's back for a face, so it never overrules a kicker who recedes.
  if (growth < -MAX_SIDEWAYS_GROWTH) return null;
  const isSideways =
    strideWidth > MIN_OBLIQUE_STRIDE_WIDTH && upswingWidth > MIN_SIDE_UPSWING_WIDTH;
  if (isSideways && growth < MAX_SIDEWAYS_GROWTH) return 'side_view';
  return shoulderWidth - growth < MAX_FRONT_SHOULDER_WIDTH ? 'front_view' : null;
}

/** The view that explains why the likeliest candidate did not pass as a kick, if one does. */
export function findFailureView(candidate: KickCandidate | undefined): WrongView | null {
  if (!candidate || candidate.match.score < MIN_KICK_LIKE_SCORE) return null;
  const isOblique = measureCues(candidate).strideWidth > MIN_OBLIQUE_STRIDE_WIDTH;
  return findWrongView(candidate) ?? (isOblique ? 'side_view' : null);
}
