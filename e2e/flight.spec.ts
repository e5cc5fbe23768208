import { expect, test } from '@playwright/test';

import { getVisibleText, launchApp, pressButton } from './support/app';
import { confirmSampleClip, expectAfterAnalysis, getOverallScore } from './support/kickFlow';

const SCENARIO = { user: 'subscriber', hasConsent: true } as const;

test('a field goal gets its result and a tracer from the video', async ({ page }) => {
  await launchApp(page, SCENARIO);
  await confirmSampleClip(page, 'field_goal');
  await expectAfterAnalysis(getOverallScore(page)).toBeInViewport();

  await pressButton(page, 'Watch the ball: Good');

  await expect(page.getByTestId('tracer')).toBeVisible();
  await expect(getVisibleText(page, 'Detected')).toBeVisible();
});

test('a swing with no ball is refused, and can be analysed without plant depth', async ({
  page,
}) => {
  await launchApp(page, { ...SCENARIO, answers: { foot: 'left' } });
  await confirmSampleClip(page, 'practice_swing');
  await expectAfterAnalysis(getVisibleText(page, 'No ball was kicked')).toBeVisible();

  await pressButton(page, 'Analyse the swing anyway');

  await expectAfterAnalysis(page.getByRole('button', { name: /^Plant depth/ })).toContainText(
    'No ball was seen',
  );
});
