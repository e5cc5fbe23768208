import { expect, test, type Page } from '@playwright/test';

import {
  getVisibleText,
  launchApp,
  openTab,
  pressButton,
  selectOption,
  tapControl,
} from './support/app';
import { getEmulatorUrl } from '../dev/endpoints';
import { TEST_ADDRESS } from '../dev/testing/testAddress';
import { TEST_ANSWERS } from '../dev/testing/testAnswers';
import { getDrill } from '../domain/drills/library';
import { generateWeeks } from '../domain/plan/generateWeeks';

const getPaywallHeading = (page: Page) => page.getByRole('heading', { name: 'Unlock Uprights' });

async function answerQuestion(page: Page, name: RegExp, buttonName = 'Next') {
  await selectOption(page, name);
  await pressButton(page, buttonName);
}

async function hasFirebaseUser(page: Page, idToken: string) {
  const url = `${getEmulatorUrl('auth', TEST_ADDRESS)}/identitytoolkit.googleapis.com/v1/accounts:lookup?key=emulator`;
  return (await page.request.post(url, { data: { idToken } })).ok();
}

test('acceptance 1: after the questionnaire, the Plan preview shows exactly weeks 1–4, each with a focus and a drill', async ({
  page,
}) => {
  await launchApp(page);
  await pressButton(page, 'Get started');
  await answerQuestion(page, /^Right/);
  await answerQuestion(page, /^High school/);
  await answerQuestion(page, /^Soccer style/);
  // The middle of the field is 35 yards.
  await tapControl(page.getByRole('slider'));
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '35');
  await pressButton(page, 'Next');
  await answerQuestion(page, /^Accuracy/);
  await answerQuestion(page, /^3 days/, 'Build my plan');

  const weekRows = page.getByRole('group').filter({ hasText: /^Week \d/ });
  await expect(weekRows).toHaveCount(4);
  for (const { weekNo, focusTitle, drillId } of generateWeeks(TEST_ANSWERS).slice(0, 4)) {
    for (const text of [`Week ${weekNo}`, focusTitle, getDrill(drillId).name]) {
      await expect(weekRows.nth(weekNo - 1)).toContainText(text);
    }
  }
});

test('acceptance 2: without an entitlement, the New kick link opens the Paywall', async ({
  page,
}) => {
  for (const scenario of [{}, { user: 'prospect' }] as const) {
    await launchApp(page, scenario, '/new-kick');
    await expect(getPaywallHeading(page)).toBeVisible();
  }

  await launchApp(page, { user: 'subscriber' }, '/new-kick');
  await expect(page.getByRole('button', { name: 'Record', exact: true })).toBeVisible();
});

test('acceptance 3: after a monthly purchase, a guest’s Home shows the week’s focus and drill, and "60 of 60 left"', async ({
  page,
}) => {
  await launchApp(page, { user: 'prospect' });
  await selectOption(page, /^Monthly/);
  await pressButton(page, 'Buy for $14.99 a month');
  await pressButton(page, 'Continue as guest');

  const [{ focusTitle, drillId }] = generateWeeks(TEST_ANSWERS);
  for (const text of [focusTitle, getDrill(drillId).name, '60 of 60 left']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('on a small phone, the Paywall shows Restore, Privacy and Terms without scrolling', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(page, { user: 'prospect' });
  for (const name of [/^Buy/, 'Restore', 'Privacy', 'Terms']) {
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
});

test('acceptance 11: deleting the server account signs out, and keeps History and the entitlement', async ({
  page,
}) => {
  const kicks = [61, 72].map((overallScore) => ({
    createdAt: new Date().toISOString(),
    overallScore,
  }));
  await launchApp(page, { user: 'subscriber', kicks });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Sign in/);
  await pressButton(page, 'Continue with Google');
  await expect(getVisibleText(page, 'Signed in with Google')).toBeVisible();

  await launchApp(page);
  const idToken = await page.evaluate(() => window.uprights.auth.getIdToken());
  expect(await hasFirebaseUser(page, idToken)).toBe(true);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete server account');
  await expect(getVisibleText(page, 'does not cancel your subscription')).toBeVisible();
  await pressButton(page, 'Delete account');

  await expect(getVisibleText(page, 'You’re using Uprights as a guest')).toBeVisible();
  expect(await hasFirebaseUser(page, idToken)).toBe(false);
  await expect(getVisibleText(page, /^Paid through/)).toBeVisible();

  await launchApp(page);
  await openTab(page, 'History');
  for (const { overallScore } of kicks) {
    await expect(getVisibleText(page, new RegExp(`^${overallScore}$`)).last()).toBeVisible();
  }
});

test('acceptance 12: offline beyond the grace period, an expired entitlement launches to the Paywall', async ({
  page,
}) => {
  // The month ends at noon on 1 June.
  await launchApp(page, { user: 'subscriber', now: '2027-05-01T12:00' });
  await launchApp(page, { now: '2027-06-04T11:00', isOnline: false });
  await expect(page.getByRole('button', { name: 'New kick' })).toBeEnabled();

  await launchApp(page, { now: '2027-06-04T13:00', isOnline: false });
  await expect(getPaywallHeading(page)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});
