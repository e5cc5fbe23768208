import { expect as baseExpect, type Locator, type Page } from '@playwright/test';

import { getVisibleText, pressButton } from './app';
import { getSampleClipPath } from '../../dev/analysis/sampleClips';

/** Analysis time depends on the machine, so only the test's own timeout limits this wait. */
export const expectAfterAnalysis = baseExpect.configure({ timeout: 0 });

/** From Home, picks a file as Upload does. */
export async function uploadClip(page: Page, clipPath: string) {
  await pressButton(page, 'New kick');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Upload');
  await (await fileChooser).setFiles(clipPath);
}

/** Waits for the scan, which moves the trim, so that every machine analyses the same range. */
export async function openSampleClip(page: Page, name = 'right_foot_kick') {
  await uploadClip(page, getSampleClipPath(name));
  await expectAfterAnalysis(getVisibleText(page, /^1 kick found$|^Trim to one kick/)).toBeVisible();
}

export async function confirmSampleClip(page: Page, name?: string) {
  await openSampleClip(page, name);
  await pressButton(page, 'Analyse kick');
}

export function getOverallScore(page: Page) {
  return page.getByRole('group', { name: /^Overall score \d+ out of 100$/ });
}

/** The URLs of all function calls and uploads from now on. */
export function recordServerRequests(page: Page) {
  const urls: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT' || request.url().includes('/us-central1/'))
      urls.push(request.url());
  });
  return urls;
}

/** Drags from the centre of `control`. */
export async function dragHorizontally(control: Locator, distance: number) {
  const { mouse } = control.page();
  const { x, y, width, height } = await control.boundingBox();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await mouse.up();
}
