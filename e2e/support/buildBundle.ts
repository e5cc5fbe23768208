import { chromium, type FullConfig } from '@playwright/test';

import { launchApp } from './app';

/** Launches the app once, so that Metro's first build does not count against a test's timeout. */
export default async function buildBundle({ projects: [{ use }] }: FullConfig) {
  const browser = await chromium.launch(use.launchOptions);
  try {
    await launchApp(await browser.newPage({ baseURL: use.baseURL }));
  } finally {
    await browser.close();
  }
}
