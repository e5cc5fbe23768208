import { studentt } from 'jstat';

import { groupBy } from '../../utils/groupBy';
import { computeMean } from '../../utils/statistics';

export interface RegressionSample {
  x: number;
  y: number;
  /** A variable whose linear effect on `y` is removed. */
  covariate?: number;
  /** Each stratum has its own intercept. */
  stratum?: unknown;
}

export interface SlopeFit {
  slope: number;
  /** Assumes independent errors of equal variance. */
  standardError: number;
  degreesOfFreedom: number;
  /** Each sample's coefficient in `slope`, which is the sum of `weights[i] * y[i]`. */
  weights: number[];
  residuals: number[];
}

/** A sum of squares below this is rounding error. */
const EPSILON = 1e-9;

function sumProducts(a: readonly number[], b: readonly number[]): number {
  return a.reduce((sum, value, index) => sum + value * b[index], 0);
}

export function sumSquares(values: readonly number[]): number {
  return sumProducts(values, values);
}

/** The residuals of a least-squares line through the origin. */
function removeProjection(values: number[], predictor: number[]): number[] {
  const squareSum = sumSquares(predictor);
  if (squareSum < EPSILON) return values;
  const slope = sumProducts(values, predictor) / squareSum;
  return values.map((value, index) => value - slope * predictor[index]);
}

/**
 * The least-squares slope of `y` on `x` at equal `covariate` and `stratum`, by the Frisch-Waugh
 * theorem. Null when those two leave no variation in `x` or in `y`, or no degree of freedom.
 */
export function fitSlope(samples: readonly RegressionSample[]): SlopeFit | null {
  const strata = [...groupBy(samples, ({ stratum }) => stratum)];
  function centerByStratum(getValue: (sample: RegressionSample) => number): number[] {
    const means = new Map(strata.map(([key, group]) => [key, computeMean(group.map(getValue))]));
    return samples.map((sample) => getValue(sample) - (means.get(sample.stratum) ?? 0));
  }

  const covariates = centerByStratum(({ covariate = 0 }) => covariate);
  const [xValues, yValues] = (['x', 'y'] as const).map((key) =>
    removeProjection(
      centerByStratum((sample) => sample[key]),
      covariates,
    ),
  );
  const parameterCount = strata.length + (sumSquares(covariates) < EPSILON ? 1 : 2);
  const degreesOfFreedom = samples.length - parameterCount;
  const xSquareSum = sumSquares(xValues);
  if (degreesOfFreedom < 1 || xSquareSum < EPSILON || sumSquares(yValues) < EPSILON) return null;

  const weights = xValues.map((x) => x / xSquareSum);
  const residuals = removeProjection(yValues, xValues);
  const residualVariance = Math.max(sumSquares(residuals), EPSILON) / degreesOfFreedom;
  return {
    slope: sumProducts(weights, yValues),
    standardError: Math.sqrt(residualVariance / xSquareSum),
    degreesOfFreedom,
    weights,
    residuals,
  };
}

/** One-sided, in the direction of `slope`. */
export function computePValue({ slope, standardError, degreesOfFreedom }: SlopeFit): number {
  return studentt.sf(Math.abs(slope) / standardError, degreesOfFreedom);
}
