import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { launchApp, pressButton, selectOption } from './support/app';

const TWO_KICKS = [
  { createdAt: '2027-01-05T09:00', overallScore: 92 },
  { createdAt: '2027-01-06T16:05', overallScore: 70 },
];

async function openNewestKick(page) {
  await launchApp(page, { user: 'subscriber', kicks: TWO_KICKS });
  await pressButton(page, /4:05 PM/);
}

test('Compare overlays the personal best on this kick', async ({ page }) => {
  await openNewestKick(page);
  await pressButton(page, /^Compare/);

  await selectOption(page, 'Overlay');

  await expect(page.getByRole('button', { name: /Score 92 Personal best/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'This kick, with both skeletons' })).toBeVisible();
});

test('the report card is shared as a PNG image', async ({ page }) => {
  await openNewestKick(page);
  await pressButton(page, 'Share');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share report card');

  expect(readFileSync(await (await download).path()).toString('latin1', 1, 4)).toBe('PNG');
});
