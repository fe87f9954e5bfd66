import { expect, test } from '@playwright/test';
import { constantFrom, sample } from 'fast-check';

import { DAY, HOUR, SECOND } from '@contract/uk-time';

import { App } from '../browser/support/app';

// UK clocks go back 13 hours after this.
const START_TIME = Date.parse('2027-10-30T12:00:00Z');
const STEP_MS = 31 * SECOND;
// The limit is 90 s, and the app checks it once a second.
const MAX_LIVE_AGE_MS = 91 * SECOND;

const ROUTE_HANDLERS = {
  success: (route) => route.continue(),
  offline: (route) => route.abort('internetdisconnected'),
  throttled: (route) => route.fulfill({ status: 429 }),
  failed: (route) => route.fulfill({ status: 502 }),
  stalled: () => {},
};

/** Fails board requests at random, and tracks the last one that it let through. */
async function injectRandomFaults(app) {
  const arbitraryOutcome = constantFrom(
    'success',
    'success',
    ...Object.keys(ROUTE_HANDLERS),
  );
  const outcomes = sample(arbitraryOutcome, { seed: 1, numRuns: 4000 });
  const lastSuccess = { time: START_TIME };
  await app.page.route('**/api/board*', (route) => {
    const outcome = outcomes.pop();
    if (outcome === 'success') lastSuccess.time = app.getTime();
    return ROUTE_HANDLERS[outcome](route);
  });
  return lastSuccess;
}

/** Runs in the page. Keeps the ids of pending timeouts in `pendingTimerIds`. */
function trackTimers() {
  const { setTimeout, clearTimeout } = window;
  const pendingIds = new Set();
  window.pendingTimerIds = pendingIds;
  window.setTimeout = (callback, delayMs) => {
    const id = setTimeout(() => {
      pendingIds.delete(id);
      callback();
    }, delayMs);
    pendingIds.add(id);
    return id;
  };
  window.clearTimeout = (id) => {
    pendingIds.delete(id);
    clearTimeout(id);
  };
}

async function measureResources(page, session) {
  const timerCount = await page.evaluate(() => window.pendingTimerIds.size);
  await session.send('HeapProfiler.collectGarbage');
  const { usedSize } = await session.send('Runtime.getHeapUsage');
  const { nodes, jsEventListeners } = await session.send(
    'Memory.getDOMCounters',
  );
  return {
    heapMegabytes: usedSize / 1e6,
    nodeCount: nodes,
    listenerCount: jsEventListeners,
    timerCount,
  };
}

test.describe('a board left open for 24 hours on a failing feed', () => {
  test.describe.configure({ mode: 'serial' });

  const boardSamples = [];
  const hourlyResources = [];
  let app;

  test.beforeAll(async ({ browser }) => {
    const page = await browser.newPage();
    const session = await page.context().newCDPSession(page);
    app = new App(page);
    await app.start(START_TIME);
    app.railway.stage(null);
    await app.openBoard();
    await page.evaluate(trackTimers);
    const lastSuccess = await injectRandomFaults(app);

    for (
      let hourEnd = START_TIME + HOUR;
      hourEnd <= START_TIME + DAY;
      hourEnd += HOUR
    ) {
      while (app.getTime() < hourEnd) {
        await app.advanceTime(STEP_MS);
        await page.waitForTimeout(40);
        const stamp = await page.locator('[aria-label$=Refresh]').textContent();
        boardSamples.push({
          isLive: stamp.startsWith('Updated'),
          ageMs: app.getTime() - lastSuccess.time,
        });
      }
      hourlyResources.push(await measureResources(page, session));
    }
    console.table(hourlyResources);
  });

  test.afterAll(() => app.stop());

  test('is never shown as live when it is old', () => {
    const oldSamples = boardSamples.filter(
      ({ ageMs }) => ageMs > MAX_LIVE_AGE_MS,
    );

    expect(oldSamples.length).toBeGreaterThan(100);
    expect(oldSamples.filter(({ isLive }) => isLive)).toEqual([]);
  });

  test('still recovers in the last hour', () => {
    expect(boardSamples.slice(-100).some(({ isLive }) => isLive)).toBe(true);
  });

  test('shows about 12:00 GMT, having started at 13:00 BST', async () => {
    await expect(app.getText(/^(11:5|12:0)\d:\d\d$/)).toBeVisible();
  });

  test('does not accumulate timers', () => {
    expect(
      Math.max(...hourlyResources.map(({ timerCount }) => timerCount)),
    ).toBeLessThan(20);
  });

  for (const metric of ['heapMegabytes', 'nodeCount', 'listenerCount']) {
    test(`keeps ${metric} flat`, () => {
      const values = hourlyResources.map((resources) => resources[metric]);

      expect(Math.max(...values.slice(12))).toBeLessThan(
        1.2 * Math.max(...values.slice(0, 12)),
      );
    });
  }
});
