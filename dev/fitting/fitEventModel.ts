import type { Random } from './createRandom';
import {
  computeAbsoluteErrorSlope,
  fitFeatureScaling,
  fitNetwork,
  type Example,
} from './fitNetwork';
import { standardizeFeatures, type Ensemble } from '../../engine/estimators/Ensemble';
import { computeSigmoid } from '../../utils/statistics';

const HIDDEN_SIZES = [48, 48];
const STEP_COUNT = 4000;
// In the order of `EVENT_OUTPUT_KEYS`.
const OUTPUT_MEANS = [0, 0, 70, 120];
const OUTPUT_DEVIATIONS = [2, 30, 30, 30];
const OUTPUT_LOSS_WEIGHTS = [4, 1, 0.5, 1];

/** Logistic for the first output, and the absolute error for the times that are known. */
function computeLossSlopes(outputs: number[], targets: number[]): number[] {
  return targets.map((target, index) => {
    if (Number.isNaN(target)) return 0;
    const slope =
      index === 0
        ? computeSigmoid(outputs[index]) - target
        : computeAbsoluteErrorSlope((outputs[index] - target) / OUTPUT_DEVIATIONS[index]);
    return OUTPUT_LOSS_WEIGHTS[index] * slope;
  });
}

export function fitEventModel(rawExamples: Example[], random: Random): Ensemble {
  const scaling = fitFeatureScaling(rawExamples);
  const examples = rawExamples.map(({ features, targets }) => ({
    features: standardizeFeatures(scaling, features),
    targets,
  }));
  const problem = {
    hiddenSizes: HIDDEN_SIZES,
    stepCount: STEP_COUNT,
    drawExample: () => random.drawItem(examples),
    outputMeans: OUTPUT_MEANS,
    outputDeviations: OUTPUT_DEVIATIONS,
    computeLossSlopes,
  };
  return { ...scaling, networks: [fitNetwork(problem, random)] };
}
