import { HOUR, MINUTE, SECOND } from '@contract/uk-time';

import { southOf } from '../../dev/stand-ins/south-of';
import { NEAR_MAIDSTONE_BARRACKS, PARIS } from '../support/sample-positions';
import { createTrain, PADDINGTON_TRAIN } from '../support/sample-trains';
import {
  ACTIVE_TRIAL,
  createFavouritesEntry,
  createSettingsEntry,
  EXPIRED_TRIAL,
  PICK_UP_FAVOURITE,
} from '../support/stored-values';
import {
  createSwitchesEntry,
  expect,
  STALE_GREY,
  test,
  toWatchEntries,
} from './support/fixtures';

test.use({ viewport: { width: 208, height: 208 } });

test('shows the first 5 rows of the nearest board', async ({ app }) => {
  await app.grantLocation();
  await app.open();

  await expect(app.getRows()).toHaveText([
    /Paddington/,
    /Bristol/,
    /Waterloo/,
    /Oxford/,
    /Abbey Wood/,
  ]);
});

test('prefers a favourite at 300 m to a station at 100 m', async ({ app }) => {
  await app.seedStorage(
    toWatchEntries(
      ACTIVE_TRIAL,
      createFavouritesEntry({ name: 'To town', stationCrs: 'MDE' }),
    ),
  );
  await app.grantLocation(NEAR_MAIDSTONE_BARRACKS);
  await app.open();

  await expect(app.getHeading('Maidstone East')).toBeVisible();
});

test('a row opens the remaining stops', async ({ app }) => {
  await app.open();
  await app.getRow('08:04').click();

  await expect(app.getText('Between Slough and Reading')).toBeVisible();
  await expect(app.getStops()).toHaveText([
    /Reading08:14/,
    /Didcot/,
    /Swindon/,
    /Bath/,
    /Bristol/,
  ]);
});

test('opens another favourite with one tap', async ({ app }) => {
  await app.seedStorage(
    toWatchEntries(ACTIVE_TRIAL, createFavouritesEntry(PICK_UP_FAVOURITE)),
  );
  await app.openBoard('/');
  await app.getButton('Friday pick-up').click();

  await expect(app.getHeading('Oxford')).toBeVisible();
});

test('refreshes after 30 s', async ({ app }) => {
  await app.openBoard('/');
  app.railway.stage([{ ...PADDINGTON_TRAIN, lateMinutes: 20 }]);
  await app.advanceTime(30 * SECOND);

  await expect(app.getRow('08:03')).toContainText('Exp 08:23');
});

test('shows the locating state', async ({ app }) => {
  await app.seedStorage(createSwitchesEntry({ permission: 'No fix' }));
  await app.open();

  await expect(app.getText('Finding your nearest station')).toBeVisible();
});

test('offers favourites and the last board when location is off', async ({
  app,
}) => {
  await app.seedStorage(
    toWatchEntries(
      createFavouritesEntry(PICK_UP_FAVOURITE),
      createSettingsEntry({ lastBoardCrs: 'SLO' }),
    ),
  );
  await app.denyLocation();
  await app.open();

  await expect(app.getText('Location is off')).toBeVisible();
  await expect(app.getButton('Friday pick-up')).toBeVisible();
  await expect(app.getButton('Last board Slough')).toBeVisible();
});

test('shows the no-station state', async ({ app }) => {
  await app.grantLocation(PARIS);
  await app.open();

  await expect(app.getText('No station nearby')).toBeVisible();
});

test('shows the no-trains state', async ({ app }) => {
  app.railway.stage([]);
  await app.open();

  await expect(app.getText('No trains in the next 2 hours')).toBeVisible();
});

test('greys the board when offline', async ({ app }) => {
  await app.openBoard('/');
  app.isOffline = true;
  await app.advanceTime(30 * SECOND);

  await expect(app.getText('Paddington')).toHaveCSS('color', STALE_GREY);
  await expect(app.getText('Updated 08:01')).toBeInViewport();
});

test('is locked after the trial has expired', async ({ app }) => {
  await app.seedStorage(toWatchEntries(EXPIRED_TRIAL));
  await app.open();

  await expect(app.getText('Unlock on your phone')).toBeVisible();
  await expect(app.getRows()).toHaveCount(0);
});

test('does not show the morning board as live in the evening', async ({
  app,
}) => {
  await app.grantLocation();
  await app.openBoard('/');
  await app.setVisibility('hidden');
  app.railway.stage([createTrain('evening', 'PAD 17:45 4, RDG 18:10')]);
  await app.grantLocation(southOf('PAD', 50));
  await app.advanceTime(9 * HOUR + 30 * MINUTE);
  await expect(app.getRow('08:03')).toHaveAccessibleName(/not live$/);

  await app.setVisibility('visible');
  await expect(app.getRows()).toHaveText([/Reading/]);
});

test('a browser zoomed to watch width is not locked', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await app.seedStorage(EXPIRED_TRIAL);
  await app.openBoard();
  await page.setViewportSize({ width: 240, height: 400 });

  await expect(app.getRows()).toHaveCount(5);
});
