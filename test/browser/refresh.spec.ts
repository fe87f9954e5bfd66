import { HOUR, MINUTE, SECOND } from '@contract/uk-time';

import { PADDINGTON_TRAIN } from '../support/sample-trains';
import { AMBER, expect, STALE_GREY, test } from './support/fixtures';

const DELAYED_TRAINS = [{ ...PADDINGTON_TRAIN, lateMinutes: 20 }];

test.beforeEach(({ app }) => app.openBoard());

test('refreshes after 30 s', async ({ app }) => {
  app.railway.stage(DELAYED_TRAINS);
  await app.advanceTime(30 * SECOND);

  await expect(app.getRow('08:03')).toContainText('Exp 08:23');
});

test('refreshes on return to the foreground, and not before', async ({
  app,
}) => {
  await app.setVisibility('hidden');
  app.railway.stage(DELAYED_TRAINS);
  await app.advanceTime(5 * MINUTE);
  await expect(app.getText('Not live · Updated 08:01')).toBeVisible();
  expect(app.countRequests('/board')).toBe(1);

  await app.setVisibility('visible');
  await expect(app.getRow('08:03')).toContainText('Exp 08:23');
});

test('keeps the rows and shows a toast on a 429', async ({ app }) => {
  app.railway.setFault('throttle');
  await app.advanceTime(30 * SECOND);

  await expect(app.getAlert('Live data busy, retrying')).toBeInViewport();
  await expect(app.getRow('08:03')).toHaveAccessibleName(/not live$/);
});

test('greys the board and hides countdowns on a 5xx', async ({ app }) => {
  await expect(app.getRow('08:18')).toContainText(/\d min/);
  app.railway.setFault('fail');
  await app.advanceTime(30 * SECOND);

  await expect(app.getText('Abbey Wood')).toHaveCSS('color', STALE_GREY);
  await expect(app.getRow('08:18')).not.toContainText(/\d min/);
});

test('the Updated stamp refreshes an offline board', async ({ app }) => {
  app.isOffline = true;
  await app.advanceTime(30 * SECOND);
  await expect(app.getText('Abbey Wood')).toHaveCSS('color', STALE_GREY);

  app.isOffline = false;
  await app.getButton(/^Offline · Updated/).click();
  await expect(app.getText('Abbey Wood')).toHaveCSS('color', AMBER);
});

test('shows a cached board as not live while the request is pending', async ({
  app,
  page,
}) => {
  await page.route('**/api/board*', () => {});
  await app.openBoard();

  await expect(app.getRow('08:03')).toHaveAccessibleName(/not live$/);
});

test('discards a cached board after 24 hours', async ({ app }) => {
  app.isOffline = true;
  await app.advanceTime(24 * HOUR + MINUTE);
  await app.open('/board/RDG');

  await expect(app.getText('No connection')).toBeVisible();
  await expect(app.getRows()).toHaveCount(0);
});

test('clears the rows when the feed lists no trains', async ({ app }) => {
  app.railway.stage([]);
  await app.advanceTime(30 * SECOND);

  await expect(app.getText('No trains in the next 2 hours')).toHaveCSS(
    'color',
    AMBER,
  );
  await expect(app.getHeading('Reading')).toBeVisible();
  await expect(app.getRows()).toHaveCount(0);
});
