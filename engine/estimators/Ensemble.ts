import { clamp } from '../../utils/clamp';
import { computeSigmoid } from '../../utils/statistics';

/** `weights` are small integers, which keeps the fitted files short; `scale` is their unit. */
export interface Neuron {
  weights: number[];
  scale: number;
  bias: number;
}

/** A multilayer perceptron: each layer but the last is followed by `applyActivation`. */
export type Network = Neuron[][];

export interface FeatureScaling {
  featureMeans: number[];
  featureDeviations: number[];
}

/** Networks that were fitted separately to the same features and targets. */
export interface Ensemble extends FeatureScaling {
  networks: Network[];
}

/** In standard deviations, so that one misplaced joint cannot dominate an estimate. */
const MAX_INPUT = 3.5;

export function standardizeFeatures(scaling: FeatureScaling, features: number[]): number[] {
  const { featureMeans, featureDeviations } = scaling;
  return features.map((value, index) =>
    clamp((value - featureMeans[index]) / featureDeviations[index], -MAX_INPUT, MAX_INPUT),
  );
}

/** The sigmoid linear unit. */
export function applyActivation(value: number): number {
  return value * computeSigmoid(value);
}

function runLayer(neurons: Neuron[], inputs: number[]): number[] {
  return neurons.map(({ weights, scale, bias }) => {
    let sum = 0;
    for (let index = weights.length - 1; index >= 0; index--) sum += weights[index] * inputs[index];
    return scale * sum + bias;
  });
}

export function runNetwork([firstLayer, ...laterLayers]: Network, inputs: number[]): number[] {
  return laterLayers.reduce(
    (values, layer) => runLayer(layer, values.map(applyActivation)),
    runLayer(firstLayer, inputs),
  );
}
