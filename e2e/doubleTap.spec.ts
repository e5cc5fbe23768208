import { expect, test, type Locator } from '@playwright/test';

import { launchApp, pressButton, waitForDoubleTapInterval } from './support/app';
import { expectAfterTracking, uploadClip } from './support/kickFlow';
import { getSampleClipPath } from '../dev/analysis/sampleClips';

async function doubleTap(control: Locator) {
  await waitForDoubleTapInterval(control.page());
  await control.dblclick();
}

test('a double tap on Analyse kick does not cancel it', async ({ page }) => {
  await launchApp(page, { user: 'subscriber' });
  await uploadClip(page, getSampleClipPath('right_foot_kick'));

  await doubleTap(page.getByRole('button', { name: 'Analyse kick' }));

  await expectAfterTracking(page.getByRole('button', { name: 'Don’t send' })).toBeVisible();
});

test('a double tap on the shutter starts one recording', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await launchApp(page, { user: 'subscriber' });
  await pressButton(page, 'New kick');
  await pressButton(page, 'Record');

  await doubleTap(page.getByRole('button', { name: 'Start recording' }));

  await expect(page.getByText(/Recording ([2-9]|\d\d) of 60 s/)).toBeVisible();
});
