import type { Dataset, RenderedKick } from './dataset/Dataset';
import type { KickTemplate, PoseDistribution } from '../../engine/kick/poseDistributions';
import { computePoseFeatures, POSE_FEATURES } from '../../engine/kick/poseFeatures';
import type { Track } from '../../engine/tracking/Track';
import { FEET, type Foot, type KickStyle } from '../../schemas/terms';
import {
  computeGaussianWeight,
  computeWeightedMean,
  interpolate,
  roundTo,
} from '../../utils/statistics';
import { selectBetween } from '../../utils/timeSeries';

interface Observation {
  tMs: number;
  features: ReturnType<typeof computePoseFeatures>;
  weight: number;
}

const TIMES_MS = [-500, -350, -250, -175, -115, -60, 0, 60, 120, 200, 300, 450];
/** The window of a template time widens with its distance from contact. */
const CONTACT_SPREAD_MS = 18;
const SPREAD_PER_MS = 0.08;
const DEGREES_OF_FREEDOM = 4;
const ITERATION_COUNT = 8;
/** In leg lengths. */
const MIN_SPREAD = 0.03;
/** Where there is real footage, it weighs this much against the rendered tracks' 1. */
const REAL_KICK_WEIGHT = 1.5;
const REAL_BACKGROUND_WEIGHT = 0.6;
// One performer's takes are too few, so the straight-on template is widened to any upright kick.
const SOCCER_WEIGHT_IN_STRAIGHT_ON = 0.5;
const ARM_FEATURES = ['armReach', 'armHeight', 'wristSeparation'];
const STRAIGHT_ON_ARM_SWING = 0.45;

/** All of `items` together weigh `totalWeight` at each time. */
function listWeightedPoses(
  items: { track: Track }[],
  totalWeight: number,
  foot: Foot = 'right',
): Observation[] {
  return items.flatMap(({ track }) =>
    track.map((sample) => ({
      tMs: sample.tMs,
      features: computePoseFeatures(sample, foot),
      weight: totalWeight / items.length,
    })),
  );
}

/** Student's t distribution, by expectation-maximisation. */
function fitFeature(values: number[], weights: number[]): { mean: number; spread: number } {
  let [mean, spread] = [0, 1];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const precisions = values.map(
      (value) => (DEGREES_OF_FREEDOM + 1) / (DEGREES_OF_FREEDOM + ((value - mean) / spread) ** 2),
    );
    mean = computeWeightedMean(
      values,
      weights.map((weight, index) => weight * precisions[index]),
    );
    const squares = values.map((value, index) => precisions[index] * (value - mean) ** 2);
    spread = Math.max(MIN_SPREAD, Math.sqrt(computeWeightedMean(squares, weights)));
  }
  return { mean: roundTo(mean, 3), spread: roundTo(spread, 3) };
}

function fitDistribution(observations: Observation[]): PoseDistribution {
  const weights = observations.map(({ weight }) => weight);
  const fits = POSE_FEATURES.map((feature) =>
    fitFeature(
      observations.map(({ features }) => features[feature]),
      weights,
    ),
  );
  return { means: fits.map(({ mean }) => mean), spreads: fits.map(({ spread }) => spread) };
}

function fitKickDistributions(observations: Observation[]): PoseDistribution[] {
  return TIMES_MS.map((centerMs) => {
    const spreadMs = CONTACT_SPREAD_MS + SPREAD_PER_MS * Math.abs(centerMs);
    return fitDistribution(
      selectBetween(observations, centerMs - 3 * spreadMs, centerMs + 3 * spreadMs).map(
        (observation) => ({
          ...observation,
          weight: observation.weight * computeGaussianWeight(observation.tMs - centerMs, spreadMs),
        }),
      ),
    );
  });
}

/** Moves the arms toward `background`: a beginner can kick with hanging arms. */
function relaxArms(distribution: PoseDistribution, background: PoseDistribution): PoseDistribution {
  const means = distribution.means.map((mean, index) =>
    ARM_FEATURES.includes(POSE_FEATURES[index])
      ? roundTo(interpolate(background.means[index], mean, STRAIGHT_ON_ARM_SWING), 3)
      : mean,
  );
  return { ...distribution, means };
}

export function fitTemplate({
  renderedKicks,
  realKicks,
  renderedNonKicks,
  realNonKicks,
}: Dataset): KickTemplate {
  const selectKicks = (style: KickStyle): RenderedKick[] =>
    renderedKicks.filter(({ truth }) => truth.style === style);
  const soccer = fitKickDistributions([
    ...listWeightedPoses(selectKicks('soccer'), 1),
    ...listWeightedPoses(realKicks, REAL_KICK_WEIGHT),
  ]);
  const straightOn = fitKickDistributions([
    ...listWeightedPoses(selectKicks('straight_on'), 1),
    ...listWeightedPoses(selectKicks('soccer'), SOCCER_WEIGHT_IN_STRAIGHT_ON),
  ]);
  // Kicks are part of it, with either foot: otherwise any vigorous pose would match a kick.
  const background = fitDistribution(
    FEET.flatMap((foot) => [
      ...listWeightedPoses(renderedNonKicks, 1, foot),
      ...listWeightedPoses([...realNonKicks, ...realKicks], REAL_BACKGROUND_WEIGHT, foot),
    ]),
  );
  const kicks = {
    soccer,
    straight_on: straightOn.map((distribution) => relaxArms(distribution, background)),
  };
  return { timesMs: TIMES_MS, kicks, background };
}
