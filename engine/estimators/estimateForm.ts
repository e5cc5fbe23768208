import { runNetwork, standardizeFeatures, type Ensemble } from './Ensemble';
import { CHECK_KEYS } from '../../schemas/terms';
import { computeMean } from '../../utils/statistics';

/** Each network gives these values in this order, then the logarithm of each one's mean error. */
export const FORM_KEYS = [
  ...CHECK_KEYS,
  'plant_width',
  'camera_azimuth',
  // No readout uses it, but a network that must learn it corrects better for perspective.
  'camera_elevation',
] as const;
export type FormKey = (typeof FORM_KEYS)[number];

export interface FormModel extends Ensemble {
  /** In the order of `FORM_KEYS`: the true error on an unseen take over the networks' own. */
  errorScales: number[];
  /** The `novelty` that almost no fitted kick exceeds. */
  maxNovelty: number;
}

export interface Estimate {
  value: number;
  /** The mean absolute error. */
  error: number;
}

interface FormEstimates extends Record<FormKey, Estimate> {
  /** The mean square of the standardised features: near 1 for a typical fitted kick. */
  novelty: number;
}

export function estimateForm(model: FormModel, features: number[]): FormEstimates {
  const inputs = standardizeFeatures(model, features);
  const outputs = model.networks.map((network) => runNetwork(network, inputs));
  const entries = FORM_KEYS.map((formKey, index) => {
    const values = outputs.map((output) => output[index]);
    const value = computeMean(values);
    const ownError = computeMean(
      outputs.map((output) => Math.exp(output[FORM_KEYS.length + index])),
    );
    // The networks disagree on a kick that is far from their data, which no one of them can know.
    const disagreement =
      Math.hypot(...values.map((other) => other - value)) / Math.sqrt(values.length);
    return [
      formKey,
      { value, error: Math.hypot(model.errorScales[index] * ownError, disagreement) },
    ];
  });
  return {
    ...Object.fromEntries(entries),
    novelty: computeMean(inputs.map((input) => input ** 2)),
  };
}
