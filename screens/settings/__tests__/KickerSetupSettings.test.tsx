import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { loadKickerStore, selectKicker } from '../../../state/kickerStore';

/** Resolves with a function that reads the stored answers. */
async function openSettings(answers = {}) {
  const services = await renderApp({ user: 'subscriber', answers });
  await pressButton('Settings');
  return async () => selectKicker((await loadKickerStore(services)).getState()).answers;
}

test('a height is saved', async () => {
  const readAnswers = await openSettings();
  await pressButton(/^Height/);
  await pressButton('One inch taller');
  await pressButton('Save');
  expect(screen.getByText('5 ft 9 in')).toBeVisible();
  expect((await readAnswers()).heightIn).toBe(69);
});

test('a height can be removed', async () => {
  const readAnswers = await openSettings({ heightIn: 70 });
  await pressButton(/^Height/);
  await pressButton('Remove height');
  expect((await readAnswers()).heightIn).toBeUndefined();
});

test('a tee height is saved', async () => {
  const readAnswers = await openSettings();
  await pressButton(/^Tee/);
  await selectOption('1-inch tee');
  expect((await readAnswers()).teeHeightIn).toBe(1);
});

test('a college kicker can replace the default posts', async () => {
  const readAnswers = await openSettings({ level: 'college' });
  await pressButton(/College and pro/);
  await selectOption(/^High school/);
  expect((await readAnswers()).postWidth).toBe('high_school');
});
