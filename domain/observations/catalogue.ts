import { FAULTS } from './faults';
import type { ObservationDefinition } from './ObservationDefinition';
import { STRENGTHS } from './strengths';
import type { Observation } from '../../schemas/observation';

export type CatalogueEntry = ObservationDefinition & Pick<Observation, 'kind'>;

/** What shows from behind and none of the six checks measures. */
export const OBSERVATION_CATALOGUE: readonly CatalogueEntry[] = [
  ...FAULTS.map((fault) => ({ ...fault, kind: 'fault' as const })),
  ...STRENGTHS.map((strength) => ({ ...strength, kind: 'strength' as const })),
];
