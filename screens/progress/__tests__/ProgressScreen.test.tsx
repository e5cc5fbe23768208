import { screen } from '@testing-library/react-native';

import { createTestAnalysis, TEST_EVIDENCE } from '../../../dev/testing/createTestAnalysis';
import { openTab } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { getBand } from '../../../domain/scoring/bands';
import { describeBand } from '../../../domain/scoring/checkWording';

/** `specs` are oldest first, a minute apart. */
async function openProgress(specs) {
  const kicks = specs.map((spec, index) => ({ createdAt: `2027-01-07T09:${10 + index}`, ...spec }));
  await renderApp({ user: 'subscriber', now: '2027-01-07T18:00', isOnline: false, kicks });
  await openTab('Progress');
}

const createLeanSpec = (leanDeg) => ({ measured: { contact_trunk_lean: leanDeg } });
const createOutcomeSpec = (result, distanceYd, hash = 'middle') => ({
  outcome: { result, distanceYd, hash },
});

test('one kick gives totals but no trends', async () => {
  await openProgress([{ overallScore: 64 }]);

  expect(screen.getByText('Analyse two kicks to see trends.')).toBeVisible();
  expect(screen.getByLabelText('Best score: 64')).toBeVisible();
});

test('each check has a chart of the last seven kicks, oldest first', async () => {
  await openProgress([30, 1, 2, 3, 4, 5, 6, 7].map(createLeanSpec));

  expect(screen.getAllByLabelText(/chart, oldest kick first/)).toHaveLength(6);
  const label = screen.getByLabelText(/^Lean at contact chart/).props['aria-label'];
  expect(label.split('Target')[0].match(/\d+/g).map(Number)).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test('consistency is the standard deviation of the charted kicks', async () => {
  await openProgress([0, 19, 38].map(createLeanSpec));
  expect(screen.getByText('Consistency ±19°')).toBeVisible();
});

test('outcomes are grouped by distance range and hash', async () => {
  await openProgress([
    createOutcomeSpec('good', 30, 'left'),
    createOutcomeSpec('short', 39, 'left'),
    createOutcomeSpec('good', 35),
    createOutcomeSpec('good', 40),
    {},
  ]);

  expect(screen.getByText('75% made')).toBeVisible();
  expect(screen.getByLabelText('Left hash, 30–39 yards: 1 of 2 made')).toBeVisible();
});

test.each(['done', 'uploading'])('the result of a single kick that is %s shows', async (status) => {
  await openProgress([{ ...createOutcomeSpec('good', 30), status }]);
  expect(screen.getByLabelText('Middle, 30–39 yards: 1 of 1 made')).toBeVisible();
});

test('the field chart has a key', async () => {
  await openProgress([createOutcomeSpec('good', 30)]);
  expect(screen.getByText('Made / attempted from each spot')).toBeVisible();
});

test('after a change of style, each kick is charted against its own band', async () => {
  const categories = ['soccer', 'straight_on'].map((style) => ({ style, level: 'college' }));
  await openProgress(categories.map((answers) => ({ answers })));

  const label = screen.getByLabelText(/^Hip turn chart/).props['aria-label'];
  expect(label.match(/(?<=Target: )[^.]+/g)).toEqual(
    categories.map((category) => describeBand('hip_rotation', getBand('hip_rotation', category))),
  );
});

test.each([
  [
    'an evidence gap',
    {
      evidence: {
        ...TEST_EVIDENCE,
        contact_trunk_lean: { expectedError: 2, gap: 'joints_missing' },
      },
    },
  ],
  ['another engine version', { engineVersion: 99 }],
])('consistency leaves out a value with %s', async (_, overrides) => {
  const analysis = createTestAnalysis(overrides);
  analysis.measured.contact_trunk_lean = -25;
  await openProgress([{ analysis }, ...[0, 19, 38].map(createLeanSpec)]);
  expect(screen.getByText('Consistency ±19°')).toBeVisible();
});

test('an attempt without video counts in the make rate, but not in the totals or streak', async () => {
  await renderApp({
    user: 'subscriber',
    now: '2027-01-07T18:00',
    kicks: [{ createdAt: '2027-01-07T09:00', ...createOutcomeSpec('good', 30) }],
    attempts: [{ createdAt: '2027-01-06T09:00', ...createOutcomeSpec('short', 30) }],
  });
  await openTab('Progress');

  expect(screen.getByText('50% made')).toBeVisible();
  expect(screen.getByLabelText('Total kicks: 1')).toBeVisible();
  expect(screen.getByLabelText('Day streak: 1')).toBeVisible();
});
