import type { Random } from './createRandom';
import {
  computeAbsoluteErrorSlope,
  fitFeatureScaling,
  fitNetwork,
  standardizeExample,
  type Example,
} from './fitNetwork';
import type { Ensemble } from '../../engine/estimators/Ensemble';
import { SUMMARY_FEATURE_COUNT } from '../../engine/estimators/viewFeatures';
import { computeSigmoid } from '../../utils/statistics';

const HIDDEN_SIZES = [64, 48];
const STEP_COUNT = 10000;
const WEIGHT_DECAY = 0.4;
// In the order of `EVENT_OUTPUT_KEYS`.
const LOGIT_COUNT = 2;
const OUTPUT_MEANS = [0, 0, 0, 70, 120];
const OUTPUT_DEVIATIONS = [2, 2, 30, 30, 30];
const OUTPUT_LOSS_WEIGHTS = [4, 4, 1, 0.5, 1];

/** Logistic for the log-odds and the absolute error for the times, where they are known. */
function computeLossSlopes(outputs: number[], targets: number[]): number[] {
  return targets.map((target, index) => {
    if (Number.isNaN(target)) return 0;
    const slope =
      index < LOGIT_COUNT
        ? computeSigmoid(outputs[index]) - target
        : computeAbsoluteErrorSlope((outputs[index] - target) / OUTPUT_DEVIATIONS[index]);
    return OUTPUT_LOSS_WEIGHTS[index] * slope;
  });
}

export function fitEventModel(rawExamples: Example[], random: Random): Ensemble {
  const scaling = fitFeatureScaling(rawExamples);
  const examples = rawExamples.map((example) => standardizeExample(scaling, example));
  const problem = {
    hiddenSizes: HIDDEN_SIZES,
    stepCount: STEP_COUNT,
    weightDecay: WEIGHT_DECAY,
    summaryFeatureCount: SUMMARY_FEATURE_COUNT,
    drawExample: () => random.drawItem(examples),
    outputMeans: OUTPUT_MEANS,
    outputDeviations: OUTPUT_DEVIATIONS,
    computeLossSlopes,
  };
  return { ...scaling, networks: [fitNetwork(problem, random)] };
}
