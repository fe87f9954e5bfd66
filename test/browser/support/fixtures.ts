import { test as base, expect } from '@playwright/test';

import { App } from './app';

export { expect };

/** Provides `app`, and fails a test in which the page throws. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    const app = new App(page);
    await app.start();
    await provide(app);
    await app.stop();
    expect(uncaughtErrors).toEqual([]);
  },
});

export const AMBER = 'rgb(255, 176, 0)';
export const STALE_GREY = 'rgb(161, 161, 168)';

/** Returns the storage entry that sets the dev switches. */
export function createSwitchesEntry(switches: object) {
  return { 'amberdue.dev.switches': switches };
}

/** Prefixes storage entries with the dev entry's namespace for a watch. */
export function toWatchEntries(...entries: object[]) {
  const pairs = entries.flatMap((entry) => Object.entries(entry));
  return Object.fromEntries(
    pairs.map(([key, value]) => [`watch.${key}`, value]),
  );
}
