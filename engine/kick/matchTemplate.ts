import {
  BACKGROUND_DISTRIBUTION,
  getKickDistribution,
  TEMPLATE_END_MS,
  TEMPLATE_START_MS,
  type PoseDistribution,
} from './poseDistributions';
import { computePoseFeatures, POSE_FEATURES } from './poseFeatures';
import { FEET, KICK_STYLES, type Foot, type KickStyle } from '../../schemas/terms';
import { listTimesMs } from '../../utils/timeSeries';
import type { Track } from '../tracking/Track';

export interface KickTiming {
  contactMs: number;
  /** How many times slower than the template the kick plays. */
  timeScale: number;
}

export interface KickHypothesis extends KickTiming {
  foot: Foot;
}

export interface KickMatch extends KickHypothesis {
  style: KickStyle;
  /** The log of how much likelier the poses are in this kick than at any other time. */
  score: number;
}

interface MatchSearch {
  /** The range of contact times. */
  startMs: number;
  endMs: number;
  stepMs: number;
  timeScales: number[];
  expectedStyle?: KickStyle;
}

interface Observation {
  tMs: number;
  /** The time that the sample stands for: half the way to each neighbour. */
  durationMs: number;
  values: number[];
  backgroundLogDensity: number;
}

/** Poses closer together than this repeat each other's evidence, and share one weight. */
const INDEPENDENT_INTERVAL_MS = 170;
/** The straight-on template is the vaguer one, so it must fit clearly better unless it is expected. */
const STYLE_LOG_PRIORS: Record<KickStyle, number> = { soccer: 0, straight_on: -4 };

/** Student's t with 4 degrees of freedom: one misplaced joint cannot outweigh the rest. */
function computeLogDensity(values: number[], { means, spreads }: PoseDistribution): number {
  let spreadProduct = 1;
  let tailProduct = 1;
  for (let index = 0; index < values.length; index++) {
    const deviation = (values[index] - means[index]) / spreads[index];
    spreadProduct *= spreads[index];
    tailProduct *= 1 + (deviation * deviation) / 4;
  }
  return -Math.log(spreadProduct) - 2.5 * Math.log(tailProduct);
}

function listPoseObservations(track: Track, foot: Foot): Observation[] {
  return track.map((sample, index) => {
    const features = computePoseFeatures(sample, foot);
    const values = POSE_FEATURES.map((feature) => features[feature]);
    const [previous, next] = [track[index - 1], track[index + 1]];
    const gapBeforeMs = previous ? sample.tMs - previous.tMs : Infinity;
    const gapAfterMs = next ? next.tMs - sample.tMs : Infinity;
    return {
      tMs: sample.tMs,
      durationMs:
        Math.min(gapBeforeMs, INDEPENDENT_INTERVAL_MS) / 2 +
        Math.min(gapAfterMs, INDEPENDENT_INTERVAL_MS) / 2,
      values,
      backgroundLogDensity: computeLogDensity(values, BACKGROUND_DISTRIBUTION),
    };
  });
}

function computeScore(
  observations: Observation[],
  style: KickStyle,
  { contactMs, timeScale }: KickTiming,
): number {
  let score = 0;
  for (const { tMs, durationMs, values, backgroundLogDensity } of observations) {
    const offsetMs = (tMs - contactMs) / timeScale;
    if (offsetMs < TEMPLATE_START_MS) continue;
    if (offsetMs > TEMPLATE_END_MS) break;
    const logRatio =
      computeLogDensity(values, getKickDistribution(style, offsetMs)) - backgroundLogDensity;
    score += (logRatio * durationMs) / timeScale / INDEPENDENT_INTERVAL_MS;
  }
  return score;
}

/** Scores each foot, style, contact time and time scale of `search` against the poses of `track`. */
export function matchTemplate(track: Track, search: MatchSearch): KickMatch[] {
  return FEET.flatMap((foot) => {
    const observations = listPoseObservations(track, foot);
    return search.timeScales.flatMap((timeScale) =>
      listTimesMs(search.startMs, search.endMs, search.stepMs * timeScale).flatMap((contactMs) =>
        KICK_STYLES.map((style) => {
          const logPrior = style === search.expectedStyle ? 0 : STYLE_LOG_PRIORS[style];
          const score = logPrior + computeScore(observations, style, { contactMs, timeScale });
          return { foot, style, contactMs, timeScale, score };
        }),
      ),
    );
  });
}
