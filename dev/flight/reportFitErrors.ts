// Prints the fit's errors on simulated kicks, in conditions that differ from its own model.
import {
  CROPPED_TO_3_BY_4,
  LETTERBOXED,
  simulateKick,
  type Conditions,
  type SimulatedKick,
} from './simulateKick';
import { estimateFlight } from '../../engine/ball/estimateFlight';
import type { Flight } from '../../schemas/flight';
import { computeMean } from '../../utils/statistics';

type Estimator = (kick: SimulatedKick) => Flight;

const KICK_COUNT = 200;
const QUANTITIES = [
  'directionDeg',
  'launchAngleDeg',
  'speedMps',
  'distanceYd',
  'goodFromYd',
] as const;

const estimateFromVideo: Estimator = ({ track }) => estimateFlight(track);
const estimateWithDistance: Estimator = ({ track, truth }) =>
  estimateFlight(track, { distanceYd: truth.distanceYd });
const estimateWithSensors: Estimator = ({ track, camera }) =>
  estimateFlight({ ...track, scene: { ...track.scene, ...camera } });
const estimateWithoutUprights: Estimator = (kick) =>
  estimateWithSensors({ ...kick, track: { ...kick.track, uprights: null } });

const SCENARIOS: Record<string, [Partial<Conditions>, Estimator?]> = {
  calm: [{}],
  'half the drag': [{ dragPerM: 0.006 }],
  'twice the drag': [{ dragPerM: 0.024 }],
  'no lift': [{ liftPerM: 0 }],
  'lift of filmed kicks': [{ liftPerM: 0.012 }],
  'lift linear in speed': [{ liftPerM: 0, liftPerS: 0.2 }],
  'headwind 6 m/s': [{ tailwindMps: -6 }],
  'tailwind 6 m/s': [{ tailwindMps: 6 }],
  'crosswind 6 m/s': [{ crosswindMps: 6 }],
  'youth, 80% of an adult': [
    { kickerSize: 0.8 },
    ({ track }) => estimateFlight(track, { level: 'youth' }),
  ],
  '0.8 s of flight': [{ trackedMs: 800 }],
  'wrong post width': [{ postWidthM: 5.639 }],
  'zoom 0.5x': [{ zoom: 0.5 }],
  'zoom 1.3x': [{ zoom: 1.3 }],
  'zoom 2x': [{ zoom: 2 }],
  'zoom 2x, known distance': [{ zoom: 2 }, estimateWithDistance],
  'cropped to 3:4': [CROPPED_TO_3_BY_4],
  letterboxed: [LETTERBOXED],
  'measured lens and pitch': [{}, estimateWithSensors],
  'the same, no uprights': [{}, estimateWithoutUprights],
};

function summarizeScenario(
  conditions: Partial<Conditions>,
  estimate = estimateFromVideo,
): Record<string, string> {
  const kicks = Array.from({ length: KICK_COUNT }, (_, seed) => simulateKick(seed, conditions));
  const flights = kicks.map(estimate);
  const describeErrors = (key: keyof SimulatedKick['truth']): [string, string] => {
    const errors = flights.flatMap(({ [key]: value }, index) => {
      const expected = kicks[index].truth[key];
      if (value === null) return [];
      return typeof value === 'number'
        ? Math.abs(value - Number(expected))
        : 100 * Number(value !== expected);
    });
    const givenPercent = Math.round((100 * errors.length) / KICK_COUNT);
    return [key, errors.length > 0 ? `${computeMean(errors).toFixed(1)} (${givenPercent}%)` : '-'];
  };
  return Object.fromEntries([...QUANTITIES, 'result' as const].map(describeErrors));
}

console.log('Mean error, or percent of wrong results; in brackets, the kicks that got a value');
console.table(
  Object.fromEntries(
    Object.entries(SCENARIOS).map(([name, scenario]) => [name, summarizeScenario(...scenario)]),
  ),
);
