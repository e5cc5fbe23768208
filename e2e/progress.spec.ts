import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import {
  getVisibleText,
  launchApp,
  openTab,
  pressButton,
  selectOption,
  tapControl,
} from './support/app';

const NOW = '2027-01-07T18:00';
const TWO_DAYS_OF_KICKS = [
  { createdAt: '2027-01-06T16:00', overallScore: 65 },
  { createdAt: '2027-01-07T16:00', overallScore: 75 },
];

const getFigure = (page, name) => page.getByRole('group', { name, exact: true });

test('acceptance 9: the streak is 2, and 1 after today’s kick is deleted', async ({ page }) => {
  await launchApp(page, { user: 'subscriber', now: NOW, kicks: TWO_DAYS_OF_KICKS });
  await openTab(page, 'Progress');
  await expect(getFigure(page, 'Day streak: 2')).toBeVisible();

  await openTab(page, 'History');
  await pressButton(page, /Jan 7, 4:00 PM/);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete kick');
  await openTab(page, 'Progress');
  await expect(getFigure(page, 'Day streak: 1')).toBeVisible();
});

test('acceptance 10: kicks of 60, 70 and 80 show total 3, average 70 and best 80', async ({
  page,
}) => {
  const kicks = [60, 70, 80].map((overallScore) => ({ createdAt: NOW, overallScore }));
  await launchApp(page, { user: 'subscriber', now: NOW, kicks });
  await openTab(page, 'Progress');

  await expect(getFigure(page, 'Total kicks: 3')).toContainText('3');
  await expect(getFigure(page, 'Average score: 70')).toContainText('70');
  await expect(getFigure(page, 'Best score: 80')).toContainText('80');
});

test('a make and a miss from a carried-over spot reach the field chart', async ({ page }) => {
  await launchApp(page, { user: 'subscriber', now: NOW, kicks: TWO_DAYS_OF_KICKS });
  await openTab(page, 'History');
  await pressButton(page, /Jan 6, 4:00 PM/);
  await pressButton(page, 'Change distance and hash');
  await pressButton(page, 'One yard longer');
  await selectOption(page, 'Left hash');
  await pressButton(page, 'Done');
  await selectOption(page, 'Good');
  await pressButton(page, 'Back');

  await pressButton(page, /Jan 7, 4:00 PM/);
  await selectOption(page, 'Wide right');
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Wide right from 21 yd')).toBeVisible();

  await launchApp(page, { now: NOW });
  await openTab(page, 'Progress');
  await expect(getFigure(page, 'Left hash, 20–29 yards: 1 of 2 made')).toHaveText('1/2');
});

test('a tap on the season’s chart selects that practice', async ({ page }) => {
  await launchApp(page, { user: 'subscriber', now: NOW, kicks: TWO_DAYS_OF_KICKS });
  await openTab(page, 'Progress');
  await pressButton(page, /^Your season/);
  await tapControl(page.getByRole('img', { name: /^Average score chart/ }), {
    position: { x: 40, y: 80 },
  });
  await expect(page.getByRole('radio', { name: 'Average score: 65' })).toBeChecked();
});

test('history exports as CSV without a subscription', async ({ page }) => {
  await launchApp(page, { user: 'prospect', now: NOW, kicks: TWO_DAYS_OF_KICKS });
  await pressButton(page, 'Settings');
  const download = page.waitForEvent('download');
  await pressButton(page, /Export history as CSV/);

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('\r\n2027-01-06 16:00:00,65,');
  expect(csv).toContain('\r\n2027-01-07 16:00:00,75,');
});
