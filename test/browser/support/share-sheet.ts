import type { Page } from '@playwright/test';

/** Stubs `navigator.share`, and returns the array that records its texts. */
export async function stubShareSheet(page: Page) {
  const sharedTexts: string[] = [];
  await page.exposeFunction('recordShare', (text) => sharedTexts.push(text));
  await page.addInitScript(() => {
    navigator.share = ({ text }) => window.recordShare(text);
  });
  return sharedTexts;
}
