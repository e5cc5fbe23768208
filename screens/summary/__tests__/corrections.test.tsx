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

/** In the table's order. */
async function readSpots(services) {
  const { kicks, attempts } = await readDay(services, '2027-01-07');
  return [...attempts, ...kicks].reverse().map(({ spot }) => `${spot.distanceYd} ${spot.hash}`);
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
  await selectOption('Selected kicks: Wide right');
  expect(screen.getByText('2 wide right 1 short')).toBeVisible();
});

test.each([2, 3])('one tap corrects the hash of kick %i', async (kickNumber) => {
  const services = await openThreeKicks();
  await selectOption(`Kick ${kickNumber}: Left hash`);
  expect(await readSpots(services)).toEqual(
    Array(3)
      .fill('30 middle')
      .with(kickNumber - 1, '30 left'),
  );
});

test.each([2, 3])('one tap corrects the distance of kick %i', async (kickNumber) => {
  const services = await openThreeKicks();
  await pressButton(`Kick ${kickNumber}: change to 35 yards`);
  expect(await readSpots(services)).toEqual(
    Array(3)
      .fill('30 middle')
      .with(kickNumber - 1, '35 middle'),
  );
});

test('one hash is set on all selected kicks, which keep their distances', async () => {
  const services = await openThreeKicks();
  await pressButton('Kick 3: change to 25 yards');
  await selectLastTwoKicks();
  await selectOption('Selected kicks: Left hash');
  expect(await readSpots(services)).toEqual(['30 middle', '30 left', '25 left']);
});

test('one distance is set on all selected kicks, which keep their hashes', async () => {
  const services = await openThreeKicks();
  await selectOption('Kick 2: Right hash');
  await selectLastTwoKicks();
  await pressButton('Selected kicks: change to 35 yards');
  expect(await readSpots(services)).toEqual(['30 middle', '35 right', '35 middle']);
});

test('an exact distance from the sheet is then one tap away for another kick', async () => {
  const services = await openThreeKicks();
  await pressButton('Kick 1: 30 yards. Set the distance');
  await pressButton('One yard longer');
  await pressButton('Done');
  await pressButton('Kick 3: change to 31 yards');
  expect(await readSpots(services)).toEqual(['31 middle', '30 middle', '31 middle']);
});

test('a hash does not confirm a distance that the user never gave', async () => {
  const services = await openSummary({ kicks: createSpecs(['good', undefined]) });
  await selectOption('Kick 2: Left hash');
  expect((await readDay(services, '2027-01-07')).kicks[0]).toMatchObject({
    spot: { distanceYd: 30, hash: 'left' },
    spotSource: 'suggested',
  });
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
