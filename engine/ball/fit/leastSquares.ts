import { levenbergMarquardt } from 'ml-levenberg-marquardt';
import { CholeskyDecomposition, inverse, Matrix } from 'ml-matrix';

export interface Gaussian {
  mean: number;
  /** The standard deviation. */
  deviation: number;
}

type Values<Name extends string> = Record<Name, number>;

export interface Solution<Name extends string> {
  values: Values<Name>;
  /** Minus twice the log probability of the data under these priors, up to a constant. */
  deviance: number;
  /** The distribution of each quantity that `derive` computes, to first order. */
  propagateErrors<Key extends string>(
    derive: (values: Values<Name>) => Values<Key>,
  ): Record<Key, Gaussian>;
}

/** In prior deviations. */
const GRADIENT_STEP = 1e-4;
/** The library has no test of convergence, so it runs a fixed number of iterations. */
const COLD_ITERATION_COUNT = 6;
const WARM_ITERATION_COUNT = 3;
const MAX_Z_SCORE = 8;
const MAX_RESIDUAL = 1000;

export function computeZScore(value: number, { mean, deviation }: Gaussian): number {
  return (value - mean) / deviation;
}

/** A trial far from the solution can give NaN or Infinity, on which the library throws. */
function limitResidual(residual: number): number {
  return Math.abs(residual) < MAX_RESIDUAL ? residual : MAX_RESIDUAL;
}

export function mapValues<Key extends string, Input, Output>(
  record: Record<Key, Input>,
  convert: (value: Input, key: Key, index: number) => Output,
): Record<Key, Output> {
  const result = {} as Record<Key, Output>;
  (Object.keys(record) as Key[]).forEach((key, index) => {
    result[key] = convert(record[key], key, index);
  });
  return result;
}

/**
 * The most probable values. Each residual must be divided by its standard deviation. `start` is the
 * solution of a similar problem.
 */
export function solveLeastSquares<Name extends string>(
  priors: Record<Name, Gaussian>,
  listResiduals: (values: Values<Name>) => number[],
  start?: Values<Name>,
): Solution<Name> {
  // The library sees z-scores, which have one scale and are their own prior residuals.
  const convertToValues = (zScores: number[]): Values<Name> =>
    mapValues(priors, ({ mean, deviation }, _, index) => mean + deviation * zScores[index]);
  const listAllResiduals = (zScores: number[]): number[] =>
    listResiduals(convertToValues(zScores)).map(limitResidual).concat(zScores);

  const initialValues = Object.values<number>(
    mapValues(priors, (prior, name) => (start ? computeZScore(start[name], prior) : 0)),
  );
  const rowIndices = listAllResiduals(initialValues).map((_, index) => index);
  const { parameterValues: zScores, parameterError: squareSum } = levenbergMarquardt(
    { x: rowIndices, y: rowIndices.map(() => 0) },
    (trialScores) => {
      const residuals = listAllResiduals(trialScores);
      return (rowIndex) => residuals[rowIndex];
    },
    {
      initialValues,
      minValues: initialValues.map(() => -MAX_Z_SCORE),
      maxValues: initialValues.map(() => MAX_Z_SCORE),
      gradientDifference: GRADIENT_STEP,
      maxIterations: start ? WARM_ITERATION_COUNT : COLD_ITERATION_COUNT,
    },
  );

  const stepAlong = (direction: number[]): number[] =>
    zScores.map((zScore, index) => zScore + GRADIENT_STEP * direction[index]);
  const unitVectors = Matrix.eye(zScores.length).to2DArray();
  const gradients = new Matrix(unitVectors.map((vector) => listAllResiduals(stepAlong(vector))))
    .subRowVector(listAllResiduals(zScores))
    .div(GRADIENT_STEP);
  const precisionRoot = new CholeskyDecomposition(gradients.mmulByTranspose())
    .lowerTriangularMatrix;
  const logDeterminant = 2 * precisionRoot.diag().reduce((sum, value) => sum + Math.log(value), 0);
  const values = convertToValues(zScores);

  return {
    values,
    deviance: squareSum + logDeterminant,
    propagateErrors(derive) {
      // Each row is an independent error of one standard deviation.
      const errorVectors = inverse(precisionRoot).to2DArray();
      const samples = errorVectors.map((vector) => derive(convertToValues(stepAlong(vector))));
      return mapValues(derive(values), (mean, key) => ({
        mean,
        deviation: Math.hypot(...samples.map((sample) => sample[key] - mean)) / GRADIENT_STEP,
      }));
    },
  };
}
