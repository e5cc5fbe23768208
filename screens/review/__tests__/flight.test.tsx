import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFlightAnalysis } from '../../../dev/testing/createFlightAnalysis';
import { createdPlayers } from '../../../dev/testing/fakeExpoVideo';
import { pressButton, selectOption } from '../../../dev/testing/pressControl';
import { openReview } from '../../__tests__/openReview';

const openFlight = (options) => openReview({ analysis: createFlightAnalysis(options) });
const getChip = (name) => screen.getByRole('radio', { name });

test('a detected result is filled in and marked', async () => {
  await openFlight();
  expect(getChip('Good')).toBeChecked();
  expect(screen.getByText('Detected')).toBeVisible();
  expect(screen.getByText(/^From about 2\d yd/)).toBeVisible();
});

test('the flight reads in a kicker’s words', async () => {
  await openFlight();
  expect(screen.getByLabelText('Direction: 2° left')).toBeVisible();
  const speedMph = Math.round(createFlightAnalysis().flight.speedMps / 0.44704);
  expect(screen.getByLabelText(`Ball speed: ${speedMph} mph`)).toBeVisible();
  expect(screen.getByText(/^Good from about \d+ yd$/)).toBeVisible();
});

test('a correction takes one tap, and a refit does not undo it', async () => {
  await openFlight();
  await selectOption('Wide left');
  await pressButton('Change distance and hash');
  await pressButton('One yard longer');
  await pressButton('Done');
  expect(getChip('Wide left')).toBeChecked();
  expect(screen.queryByText('Detected')).toBeNull();
});

test('the tracer is drawn only once the ball is struck', async () => {
  await openFlight();
  await pressButton(/^Watch the ball/);
  expect(screen.queryByTestId('tracer')).toBeNull();
  act(() => createdPlayers.at(-1).emit('timeUpdate', { currentTime: 1.01 }));
  expect(screen.getByTestId('tracer')).toBeOnTheScreen();
});

test('the report card has the tracer and the goal-post picture', async () => {
  await openFlight();
  await selectOption('Setup');
  await pressButton('Share');
  expect(screen.getByTestId('tracer')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Where the ball crossed the posts: Good')).toHaveLength(2);
});

test('uprights that were found need no marks', async () => {
  await openFlight();
  expect(screen.queryByRole('button', { name: 'Mark the uprights' })).toBeNull();
});

test('uprights that were not found are marked with three taps', async () => {
  await openFlight({ hasUprights: false });
  await pressButton('Mark the uprights');
  const picture = screen.getByLabelText('The goal posts in your video');
  await act(async () => fireEvent(picture, 'layout', { nativeEvent: { layout: { width: 350 } } }));
  for (const x of [175, 100, 250]) {
    await act(async () => fireGestureHandler(getByGestureTestId('uprightsTap'), [{ x, y: 240 }]));
  }
  await pressButton('Save');
  expect(screen.getByText('Uprights marked by you')).toBeVisible();
});
