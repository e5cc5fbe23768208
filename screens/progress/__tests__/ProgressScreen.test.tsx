import { screen } from '@testing-library/react-native';

import { openTab } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';

/** `specs` are oldest first, a minute apart. */
async function openProgress(specs) {
  const kicks = specs.map((spec, index) => ({ createdAt: `2027-01-07T09:${10 + index}`, ...spec }));
  await renderApp({ user: 'subscriber', now: '2027-01-07T18:00', kicks });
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
  expect(label.match(/\d+/g).map(Number)).toEqual([1, 2, 3, 4, 5, 6, 7]);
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
  expect(screen.getByLabelText('From 30–39 yards: 67%, 2 of 3 made')).toBeVisible();
});

test('names the check that separates makes from misses', async () => {
  const createGroup = (result, leanDeg) =>
    [0, 1, 2, 3, 0, 1, 2, 3].map((offsetDeg) => ({
      ...createLeanSpec(leanDeg + offsetDeg),
      ...createOutcomeSpec(result, 35),
    }));
  await openProgress([...createGroup('good', 12), ...createGroup('wide_left', 30)]);

  expect(screen.getByText('Lean at contact separates your makes from your misses')).toBeVisible();
});
