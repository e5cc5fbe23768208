import { Matrix } from 'ml-matrix';

import type { Random } from './createRandom';
import { trainNetwork, type Batch, type Layer } from './trainNetwork';
import type { FeatureScaling, Network, Neuron } from '../../engine/estimators/Ensemble';
import { SUMMARY_FEATURE_COUNT } from '../../engine/estimators/viewFeatures';
import { clamp } from '../../utils/clamp';

export interface Example {
  features: number[];
  targets: number[];
}

interface NetworkProblem {
  hiddenSizes: number[];
  stepCount: number;
  /** Its features are standardised. */
  drawExample(): Example;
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

function quantizeLayer({ weights, biases }: Layer): Neuron[] {
  return biases.getRow(0).map((bias, index) => {
    const values = weights.getColumn(index);
    const scale = roundSignificant(Math.max(...values.map(Math.abs)) / MAX_QUANTIZED_WEIGHT);
    return {
      weights: values.map((value) => Math.round(value / scale)),
      scale,
      bias: roundSignificant(bias),
    };
  });
}

export function fitNetwork(problem: NetworkProblem, random: Random): Network {
  const { drawExample, outputMeans, outputDeviations } = problem;
  const gains = drawExample().features.map((_, index) =>
    index < SUMMARY_FEATURE_COUNT ? SUMMARY_FEATURE_GAIN : 1,
  );

  function drawBatch(): Batch {
    const examples = Array.from({ length: BATCH_SIZE }, drawExample);
    const inputs = Matrix.zeros(BATCH_SIZE, gains.length);
    for (const [row, { features }] of examples.entries()) {
      for (let column = 0; column < features.length; column++) {
        if (column < SUMMARY_FEATURE_COUNT)
          inputs.set(row, column, features[column] * SUMMARY_FEATURE_GAIN);
        else if (!random.drawBoolean(DROPOUT_PROBABILITY))
          inputs.set(row, column, features[column] / (1 - DROPOUT_PROBABILITY));
      }
    }
    function computeLossGradient(standardizedOutputs: Matrix): Matrix {
      const outputs = standardizedOutputs
        .clone()
        .mulRowVector(outputDeviations)
        .addRowVector(outputMeans);
      return new Matrix(
        examples.map(({ targets }, row) => problem.computeLossSlopes(outputs.getRow(row), targets)),
      );
    }
    return { inputs, computeLossGradient };
  }

  const sizes = [gains.length, ...problem.hiddenSizes, outputMeans.length];
  const layers = trainNetwork(sizes, problem.stepCount, drawBatch, random);
  // The engine applies no gain and no output scaling, so both are folded into the weights.
  const outputLayer = layers[layers.length - 1];
  layers[0].weights.mulColumnVector(gains);
  outputLayer.weights.mulRowVector(outputDeviations);
  outputLayer.biases.mulRowVector(outputDeviations).addRowVector(outputMeans);
  return layers.map(quantizeLayer);
}
