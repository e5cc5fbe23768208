import { Matrix } from 'ml-matrix';

import type { Random } from './createRandom';
import { applyActivation } from '../../engine/estimators/Ensemble';
import { computeSigmoid } from '../../utils/statistics';

/** One row for each example. */
export interface Batch {
  inputs: Matrix;
  /** The derivative of each example's loss by each of its outputs. */
  computeLossGradient(outputs: Matrix): Matrix;
}

export interface Layer {
  /** One row for each input, and one column for each neuron. */
  weights: Matrix;
  biases: Matrix;
}

const PEAK_LEARNING_RATE = 0.005;
const WARM_UP_STEP_COUNT = 100;
const WEIGHT_DECAY = 0.6;
const GRADIENT_SMOOTHING = 0.1;
const SQUARE_SMOOTHING = 0.01;

/** AdamW. The returned function changes `parameters` in place. */
function createOptimizer(
  parameters: Matrix,
  decay: number,
): (gradient: Matrix, rate: number) => void {
  const { rows, columns } = parameters;
  const [means, squares] = [new Float64Array(rows * columns), new Float64Array(rows * columns)];
  return (gradient, rate) => {
    for (let row = 0, index = 0; row < rows; row++) {
      for (let column = 0; column < columns; column++, index++) {
        const [slope, value] = [gradient.get(row, column), parameters.get(row, column)];
        means[index] += GRADIENT_SMOOTHING * (slope - means[index]);
        squares[index] += SQUARE_SMOOTHING * (slope * slope - squares[index]);
        const step = means[index] / (Math.sqrt(squares[index]) + 1e-6) + decay * value;
        parameters.set(row, column, value - rate * step);
      }
    }
  };
}

function mapMatrix(matrix: Matrix, mapValue: (value: number) => number): Matrix {
  const result = new Matrix(matrix.rows, matrix.columns);
  return result.apply((row, column) => result.set(row, column, mapValue(matrix.get(row, column))));
}

function computeActivationSlope(value: number): number {
  const sigmoid = computeSigmoid(value);
  return sigmoid * (1 + value * (1 - sigmoid));
}

/** Backpropagation. `sizes` has the input count, then the neuron count of each layer. */
export function trainNetwork(
  sizes: number[],
  stepCount: number,
  drawBatch: () => Batch,
  random: Random,
): Layer[] {
  const layers = sizes.slice(1).map((neuronCount, index) => {
    const drawWeight = (): number => random.drawNormal(0.5 / Math.sqrt(sizes[index]));
    const weights = Matrix.random(sizes[index], neuronCount, { random: drawWeight });
    const biases = Matrix.zeros(1, neuronCount);
    return {
      weights,
      biases,
      updateWeights: createOptimizer(weights, WEIGHT_DECAY),
      updateBiases: createOptimizer(biases, 0),
    };
  });

  for (let step = 0; step < stepCount; step++) {
    const batch = drawBatch();
    const inputs: Matrix[] = [];
    const sums: Matrix[] = [];
    for (const [index, { weights, biases }] of layers.entries()) {
      inputs.push(index === 0 ? batch.inputs : mapMatrix(sums[index - 1], applyActivation));
      sums.push(inputs[index].mmul(weights).addRowVector(biases));
    }

    const rate =
      PEAK_LEARNING_RATE * Math.min((step + 1) / WARM_UP_STEP_COUNT, 1 - step / stepCount);
    let gradient = batch.computeLossGradient(sums[sums.length - 1]);
    for (let index = layers.length - 1; index >= 0; index--) {
      const { weights, updateWeights, updateBiases } = layers[index];
      const weightGradient = inputs[index].transposeMultiply(gradient);
      updateBiases(Matrix.rowVector(gradient.sum('column')), rate);
      if (index > 0)
        gradient = gradient
          .mmul(weights.transpose())
          .mul(mapMatrix(sums[index - 1], computeActivationSlope));
      updateWeights(weightGradient, rate);
    }
  }
  return layers;
}
