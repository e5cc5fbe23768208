// Draws the app icon, Android's adaptive icon and the splash image: npx tsx dev/commands/drawIcons.ts
import { chromium } from '@playwright/test';

import { COLORS } from '../../constants/colors';
import { LOGO } from '../../constants/logo';
import { findChromium } from '../testing/findChromium';

const SIZE_PX = 1024;
const { accent, 'on-accent': onAccent } = COLORS.light;

const IMAGES = [
  { name: 'icon', background: accent, color: onAccent, logoFraction: 0.66 },
  // Android crops this to a circle of 61% of its width.
  { name: 'adaptive-icon', background: 'transparent', color: onAccent, logoFraction: 0.46 },
  { name: 'splash-icon', background: 'transparent', color: accent, logoFraction: 0.6 },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const { name, background, color, logoFraction } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg width="${SIZE_PX * logoFraction}" viewBox="${LOGO.viewBox}">
          <path d="${LOGO.postsPath}" fill="none" stroke="${color}" stroke-width="${LOGO.strokeWidth}"
            stroke-linecap="round" stroke-linejoin="round" />
          <path d="${LOGO.ballPath}" fill="${color}" />
        </svg>
      </body>`);
    await page.screenshot({
      path: `assets/${name}.png`,
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
}

void drawIcons();
