import type { Roll } from './Camera';
import { findStraightEdges, type Axis, type StraightEdge } from './findStraightEdges';
import { halveImage, type GrayImage } from './GrayImage';
import { computeGaussianWeight, computeWeightedMean, findMaxBy } from '../../utils/statistics';

/** Parallel lines converge in the image: an edge's roll is `rollDeg + convergenceDeg * offset`. */
interface Votes {
  convergenceDeg: number;
  /** The log-likelihood of each of `ROLLS_DEG`. */
  scores: number[];
}

const MAX_ROLL_DEG = 20;
const ROLL_STEP_DEG = 0.25;
const ROLLS_DEG = listSymmetricRange(MAX_ROLL_DEG, ROLL_STEP_DEG);
/** Most phones are nearly level; the heavy tail lets clear edges show that one is not. */
const TYPICAL_ROLL_DEG = 6;
const CONVERGENCES_DEG = listSymmetricRange(21, 1.5);
/** A phone that points 6° up or down. */
const TYPICAL_CONVERGENCE_DEG = 7;

const MAX_EDGE_COUNT = 30;
/** How far posts and poles stand from plumb, with the error of their fitted lines. */
const EDGE_SPREAD_DEG = 0.8;
/** A lone edge adds about 1 to the log-likelihood for each of these lengths. */
const UNIT_EDGE_LENGTHS: Record<Axis, number> = { vertical: 0.027, horizontal: 0.06 };
const MAX_NEIGHBOR_OFFSET = 0.1;

/** How far the skyline and the far end of a field are from level. */
const HORIZON_SPREAD_DEG = 0.8;
/** Lines on the ground are level only at the horizon, whose offset is unknown by this much. */
const HORIZON_OFFSET_SPREAD = 0.2;
const MIN_HORIZON_OUTLIER_WEIGHT = 0.003;
const MIN_ERROR_DEG = 0.3;

function listSymmetricRange(limit: number, step: number): number[] {
  return Array.from({ length: (2 * limit) / step + 1 }, (_, index) => index * step - limit);
}

/** Neighbouring edges belong to one object, such as a sagging net, and share its error. */
function listWeights(edges: StraightEdge[], unitLength: number): number[] {
  const weights = edges.map(({ length }) => (length / unitLength) ** 2);
  return edges.map(({ offset }, index) => {
    const neighborSum = weights
      .filter((_, otherIndex) => Math.abs(edges[otherIndex].offset - offset) < MAX_NEIGHBOR_OFFSET)
      .reduce((sum, weight) => sum + weight, 1);
    return weights[index] / Math.sqrt(neighborSum);
  });
}

function countVotes(image: GrayImage, axis: Axis): Votes[] {
  const edges = findStraightEdges(image, axis)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_EDGE_COUNT);
  const weights = listWeights(edges, UNIT_EDGE_LENGTHS[axis]);
  const radius = Math.ceil((2.5 * EDGE_SPREAD_DEG) / ROLL_STEP_DEG);
  return CONVERGENCES_DEG.map((convergenceDeg) => {
    const logPrior = -0.5 * (convergenceDeg / TYPICAL_CONVERGENCE_DEG) ** 2;
    const scores = new Array<number>(ROLLS_DEG.length).fill(logPrior);
    for (const [edgeIndex, edge] of edges.entries()) {
      const rollDeg = edge.rollDeg - convergenceDeg * edge.offset;
      const weight = weights[edgeIndex];
      const nearestIndex = Math.round((rollDeg + MAX_ROLL_DEG) / ROLL_STEP_DEG);
      const lastIndex = Math.min(scores.length - 1, nearestIndex + radius);
      for (let index = Math.max(0, nearestIndex - radius); index <= lastIndex; index++) {
        scores[index] +=
          weight * computeGaussianWeight(ROLLS_DEG[index] - rollDeg, EDGE_SPREAD_DEG);
      }
    }
    return { convergenceDeg, scores };
  });
}

function computeVerticalLikelihoods(image: GrayImage): number[] {
  const votes = countVotes(image, 'vertical');
  const bestScore = Math.max(...votes.map(({ scores }) => Math.max(...scores)));
  return ROLLS_DEG.map((_, index) =>
    votes.reduce((sum, { scores }) => sum + Math.exp(scores[index] - bestScore), 0),
  );
}

/** Yard lines all slant together, so the horizontal edges count as one observation. */
function computeHorizonLikelihoods(image: GrayImage): number[] {
  const votes = countVotes(image, 'horizontal');
  const { convergenceDeg, scores } = findMaxBy(votes, (vote) => Math.max(...vote.scores));
  const bestScore = Math.max(...scores);
  const horizonDeg = ROLLS_DEG[scores.indexOf(bestScore)];
  const spreadDeg = Math.hypot(HORIZON_SPREAD_DEG, convergenceDeg * HORIZON_OFFSET_SPREAD);
  const outlierWeight = MIN_HORIZON_OUTLIER_WEIGHT + Math.exp(-bestScore);
  const inlierWeight = 1 - Math.exp(-bestScore);
  return ROLLS_DEG.map(
    (rollDeg) =>
      outlierWeight + inlierWeight * computeGaussianWeight(rollDeg - horizonDeg, spreadDeg),
  );
}

/** The posterior mean of the roll, and its mean absolute error. An image with no edge gives 0. */
export function estimateRoll(image: GrayImage): Roll {
  const verticalLikelihoods = computeVerticalLikelihoods(image);
  const horizonLikelihoods = computeHorizonLikelihoods(halveImage(image));
  const weights = ROLLS_DEG.map((rollDeg, index) => {
    const prior = (1 + (rollDeg / TYPICAL_ROLL_DEG) ** 2 / 3) ** -2;
    return prior * verticalLikelihoods[index] * horizonLikelihoods[index];
  });
  const rollDeg = computeWeightedMean(ROLLS_DEG, weights);
  const errorsDeg = ROLLS_DEG.map((otherDeg) => Math.abs(otherDeg - rollDeg));
  return {
    rollDeg,
    rollErrorDeg: Math.hypot(MIN_ERROR_DEG, computeWeightedMean(errorsDeg, weights)),
  };
}
