import { expect, test } from '@playwright/test';

import {
  getVisibleText,
  launchApp,
  openTab,
  pressButton,
  setClock,
  tapControl,
} from './support/app';

const MONDAY = '2027-03-01T18:00';

test('on a small phone, New kick and the week’s drill need no scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(page, { user: 'subscriber', answers: { mainIssue: 'consistency' } });
  await expect(page.getByRole('button', { name: 'New kick' })).toBeInViewport({ ratio: 1 });
  await expect(getVisibleText(page, 'Three back, two over')).toBeInViewport({ ratio: 1 });
});

test('a search with stray case, accents and spaces leads to a drill and its diagram', async ({
  page,
}) => {
  await launchApp(page, { user: 'subscriber' });
  await openTab(page, 'Drills');
  await page.getByRole('searchbox').fill('  ONE–stép ');
  await pressButton(page, /^One-step kicks/);

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('img', { name: /One stride leads/ })).toBeVisible();
  await expect(sheet).toContainText('12 kicks');
  await pressButton(page, 'Close');
  await expect(sheet).toBeHidden();
});

test('the plan says what follows week 12, and Home then starts round 2', async ({ page }) => {
  await launchApp(page, { user: 'subscriber', now: MONDAY });
  await pressButton(page, 'Full plan');
  await expect(page.getByRole('button', { name: /^Week \d+/ })).toHaveCount(12);
  await expect(getVisibleText(page, 'Round 2 starts by itself at week 1.')).toBeVisible();
  await pressButton(page, 'Back');

  await setClock(page, '2027-05-23T22:00');
  await expect(getVisibleText(page, 'Week 12 of 12')).toBeVisible();
  await setClock(page, '2027-05-23T23:59:59');
  await expect(getVisibleText(page, 'Week 1 · Round 2')).toBeVisible();
});

test('days ticked on Home and in the plan survive a restart', async ({ page }) => {
  const wednesday = '2027-03-03T18:00';
  await launchApp(page, { user: 'subscriber', now: MONDAY });
  await tapControl(page.getByRole('checkbox', { name: 'Practice done today' }));
  await setClock(page, wednesday);
  await pressButton(page, 'Full plan');
  await tapControl(page.getByRole('checkbox', { name: 'Tuesday' }));
  await expect(page.getByRole('checkbox', { name: 'Tuesday' })).toBeChecked();

  await launchApp(page, { now: wednesday });
  await expect(getVisibleText(page, '2 of 3 days this week')).toBeVisible();
});

test('Home suggests a drill for a low follow-through', async ({ page }) => {
  const kicks = [{ createdAt: MONDAY, measured: { follow_through_height: 20 } }];
  await launchApp(page, { user: 'subscriber', now: MONDAY, kicks });
  await pressButton(page, /Suggested for follow-through height/);
  await expect(page.getByRole('dialog')).toContainText('Swings over a bench');
});

test('the reminder is turned on and timed in Settings', async ({ page }) => {
  await launchApp(page, { user: 'subscriber' });
  await pressButton(page, 'Settings');
  await tapControl(page.getByRole('switch', { name: 'Practice reminder' }));
  const scheduled = page.waitForEvent('console', (message) =>
    message.text().includes('"minute":35'),
  );
  await page.getByLabel('Reminder time').fill('17:35');
  await scheduled;

  await launchApp(page);
  await pressButton(page, 'Settings');
  await expect(page.getByLabel('Reminder time')).toHaveValue('17:35');
});
