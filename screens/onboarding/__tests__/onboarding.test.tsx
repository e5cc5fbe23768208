import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { dragSlider } from '../../../dev/testing/dragSlider';
import { pressButton, selectOption } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { loadKickerStore, selectKicker } from '../../../state/kickerStore';

const readProfile = async (services) =>
  selectKicker((await loadKickerStore(services)).getState()).answers;

async function openDistanceQuestion() {
  await pressButton('Get started');
  for (const answer of [/^Left/, /^Youth/, /^Straight-on/]) {
    await selectOption(answer);
    await pressButton('Next');
  }
}

async function answerAllQuestions() {
  await openDistanceQuestion();
  await pressButton('One yard shorter');
  await pressButton('Next');
  await selectOption(/^Contact/);
  await pressButton('Next');
  await selectOption('2 days');
}

test('Next is disabled until the question is answered', async () => {
  await renderApp();
  await pressButton('Get started');
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  await selectOption('Left');
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('Back returns to the previous question with its answer', async () => {
  await renderApp();
  await openDistanceQuestion();
  await pressButton('Back');
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: /^Youth/ })).toBeChecked();
});

test.each([
  [-500, 10],
  [196, 45],
  [900, 70],
])('dragging the slider to x = %i selects %i yards', async (x, expectedYd) => {
  await renderApp();
  await openDistanceQuestion();
  await dragSlider('Usual make distance', { width: 312, x });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: expectedYd });
});

test('a screen reader adjusts the distance by one yard', async () => {
  await renderApp();
  await openDistanceQuestion();
  const slider = screen.getByRole('adjustable');
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveAccessibilityValue({ text: '31 yards' });
});

test('submitting stores all six answers and opens the Plan preview', async () => {
  const services = await renderApp();
  await answerAllQuestions();
  await pressButton('Build my plan');
  expect(await screen.findAllByText(/^Week \d/)).toHaveLength(4);
  expect(await readProfile(services)).toMatchObject({
    foot: 'left',
    level: 'youth',
    style: 'straight_on',
    makeRangeYd: 29,
    mainIssue: 'contact',
    daysPerWeek: 2,
  });
});

test('a failed save is shown and keeps the answers for another try', async () => {
  const { keyValueStore } = await renderApp();
  await answerAllQuestions();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Build my plan');
  expect(screen.getByText(/^Your answers couldn’t be saved/)).toBeOnTheScreen();
  await pressButton('Build my plan');
  expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

test('Welcome explains why damaged answers are asked for again', async () => {
  const services = createTestServices();
  await services.keyValueStore.setItem('kickers', '{');
  await renderApp({}, services);
  expect(await screen.findByText('Your answers couldn’t be read')).toBeOnTheScreen();
});

test.each([
  ['Save', 'college'],
  ['Close', 'high_school'],
])('after an edit of the level, %s leaves it at %s', async (buttonName, expectedLevel) => {
  const services = await renderApp({ user: 'prospect' });
  await pressButton('Settings');
  await pressButton('Your answers');
  await pressButton('Level');
  await selectOption(/^College/);
  await pressButton(buttonName);
  expect(await readProfile(services)).toMatchObject({ level: expectedLevel, foot: 'right' });
});
