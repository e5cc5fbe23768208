import { createFormExample } from './examples/formExamples';
import type { LabelledKick } from './examples/LabelledKick';
import { roundSignificant } from './fitNetwork';
import type { Ensemble } from '../../engine/estimators/Ensemble';
import { estimateForm, FORM_KEYS, type FormModel } from '../../engine/estimators/estimateForm';
import { computeMean } from '../../utils/statistics';

/** An error is not proportional to its scale, so the scale is found by iteration. */
const ITERATION_COUNT = 4;
const NOVELTY_QUANTILE = 0.99;

/** Makes the stated errors match the true ones on `kicks`, which `ensemble` must not have seen. */
export function calibrateFormModel(
  ensemble: Ensemble,
  kicks: LabelledKick[],
  fittedKicks: LabelledKick[],
): FormModel {
  const model = { ...ensemble, errorScales: FORM_KEYS.map(() => 1), maxNovelty: Infinity };
  const examples = kicks.map(createFormExample);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const errorRatios = examples.map(({ features, targets }) => {
      const estimates = estimateForm(model, features);
      return FORM_KEYS.map(
        (key, index) => Math.abs(estimates[key].value - targets[index]) / estimates[key].error,
      );
    });
    // A scale is at least 1: the networks' errors include perturbations that `kicks` lack.
    model.errorScales = model.errorScales.map((scale, index) =>
      roundSignificant(
        Math.max(1, scale * computeMean(errorRatios.map((ratios) => ratios[index]))),
      ),
    );
  }
  const novelties = fittedKicks
    .map((kick) => estimateForm(model, createFormExample(kick).features).novelty)
    .sort((a, b) => a - b);
  return {
    ...model,
    maxNovelty: roundSignificant(novelties[Math.floor(NOVELTY_QUANTILE * novelties.length)]),
  };
}
