import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { launchApp, openTab, pressButton, selectOption, tapControl } from './support/app';

const NOW = '2027-01-07T18:00';

/** Three makes in one triple tap, and a miss. */
async function chartPractice(page) {
  await launchApp(page, { user: 'subscriber', now: NOW, isOnline: false });
  await openTab(page, 'History');
  await pressButton(page, 'Chart without video');
  await tapControl(page.getByRole('button', { name: 'Good' }), { clickCount: 3 });
  await pressButton(page, 'Wide left');
  await pressButton(page, 'Finish');
}

test('charted kicks and a correction survive a restart', async ({ page }) => {
  await chartPractice(page);
  await selectOption(page, 'Kick 2: Short');
  await expect(page.getByRole('group', { name: '2 of 4 made' })).toBeVisible();

  await launchApp(page, { now: NOW });
  await openTab(page, 'History');

  await expect(page.getByRole('button', { name: /^Practice.*2 of 4 made/ })).toBeVisible();
});

test('the summary is shared as a PNG image', async ({ page }) => {
  await chartPractice(page);
  await pressButton(page, 'Share summary');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share image');

  expect(readFileSync(await (await download).path()).toString('latin1', 1, 4)).toBe('PNG');
});
