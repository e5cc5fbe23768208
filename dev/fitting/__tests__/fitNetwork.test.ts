import { runNetwork } from '../../../engine/estimators/Ensemble';
import { computeMean } from '../../../utils/statistics';
import { createRandom } from '../createRandom';
import { computeAbsoluteErrorSlope, fitNetwork } from '../fitNetwork';
import { loadTrainingBackend } from '../trainNetwork';

const TARGET_MEAN = 50;
const TARGET_DEVIATION = 10;

function drawExample(random) {
  const features = [random.drawUniform(-1.7, 1.7), random.drawUniform(-1.7, 1.7)];
  return { features, targets: [TARGET_MEAN + TARGET_DEVIATION * features[0] * features[1]] };
}

function fitProduct(stepCount) {
  const random = createRandom(1);
  const problem = {
    hiddenSizes: [12],
    stepCount,
    weightDecay: 0.6,
    summaryFeatureCount: 2,
    drawExample: () => drawExample(random),
    outputMeans: [TARGET_MEAN],
    outputDeviations: [TARGET_DEVIATION],
    computeLossSlopes: ([output], [target]) => [
      computeAbsoluteErrorSlope((output - target) / TARGET_DEVIATION),
    ],
  };
  return fitNetwork(problem, random);
}

beforeAll(loadTrainingBackend);

test('a fitted network, run by the engine, gives the product of two features in its own unit', () => {
  const [network, random] = [fitProduct(1500), createRandom(2)];
  const errors = Array.from({ length: 200 }, () => {
    const { features, targets } = drawExample(random);
    return Math.abs(runNetwork(network, features)[0] - targets[0]);
  });
  expect(computeMean(errors)).toBeLessThan(0.15 * TARGET_DEVIATION);
});

test('the same seed gives the same network', () => {
  expect(fitProduct(20)).toEqual(fitProduct(20));
});
