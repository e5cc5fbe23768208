import { correlation, Matrix } from 'ml-matrix';

import type { KickTruth } from './dataset/Dataset';
import { createFormExample } from './examples/formExamples';
import type { LabelledKick } from './examples/LabelledKick';
import { getBand } from '../../domain/scoring/bands';
import { judgeValue } from '../../domain/scoring/verdicts';
import { estimateForm, type Estimate, type FormModel } from '../../engine/estimators/estimateForm';
import { CHECK_KEYS, type CheckKey } from '../../schemas/terms';
import { computeMean, roundTo } from '../../utils/statistics';

export interface Trial {
  truth: KickTruth;
  estimates: Record<CheckKey, Estimate>;
}

interface CheckAccuracy {
  meanError: number;
  constantGuessError: number;
  correlation: number;
  /** The share of errors that are within twice the stated one. */
  coverage: number;
}

const ERROR_FRACTION_STEP = 0.05;
const MIN_CORRECT_SHARE = 0.89;

export function listTrials(model: FormModel, kicks: LabelledKick[]): Trial[] {
  return kicks.map((kick) => ({
    truth: kick.truth,
    estimates: estimateForm(model, createFormExample(kick).features),
  }));
}

export function scoreCheck(trials: Trial[], checkKey: CheckKey): CheckAccuracy {
  const rows = trials.map(({ truth, estimates }) => ({
    ...estimates[checkKey],
    expected: truth.values[checkKey],
  }));
  const computeAverage = (getValue: (row: (typeof rows)[number]) => number): number =>
    roundTo(computeMean(rows.map(getValue)), 2);
  const constantGuess = computeAverage(({ expected }) => expected);
  const pairs = new Matrix(rows.map(({ value, expected }) => [value, expected]));
  return {
    meanError: computeAverage(({ value, expected }) => Math.abs(value - expected)),
    constantGuessError: computeAverage(({ expected }) => Math.abs(constantGuess - expected)),
    correlation: roundTo(correlation(pairs).get(0, 1), 2),
    coverage: computeAverage(({ value, expected, error }) =>
      Number(Math.abs(value - expected) <= 2 * error),
    ),
  };
}

/** For a high-school kicker. `correctShare` is of the verdicts that are given. */
export function scoreVerdicts(
  trials: Trial[],
  errorFraction: number,
): { givenShare: number; correctShare: number } {
  const outcomes = trials.flatMap(({ truth, estimates }) =>
    CHECK_KEYS.flatMap((checkKey) => {
      const band = getBand(checkKey, { level: 'high_school', style: truth.style });
      const verdict = judgeValue(
        estimates[checkKey].value,
        band,
        errorFraction * estimates[checkKey].error,
      );
      return verdict === 'unclear'
        ? []
        : Number(verdict === judgeValue(truth.values[checkKey], band, 0));
    }),
  );
  return {
    givenShare: outcomes.length / (trials.length * CHECK_KEYS.length),
    correctShare: computeMean(outcomes),
  };
}

/** The least margin from a band's edge, as a fraction of the error, that makes verdicts reliable. */
export function fitErrorFraction(trials: Trial[]): number {
  let errorFraction = 0;
  while (scoreVerdicts(trials, errorFraction).correctShare < MIN_CORRECT_SHARE)
    errorFraction += ERROR_FRACTION_STEP;
  return roundTo(errorFraction, 2);
}
