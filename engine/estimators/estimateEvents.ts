import { runNetwork, standardizeFeatures, type Ensemble } from './Ensemble';
import { computeMean } from '../../utils/statistics';

/** Each network gives these values in this order. */
export const EVENT_OUTPUT_KEYS = [
  // The log-odds that the view's foot kicks within about 100 ms of the view's time 0.
  'kickLogit',
  // From the view's time 0.
  'contactMs',
  // Before contact.
  'backswingLeadMs',
  'driveStepLeadMs',
] as const;
export type EventEstimates = Record<(typeof EVENT_OUTPUT_KEYS)[number], number>;

export function estimateEvents(model: Ensemble, features: number[]): EventEstimates {
  const inputs = standardizeFeatures(model, features);
  const outputs = model.networks.map((network) => runNetwork(network, inputs));
  const [kickLogit, contactMs, backswingLeadMs, driveStepLeadMs] = EVENT_OUTPUT_KEYS.map(
    (_, index) => computeMean(outputs.map((output) => output[index])),
  );
  return { kickLogit, contactMs, backswingLeadMs, driveStepLeadMs };
}
