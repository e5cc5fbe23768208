import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';

import type { Random } from './createRandom';

/** One row for each example. */
export interface Batch {
  inputs: tf.Tensor2D;
  /** The derivative of each example's loss by each of its outputs. */
  computeLossGradient(outputs: number[][]): number[][];
}

export interface Training {
  /** The input count, then the neuron count of each layer. */
  sizes: number[];
  stepCount: number;
  weightDecay: number;
  drawBatch(): Batch;
}

export interface TrainedNeuron {
  weights: number[];
  bias: number;
}

interface Parameter {
  values: tf.Variable;
  applyGradient(gradient: tf.Tensor, learningRate: number): void;
}

interface Layer {
  /** One row for each input, and one column for each neuron. */
  weights: Parameter;
  biases: Parameter;
}

const PEAK_LEARNING_RATE = 0.005;
const WARM_UP_STEP_COUNT = 100;
const GRADIENT_SMOOTHING = 0.1;
const SQUARE_SMOOTHING = 0.01;

function updateAverage(average: tf.Variable, value: tf.Tensor, smoothing: number): void {
  average.assign(tf.add(tf.mul(average, 1 - smoothing), tf.mul(value, smoothing)));
}

/** With the AdamW optimiser, which TensorFlow.js lacks. */
function createParameter(initialValues: tf.Tensor, decay: number): Parameter {
  const values = tf.variable(initialValues);
  const [means, squares] = [tf.variable(tf.zerosLike(values)), tf.variable(tf.zerosLike(values))];
  return {
    values,
    applyGradient(gradient, learningRate) {
      updateAverage(means, gradient, GRADIENT_SMOOTHING);
      updateAverage(squares, tf.square(gradient), SQUARE_SMOOTHING);
      const step = tf.div(means, tf.add(tf.sqrt(squares), 1e-6));
      values.assign(tf.sub(tf.mul(values, 1 - learningRate * decay), tf.mul(step, learningRate)));
    },
  };
}

/** Backpropagation. `tf.grads` would use transposed products, six times as slow in WebAssembly. */
function trainOnBatch(layers: Layer[], batch: Batch, learningRate: number): void {
  const inputs: tf.Tensor[] = [batch.inputs];
  const activationSlopes: tf.Tensor[] = [];
  const computeSums = ({ weights, biases }: Layer, index: number): tf.Tensor2D =>
    tf.add(tf.matMul(inputs[index], weights.values), biases.values);
  const lastIndex = layers.length - 1;
  for (let index = 0; index < lastIndex; index++) {
    const sums = computeSums(layers[index], index);
    const sigmoids = tf.sigmoid(sums);
    const activations = tf.mul(sums, sigmoids);
    inputs.push(activations);
    activationSlopes.push(tf.add(sigmoids, tf.mul(activations, tf.sub(1, sigmoids))));
  }

  const outputs = computeSums(layers[lastIndex], lastIndex).arraySync();
  let gradient: tf.Tensor = tf.tensor2d(batch.computeLossGradient(outputs));
  for (let index = lastIndex; index >= 0; index--) {
    const { weights, biases } = layers[index];
    const weightGradient = tf.matMul(tf.transpose(inputs[index]), gradient);
    biases.applyGradient(tf.sum(gradient, 0), learningRate);
    if (index > 0) {
      const inputGradient = tf.matMul(gradient, tf.transpose(weights.values));
      gradient = tf.mul(inputGradient, activationSlopes[index - 1]);
    }
    weights.applyGradient(weightGradient, learningRate);
  }
}

/** Call it once before `trainNetwork`. */
export async function loadTrainingBackend(): Promise<void> {
  await tf.setBackend('wasm');
}

/** A multilayer perceptron with the engine's activation, the sigmoid linear unit. */
export function trainNetwork(
  { sizes, stepCount, weightDecay, drawBatch }: Training,
  random: Random,
): TrainedNeuron[][] {
  const layers = sizes.slice(1).map((neuronCount, index): Layer => {
    const drawWeight = (): number => random.drawNormal(0.5 / Math.sqrt(sizes[index]));
    return {
      weights: createParameter(tf.rand([sizes[index], neuronCount], drawWeight), weightDecay),
      biases: createParameter(tf.zeros([neuronCount]), 0),
    };
  });
  for (let step = 0; step < stepCount; step++) {
    const schedule = Math.min((step + 1) / WARM_UP_STEP_COUNT, 1 - step / stepCount);
    tf.tidy(() => trainOnBatch(layers, drawBatch(), PEAK_LEARNING_RATE * schedule));
  }
  return layers.map(({ weights, biases }) => {
    const weightRows = tf.transpose(weights.values).arraySync() as number[][];
    return Array.from(biases.values.dataSync(), (bias, index) => ({
      weights: weightRows[index],
      bias,
    }));
  });
}
