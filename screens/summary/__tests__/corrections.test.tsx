import { screen } from '@testing-library/react-native';

import { createSpecs, openSummary } from './openSummary';
import { pressButton, selectOption, toggleCheckbox } from '../../../dev/testing/pressControl';
import { readDay } from '../../../repositories/dayRepository';

/** Kicks 1 and 2 have video, and kick 3 has none. */
function openThreeKicks() {
  return openSummary({
    kicks: createSpecs(['short', 'short']),
    attempts: createSpecs(['short'], [], 17),
  });
}

async function selectLastTwoKicks() {
  await toggleCheckbox('Select kick 2');
  await toggleCheckbox('Select kick 3');
}

test.each([2, 3])('one tap corrects the result of kick %i', async (kickNumber) => {
  await openThreeKicks();
  await selectOption(`Kick ${kickNumber}: Good`);
  expect(screen.getByRole('radio', { name: `Kick ${kickNumber}: Good` })).toBeChecked();
  expect(screen.getByLabelText('1 of 3 made')).toBeVisible();
});

test('a first result takes the spot of the kick before it', async () => {
  const services = await openSummary({
    kicks: createSpecs(['good', undefined], [{ distanceYd: 41 }]),
  });
  await selectOption('Kick 2: Short');
  expect((await readDay(services, '2027-01-07')).kicks[0]).toMatchObject({
    outcome: 'short',
    outcomeSource: 'user',
    spot: { distanceYd: 41 },
    spotSource: 'suggested',
  });
});

test('one result is set on all selected kicks', async () => {
  await openThreeKicks();
  await selectLastTwoKicks();
  await selectOption('Wide right');
  expect(screen.getByText('2 wide right 1 short')).toBeVisible();
});

test('one spot is set on all selected kicks', async () => {
  await openThreeKicks();
  await selectLastTwoKicks();
  await pressButton('Set spot');
  await selectOption('Left hash');
  await pressButton('Done');
  expect(screen.getAllByLabelText(/^Spot of/).map(({ props }) => props.accessibilityLabel)).toEqual(
    [
      'Spot of kick 1: 30 yd, middle',
      'Spot of kick 2: 30 yd, left hash',
      'Spot of kick 3: 30 yd, left hash',
    ],
  );
});

test('a correction that cannot be saved is reported, and changes nothing', async () => {
  const { keyValueStore } = await openThreeKicks();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));
  await selectOption('Kick 1: Good');
  expect(screen.getByText(/^The change couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 3 made')).toBeVisible();
});

test('deleting every kick removes the practice from History', async () => {
  await openThreeKicks();
  await pressButton('Select all');
  await pressButton('Delete selected kicks');
  await pressButton('Delete 3 kicks');
  await pressButton('Back');
  expect(await screen.findByText('No kicks yet — film your first kick.')).toBeVisible();
});
