import { readFileSync, writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { getVisibleText, launchApp, pressButton, selectOption } from './support/app';
import { expectAfterAnalysis, uploadClip } from './support/kickFlow';
import { getSampleClipPath } from '../dev/analysis/sampleClips';
import { runFfmpeg } from '../dev/testing/testClips';

test('Analyse all scores each kick of one recording', async ({ page }, testInfo) => {
  const clipPath = testInfo.outputPath('two_kicks.mp4');
  const filters =
    'fps=30,tpad=start_duration=2:stop_duration=2:start_mode=clone:stop_mode=clone,split,concat';
  writeFileSync(
    clipPath,
    runFfmpeg(
      `-i input.mp4 -filter_complex ${filters} -preset superfast`,
      readFileSync(getSampleClipPath('right_foot_kick')),
    ),
  );
  await launchApp(page, { user: 'subscriber', hasConsent: true });
  await uploadClip(page, clipPath);
  await expectAfterAnalysis(getVisibleText(page, /^2 kicks found$/)).toBeVisible();

  await pressButton(page, 'Analyse all 2');

  await expectAfterAnalysis(page.getByRole('heading', { name: 'Practice summary' })).toBeVisible();
  await expectAfterAnalysis(page.getByRole('button', { name: /^Open kick \d, score/ })).toHaveCount(
    2,
  );
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, '58 of 60 left')).toBeVisible();
});

test('a countdown starts a recording that opens in Trim', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await launchApp(page, { user: 'subscriber' });
  await pressButton(page, 'New kick');
  await pressButton(page, 'Record');
  await selectOption(page, '5-second countdown');
  await expect(page.getByRole('radio', { name: '5-second countdown' })).toBeChecked();

  // The countdown is transient, so the page checks each frame for it, from before the tap.
  await Promise.all([
    page.waitForFunction(() => document.querySelector('[role=timer]')?.checkVisibility()),
    pressButton(page, 'Start recording'),
  ]);
  await expect(page.getByText(/Recording ([4-9]|\d\d) of 60 s/)).toBeVisible();
  await pressButton(page, 'Stop recording');

  await expect(page.getByRole('slider', { name: 'Trim end' })).toBeVisible();
});
