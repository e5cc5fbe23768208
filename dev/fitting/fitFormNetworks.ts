import { Matrix } from 'ml-matrix';

import type { Random } from './createRandom';
import { perturbFormExample, type FormExample } from './examples/formExamples';
import type { LabelledKick } from './examples/LabelledKick';
import { computeAbsoluteErrorSlope, fitFeatureScaling, fitNetwork } from './fitNetwork';
import { standardizeFeatures, type Ensemble } from '../../engine/estimators/Ensemble';
import { SUMMARY_FEATURE_COUNT } from '../../engine/estimators/viewFeatures';

/** Each network leaves out one take of each performer, so that they disagree on unseen motion. */
export const LEFT_OUT_TAKES = [
  ['10_01', '74_04'],
  ['10_03', '74_05'],
  ['10_06', '74_03'],
  ['11_01', '74_06'],
];
const HIDDEN_SIZES = [96, 96];
const STEP_COUNT = 11000;
const WEIGHT_DECAY = 0.3;
/** In leg lengths. Without it, a network relies on details that differ between copies of a video. */
const FEATURE_NOISE = 0.035;
const COPIES_PER_RENDERED_KICK = 6;
/** The share of each batch. The other examples are simulated. */
const RENDERED_SHARE = 0.2;
const ERROR_LOSS_WEIGHT = 0.3;
const MAX_ERROR_RATIO = 5;
/** A check's mean error over its standard deviation. */
const TYPICAL_RELATIVE_ERROR = 0.35;

/**
 * The Laplace likelihood. A value's slope grows only with the square root of its precision, so that
 * a kick with a large expected error still contributes to the gradient.
 */
function computeLossSlopes(outputs: number[], targets: number[], deviations: number[]): number[] {
  const slopes = targets.map((target, index) => {
    const [error, expectedError] = [
      outputs[index] - target,
      Math.exp(outputs[targets.length + index]),
    ];
    const precision = (TYPICAL_RELATIVE_ERROR * deviations[index]) / expectedError;
    return {
      value:
        computeAbsoluteErrorSlope(error / deviations[index]) *
        Math.sqrt(Math.min(precision, MAX_ERROR_RATIO)),
      logError:
        ERROR_LOSS_WEIGHT * (1 - Math.min(Math.abs(error) / expectedError, MAX_ERROR_RATIO)),
    };
  });
  return [...slopes.map(({ value }) => value), ...slopes.map(({ logError }) => logError)];
}

export function fitFormNetworks(
  renderedKicks: LabelledKick[],
  simulatedKicks: Iterable<LabelledKick>,
  random: Random,
): Ensemble {
  const perturbKick = (kick: LabelledKick): FormExample => perturbFormExample(kick, random);
  const rendered = renderedKicks.flatMap((kick) =>
    Array.from({ length: COPIES_PER_RENDERED_KICK }, () => perturbKick(kick)),
  );
  const simulated = Array.from(simulatedKicks, perturbKick);
  const scaling = fitFeatureScaling(rendered);
  for (const example of [...rendered, ...simulated])
    example.features = standardizeFeatures(scaling, example.features);

  const targetMatrix = new Matrix(rendered.map(({ targets }) => targets));
  const deviations = targetMatrix.standardDeviation('column');
  const networks = LEFT_OUT_TAKES.map((takes) => {
    console.log(`Fitting a form network without takes ${takes.join(' and ')}`);
    const isKept = ({ sourceTakes }: FormExample): boolean =>
      !sourceTakes.some((take) => takes.includes(take));
    const [keptRendered, keptSimulated] = [rendered.filter(isKept), simulated.filter(isKept)];
    return fitNetwork(
      {
        hiddenSizes: HIDDEN_SIZES,
        stepCount: STEP_COUNT,
        weightDecay: WEIGHT_DECAY,
        summaryFeatureCount: SUMMARY_FEATURE_COUNT,
        featureNoises: scaling.featureDeviations.map((deviation) => FEATURE_NOISE / deviation),
        drawExample: () =>
          random.drawItem(random.drawBoolean(RENDERED_SHARE) ? keptRendered : keptSimulated),
        outputMeans: [
          ...targetMatrix.mean('column'),
          ...deviations.map((value) => Math.log(TYPICAL_RELATIVE_ERROR * value)),
        ],
        outputDeviations: [...deviations, ...deviations.map(() => 1)],
        computeLossSlopes: (outputs, targets) => computeLossSlopes(outputs, targets, deviations),
      },
      random,
    );
  });

  return { ...scaling, networks };
}
