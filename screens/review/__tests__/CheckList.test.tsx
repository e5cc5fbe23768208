import { screen } from '@testing-library/react-native';

import {
  createMeasured,
  createTestAnalysis,
  TEST_EVIDENCE,
} from '../../../dev/testing/createTestAnalysis';
import { pressButton } from '../../../dev/testing/pressControl';
import { openReview } from '../../__tests__/openReview';

const getCheckRow = (name) => screen.getByRole('button', { name });

function openWithMissingBall() {
  return openReview({
    analysis: createTestAnalysis({
      measured: { ...createMeasured(100), plant_depth: 40 },
      evidence: { ...TEST_EVIDENCE, plant_depth: { expectedError: 15, gap: 'ball_missing' } },
    }),
  });
}

test('the review opens with the instruction for the worst fault', async () => {
  await openReview({ measured: { follow_through_height: 30, plant_knee_flex: 62 } });
  expect(screen.getByRole('heading', { name: 'Finish higher' })).toBeVisible();
});

test('a kick with every check on target is asked to change nothing', async () => {
  await openReview({ overallScore: 100 });
  expect(screen.getByRole('heading', { name: 'Do that again' })).toBeVisible();
});

test('an unclear check is never the thing to change', async () => {
  await openWithMissingBall();
  expect(screen.getByRole('heading', { name: 'Nothing clear to change' })).toBeVisible();
});

test('an unclear check says why, and shows no unsupported value', async () => {
  await openWithMissingBall();
  expect(getCheckRow(/^Plant depth/)).toHaveTextContent(/Unclear.*No ball was seen/);
  expect(screen.queryByText(/Ahead of the ball/)).toBeNull();
});

test('an unclear check offers no drill', async () => {
  await openWithMissingBall();
  await pressButton(/^Plant depth/);
  expect(screen.getByText('The score is a best guess')).toBeVisible();
  expect(screen.queryByText('Drill')).toBeNull();
});

test('a check opens its value, target and drill', async () => {
  await openReview({ measured: { plant_knee_flex: 65 } });
  await pressButton(/^Plant-knee bend/);
  expect(screen.getByText('65°')).toBeVisible();
  expect(screen.getByText(/^Target: \d+–\d+°$/)).toBeVisible();
  expect(screen.getByRole('heading', { name: /Firm plant leg/i })).toBeVisible();
});

test('knee bend and lean show no degrees beside the camera’s angles', async () => {
  await openReview({ measured: { plant_knee_flex: 65, contact_trunk_lean: 15 } });
  expect(getCheckRow(/^Plant-knee bend/)).toHaveTextContent(/^[^°]*Too bent[^°]*$/);
  expect(getCheckRow(/^Lean at contact/)).toHaveTextContent(/^[^°]*Falling away[^°]*$/);
});

test.each([
  [-9, 'Trunk lean: 9° L'],
  [9, 'Trunk lean: 9° R'],
])('a trunk lean of %d° reads "%s"', async (leanDeg, label) => {
  const analysis = createTestAnalysis({ engineVersion: 2 });
  analysis.frames[4].angles.trunk_lean = leanDeg;
  await openReview({ analysis });
  expect(screen.getByLabelText(label)).toBeVisible();
});

test('with the kicker’s height, a length is in inches', async () => {
  await openReview({ measured: { plant_depth: -14 } }, { answers: { heightIn: 72 } });
  expect(getCheckRow(/^Plant depth/)).toHaveTextContent(/Behind the ball by 5 in/);
});
