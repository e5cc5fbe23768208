import { expect, test } from '@playwright/test';

import { launchApp, pressButton, tapControl } from './support/app';
import { expectAfterAnalysis, openSampleClip } from './support/kickFlow';

test('a double tap on Analyse kick does not cancel it', async ({ page }) => {
  await launchApp(page, { user: 'subscriber' });
  await openSampleClip(page);

  await tapControl(page.getByRole('button', { name: 'Analyse kick' }), { clickCount: 2 });

  await expectAfterAnalysis(page.getByRole('button', { name: 'Don’t send' })).toBeVisible();
});

test('a double tap on the shutter starts one recording', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await launchApp(page, { user: 'subscriber' });
  await pressButton(page, 'New kick');
  await pressButton(page, 'Record');

  await tapControl(page.getByRole('button', { name: 'Start recording' }), { clickCount: 2 });

  await expect(page.getByText(/Recording ([2-9]|\d\d) of 60 s/)).toBeVisible();
});
