import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '../../components/ui/useDoubleTapGuard';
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

/** Waits first, so that the app never ignores this tap as the second of a double tap. */
export async function tapControl(control: Locator, options?: Parameters<Locator['click']>[0]) {
  await control.page().waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  // eslint-disable-next-line no-restricted-properties
  await control.click(options);
}

export function pressButton(page: Page, name: string | RegExp) {
  return tapControl(page.getByRole('button', { name, exact: true }));
}

export function selectOption(page: Page, name: string | RegExp) {
  return tapControl(page.getByRole('radio', { name }));
}

export function openTab(page: Page, name: 'Home' | 'History' | 'Progress' | 'Drills') {
  return tapControl(page.getByRole('tab', { name }));
}

/** Leaves out the screens that the navigator keeps mounted behind the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** As if the app returned to the foreground at `now`. */
export async function setClock(page: Page, now: string) {
  await page.evaluate((time) => window.uprights.clock.setNow(new Date(time)), now);
}
