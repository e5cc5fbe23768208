import { expect, test } from '@playwright/test';

import { getVisibleText, launchApp, openTab, pressButton, selectOption } from './support/app';
import { getSampleClipPath } from '../dev/analysis/sampleClips';

const CLIP_PATH = getSampleClipPath('right_foot_kick');

test('a backup brings a squad and its videos to a fresh install', async ({ browser, page }) => {
  await page.route('**/clip.mp4', (route) => route.fulfill({ path: CLIP_PATH }));
  await launchApp(page, {
    user: 'subscriber',
    name: 'Ana',
    otherKickers: [
      { name: 'Zoë 🏈', kicks: [{ createdAt: '2026-11-03T16:05', videoUri: '/clip.mp4' }] },
    ],
  });
  await pressButton(page, 'Settings');
  await pressButton(page, /Backup and restore/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Back up'),
  ]);

  const newPage = await browser.newPage();
  await launchApp(newPage);
  await pressButton(newPage, 'Restore a backup');
  const [chooser] = await Promise.all([
    newPage.waitForEvent('filechooser'),
    pressButton(newPage, 'Restore from a file'),
  ]);
  await chooser.setFiles(await download.path());
  await expect(getVisibleText(newPage, 'Added 2 kickers, 1 kick and 1 video.')).toBeVisible();
  await pressButton(newPage, 'Continue');
  await expect(newPage.getByRole('button', { name: /^Unlock/ })).toBeVisible();

  await launchApp(newPage, { user: 'subscriber' });
  await openTab(newPage, 'History');
  await pressButton(newPage, 'Ana. Switch kicker');
  await selectOption(newPage, 'Zoë 🏈');
  await pressButton(newPage, /^(?!Delete).*4:05/);
  await expect(newPage.locator('video')).toHaveJSProperty('readyState', 4);
  await newPage.close();
});
