// Writes the README's screenshots, from the dev entry on sample trains.
import { chromium } from '@playwright/test';

import { App } from '../browser/support/app';
import { getChromiumOptions } from '../support/chromium';
import { exportWebApp } from '../support/web-export';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const ANIMATION_WAIT_MS = 1000;

const SCREENSHOTS = [
  { name: 'phone', width: 390, height: 820 },
  { name: 'tablet', width: 1180, height: 820, rowTime: '08:04' },
  { name: 'watch', width: 208, height: 248 },
];

async function captureScreenshots() {
  exportWebApp('dev');
  const browser = await chromium.launch(getChromiumOptions());
  for (const { name, rowTime, ...viewport } of SCREENSHOTS) {
    const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
    const app = new App(page);
    await app.start();
    await app.openBoard('/');
    if (rowTime) await app.getRow(rowTime).click();
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
    await app.stop();
  }
  await browser.close();
}

captureScreenshots();
