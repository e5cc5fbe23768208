import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressControl';
import { openReview } from '../../__tests__/openReview';

const OBSERVATION = {
  id: 'balance_arm_out',
  kind: 'strength',
  phase: 'backswing',
  tMs: 600,
  title: 'Balance arm out',
  cue: 'Keep it long.',
  drillId: 'no_step_kicks',
};

test('a tap on an observation shows its moment of the kick', async () => {
  await openReview({ observations: [OBSERVATION] });
  expect(screen.getByRole('heading', { name: 'What the AI coach saw' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Backswing' })).not.toBeChecked();

  await pressButton(/^Keep: Balance arm out/);
  expect(screen.getByRole('radio', { name: 'Backswing' })).toBeChecked();
});

test.each([
  [null, /^The AI coach couldn’t watch/],
  [[], /^The AI coach had nothing to add/],
])('observations of %j are explained', async (observations, expectedText) => {
  await openReview({ observations });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
