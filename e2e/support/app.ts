import type { Page } from '@playwright/test';

import type { Scenario } from '../../dev/testing/scenario';

declare global {
  interface Window {
    /** The preview's services, with their stand-ins' scripting methods. */
    uprights: any;
  }
}

/** Launches the app at `path`. A second call restarts it with what it has stored. */
export async function launchApp(page: Page, scenario: Scenario = {}, path = '/') {
  // An edit during the run must not reload the page.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto('about:blank');
  await page.goto(`${path}#scenario=${encodeURIComponent(JSON.stringify(scenario))}`, {
    timeout: 0,
  });
  await page.waitForFunction(() => window.uprights !== undefined, null, { timeout: 240_000 });
}

/** The app ignores a tap that follows another at the same position within 400 ms. */
export async function waitForDoubleTapInterval(page: Page) {
  await page.waitForTimeout(400);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await waitForDoubleTapInterval(page);
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: 'Home' | 'History' | 'Progress' | 'Drills') {
  await waitForDoubleTapInterval(page);
  await page.getByRole('tab', { name }).click();
}

/** Leaves out the screens that the navigator keeps mounted behind the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** As if the app returned to the foreground at `now`. */
export async function setClock(page: Page, now: string) {
  await page.evaluate((time) => window.uprights.clock.setNow(new Date(time)), now);
}
