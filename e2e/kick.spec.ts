import { writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { getVisibleText, launchApp, pressButton, setClock } from './support/app';
import {
  confirmSampleClip,
  dragHorizontally,
  expectAfterAnalysis,
  getOverallScore,
  openSampleClip,
  recordServerRequests,
  uploadClip,
} from './support/kickFlow';

const CONSENTING_SUBSCRIBER = { user: 'subscriber', hasConsent: true } as const;
const CONSENT_TITLE = 'Send your kick for scoring?';

/** Drags leftwards from the follow-through until `chip` is selected. */
async function scrubUntilChecked(scrubber, chip) {
  const { mouse } = scrubber.page();
  const { x, y, width, height } = await scrubber.boundingBox();
  await mouse.move(x + 0.8 * width, y + height / 2);
  await mouse.down();
  for (let offset = 0.8 * width; offset > 0 && !(await chip.isChecked()); offset -= 2) {
    await mouse.move(x + offset, y + height / 2);
  }
  await mouse.up();
}

test('acceptance 4: declining the consent sheet leaves the kick unsent, on Trim', async ({
  page,
}) => {
  await launchApp(page, { user: 'subscriber' });
  const serverRequests = recordServerRequests(page);
  await confirmSampleClip(page);
  await expectAfterAnalysis(page.getByRole('heading', { name: CONSENT_TITLE })).toBeVisible();

  await pressButton(page, 'Don’t send');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Trim' })).toBeVisible();
  expect(serverRequests).toEqual([]);
});

test('acceptance 5: a partial-body clip is refused and not uploaded', async ({ page }) => {
  await launchApp(page, CONSENTING_SUBSCRIBER);
  const serverRequests = recordServerRequests(page);

  await confirmSampleClip(page, 'upper_body_only');

  await expectAfterAnalysis(page.getByRole('heading', { name: 'New kick' })).toBeVisible();
  await expect(getVisibleText(page, 'Whole body not visible — refilm from behind')).toBeVisible();
  expect(serverRequests).toEqual([]);
});

test('acceptance 6: scrubbing a scored kick into the backswing selects its chip and changes the knee angle', async ({
  page,
}) => {
  await launchApp(page, { user: 'subscriber' });
  // In the default clip, the knee bends along the camera's axis and looks straight throughout.
  await openSampleClip(page, 'field_goal');
  const startHandle = page.getByRole('slider', { name: 'Trim start' });
  const proposedStart = await startHandle.getAttribute('aria-valuenow');
  await dragHorizontally(startHandle, 25);
  await expect(startHandle).not.toHaveAttribute('aria-valuenow', proposedStart);
  await pressButton(page, 'Analyse kick');
  await expectAfterAnalysis(page.getByRole('heading', { name: CONSENT_TITLE })).toBeVisible();
  await pressButton(page, /agree and send/);
  await expectAfterAnalysis(getOverallScore(page)).toBeVisible();

  const backswingChip = page.getByRole('radio', { name: 'Backswing' });
  await scrubUntilChecked(page.getByRole('slider', { name: 'Video position' }), backswingChip);

  await expect(backswingChip).toBeChecked();
  const kneeAngles = new Set();
  for (let stepCount = 0; stepCount < 6; stepCount += 1) {
    kneeAngles.add(await page.getByRole('group', { name: /^Kicking knee/ }).textContent());
    await pressButton(page, 'Previous frame');
  }
  expect([...kneeAngles].filter((text) => /\d°/.test(text)).length).toBeGreaterThan(1);
});

test('acceptance 7: the 60th analysis disables New kick until the date changes', async ({
  page,
}) => {
  const kicks = Array(59).fill({ createdAt: '2040-03-10T09:00' });
  await launchApp(page, { ...CONSENTING_SUBSCRIBER, now: '2040-03-10T16:00', kicks });
  await confirmSampleClip(page);
  await expectAfterAnalysis(getOverallScore(page)).toBeVisible();
  await pressButton(page, 'Back');
  const newKickButton = page.getByRole('button', { name: 'New kick' });
  await expect(newKickButton).toBeDisabled();

  await setClock(page, '2040-03-10T23:59:58');

  await expect(newKickButton).toBeEnabled();
});

test('acceptance 8: a kick confirmed offline is scored by itself on reconnect', async ({
  page,
}) => {
  await launchApp(page, { ...CONSENTING_SUBSCRIBER, isOnline: false });
  const serverRequests = recordServerRequests(page);
  await confirmSampleClip(page);
  await expectAfterAnalysis(
    page.getByRole('alert').getByText('Waiting for connection'),
  ).toBeVisible();
  expect(serverRequests).toEqual([]);

  await page.evaluate(() => window.uprights.connectivity.setOnline(true));

  await expectAfterAnalysis(getOverallScore(page)).toBeVisible();
});

test('a file that is not a video is refused with the cause', async ({ page }, testInfo) => {
  const clipPath = testInfo.outputPath('notes.mp4');
  writeFileSync(clipPath, 'Tuesday: 12 of 15 from the left hash');
  await launchApp(page, CONSENTING_SUBSCRIBER);

  await uploadClip(page, clipPath);

  await expect(getVisibleText(page, /damaged or incomplete/)).toBeVisible();
});
