import { tensor2d } from '@tensorflow/tfjs-core';
import { Matrix } from 'ml-matrix';

import type { Random } from './createRandom';
import { trainNetwork, type Batch, type TrainedNeuron, type Training } from './trainNetwork';
import {
  standardizeFeatures,
  type FeatureScaling,
  type Network,
  type Neuron,
} from '../../engine/estimators/Ensemble';
import { clamp } from '../../utils/clamp';

export interface Example {
  features: number[];
  targets: number[];
}

interface NetworkProblem extends Pick<Training, 'stepCount' | 'weightDecay'> {
  hiddenSizes: number[];
  /** Its features are standardised. */
  drawExample(): Example;
  /** This many features at the start are amplified, and never dropped out. */
  summaryFeatureCount: number;
  /** For each feature, the standard deviation of the noise that every draw adds to it. */
  featureNoises?: number[];
  /** The typical value and spread of each output, in its own unit. */
  outputMeans: number[];
  outputDeviations: number[];
  /** The derivative of the loss by each output, per `outputDeviations`. */
  computeLossSlopes(outputs: number[], targets: number[]): number[];
}

const BATCH_SIZE = 128;
/** In the features' units. Without it, a nearly constant feature would amplify noise. */
const MIN_FEATURE_DEVIATION = 0.03;
/** Without it, hundreds of correlated features would dominate the few summary features. */
const SUMMARY_FEATURE_GAIN = 4;
const DROPOUT_PROBABILITY = 0.06;
/** In standard deviations. The absolute error is rounded off within this distance of 0. */
const SMOOTH_ERROR_RADIUS = 0.1;
const MAX_QUANTIZED_WEIGHT = 99;

export function roundSignificant(value: number): number {
  return Number(value.toPrecision(4));
}

export function computeAbsoluteErrorSlope(standardizedError: number): number {
  return clamp(standardizedError / SMOOTH_ERROR_RADIUS, -1, 1);
}

export function fitFeatureScaling(examples: Example[]): FeatureScaling {
  const features = new Matrix(examples.map((example) => example.features));
  return {
    featureMeans: features.mean('column').map(roundSignificant),
    featureDeviations: features
      .standardDeviation('column')
      .map((value) => roundSignificant(value + MIN_FEATURE_DEVIATION)),
  };
}

export function standardizeExample<Item extends Example>(
  scaling: FeatureScaling,
  example: Item,
): Item {
  return { ...example, features: standardizeFeatures(scaling, example.features) };
}

function quantizeNeuron({ weights, bias }: TrainedNeuron): Neuron {
  const scale = roundSignificant(Math.max(...weights.map(Math.abs)) / MAX_QUANTIZED_WEIGHT);
  return {
    weights: weights.map((weight) => Math.round(weight / scale)),
    scale,
    bias: roundSignificant(bias),
  };
}

export function fitNetwork(problem: NetworkProblem, random: Random): Network {
  const { drawExample, summaryFeatureCount, featureNoises, outputMeans, outputDeviations } =
    problem;
  const featureCount = drawExample().features.length;
  const convertOutput = (standardizedOutput: number, index: number): number =>
    standardizedOutput * outputDeviations[index] + outputMeans[index];

  function drawInput(feature: number, column: number): number {
    if (column < summaryFeatureCount) return feature * SUMMARY_FEATURE_GAIN;
    if (random.drawBoolean(DROPOUT_PROBABILITY)) return 0;
    // Uniform noise takes a tenth of the time of normal noise.
    const maxNoise = Math.sqrt(3) * (featureNoises?.[column] ?? 0);
    return (feature + random.drawUniform(-maxNoise, maxNoise)) / (1 - DROPOUT_PROBABILITY);
  }

  function drawBatch(): Batch {
    const examples = Array.from({ length: BATCH_SIZE }, drawExample);
    const inputs = new Float32Array(BATCH_SIZE * featureCount);
    for (const [row, { features }] of examples.entries()) {
      for (let column = 0; column < featureCount; column++)
        inputs[row * featureCount + column] = drawInput(features[column], column);
    }
    return {
      inputs: tensor2d(inputs, [BATCH_SIZE, featureCount]),
      computeLossGradient: (outputRows) =>
        examples.map(({ targets }, row) =>
          problem.computeLossSlopes(outputRows[row].map(convertOutput), targets),
        ),
    };
  }

  const sizes = [featureCount, ...problem.hiddenSizes, outputMeans.length];
  const layers = trainNetwork({ ...problem, sizes, drawBatch }, random);
  // The engine applies no gain and no output scaling, so both are folded into the weights.
  for (const { weights } of layers[0]) {
    for (let column = 0; column < summaryFeatureCount; column++)
      weights[column] *= SUMMARY_FEATURE_GAIN;
  }
  for (const [index, neuron] of layers[layers.length - 1].entries()) {
    neuron.weights = neuron.weights.map((weight) => weight * outputDeviations[index]);
    neuron.bias = convertOutput(neuron.bias, index);
  }
  return layers.map((neurons) => neurons.map(quantizeNeuron));
}
