import { runNetwork, standardizeFeatures, type Ensemble } from './Ensemble';
import { createRecord } from '../../utils/createRecord';
import { computeMean } from '../../utils/statistics';

/** Each network gives these values in this order. */
export const EVENT_OUTPUT_KEYS = [
  // The log-odds that the view's foot kicks within about 100 ms of the view's time 0.
  'kickLogit',
  // The log-odds that this kick plays at half speed or slower.
  'slowMotionLogit',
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
  return createRecord(EVENT_OUTPUT_KEYS, (key) =>
    computeMean(outputs.map((output) => output[EVENT_OUTPUT_KEYS.indexOf(key)])),
  );
}
