import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { dependencies } from '../../../package.json';
import { components } from '../licences.json';

test.each([
  [/^FFmpeg/, /^GNU LESSER GENERAL PUBLIC LICENSE/],
  [/^BlazePose/, /^Apache License Version 2.0/],
])('Settings leads to the licence of %s', async (name, text) => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Licences');
  await pressButton(name);
  expect(screen.getByText(text)).toBeVisible();
});

test('`npm run licences` has listed every dependency', () => {
  const listedNames = components.map(({ name }) => name);
  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});
