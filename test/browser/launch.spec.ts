import { MINUTE, SECOND } from '@contract/uk-time';

import { southOf } from '../../dev/stand-ins/south-of';
import { NEAR_MAIDSTONE_BARRACKS, PARIS } from '../support/sample-positions';
import {
  ACTIVE_TRIAL,
  createFavouritesEntry,
  createSettingsEntry,
  EXPIRED_TRIAL,
} from '../support/stored-values';
import { createSwitchesEntry, expect, test } from './support/fixtures';

const NO_FIX = createSwitchesEntry({ permission: 'No fix' });
const NEARBY_FAVOURITE = createFavouritesEntry({
  name: 'To town',
  stationCrs: 'MDE',
});

test('a first launch on the simulated timetable logs no error', async ({
  app,
  page,
}) => {
  const errors = [];
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  app.railway.stage(null);
  await app.openBoard('/');

  await expect(app.getText('Calling at:')).toBeVisible();
  expect(errors).toEqual([]);
});

test('opens Search when there is no fix after 10 s', async ({ app }) => {
  await app.seedStorage(NO_FIX);
  await app.open();
  await expect(app.getHeading('Finding your nearest station')).toBeVisible();

  await app.advanceTime(10 * SECOND);
  await expect(app.getAlert('No location found')).toBeVisible();
});

test('offers the last board while locating', async ({ app }) => {
  await app.seedStorage(NO_FIX, createSettingsEntry({ lastBoardCrs: 'SLO' }));
  await app.open();
  await app.getButton(/^Last board/).click();

  await expect(app.getHeading('Slough')).toBeVisible();
  await expect(app.getText('Nearest station')).toBeHidden();
});

test('opens Search when location services are off', async ({ app }) => {
  await app.seedStorage(createSwitchesEntry({ permission: 'Switched off' }));
  await app.open();

  await expect(app.getAlert('Location services are off')).toBeVisible();
});

test('opens Search when no station is within 50 km', async ({ app }) => {
  await app.grantLocation(PARIS);
  await app.open();

  await expect(app.getAlert('No station nearby')).toBeVisible();
});

test('the locate button requests a new fix', async ({ app }) => {
  await app.grantLocation();
  await app.openBoard('/');
  await app.grantLocation(southOf('SLO', 100));
  await app.getButton('Nearest station').click();

  await expect(app.getHeading('Slough')).toBeVisible();
});

test('locates again after 30 minutes in the background', async ({ app }) => {
  await app.grantLocation();
  await app.openBoard('/');
  await app.getButton('Settings').click();
  await app.setVisibility('hidden');
  await app.grantLocation(southOf('SLO', 100));
  await app.advanceTime(30 * MINUTE);
  await app.setVisibility('visible');

  await expect(app.getHeading('Slough')).toBeVisible();
});

test('does not auto-load a favourite after the trial has expired', async ({
  app,
}) => {
  await app.seedStorage(EXPIRED_TRIAL, NEARBY_FAVOURITE);
  await app.grantLocation(NEAR_MAIDSTONE_BARRACKS);
  await app.open();

  await expect(app.getHeading('Maidstone Barracks')).toBeVisible();
  await expect(app.getText('Nearest station · 100 m')).toBeVisible();
});

test('does not auto-load a favourite when the switch is off', async ({
  app,
  page,
}) => {
  await app.seedStorage(ACTIVE_TRIAL, NEARBY_FAVOURITE);
  await app.grantLocation(NEAR_MAIDSTONE_BARRACKS);
  await app.open('/settings');
  await page.getByRole('switch').uncheck();
  await app.open();

  await expect(app.getHeading('Maidstone Barracks')).toBeVisible();
});

test('the dev switches change the simulated position', async ({
  app,
  page,
}) => {
  await app.openBoard('/');
  await app.getButton('Simulated trains').click();
  await page.getByRole('radio', { name: 'Paddington' }).click();

  await expect(app.getHeading('London Paddington')).toBeVisible();
});

test('the crash screen returns to the nearest board', async ({ app, page }) => {
  await app.openBoard('/board/SLO');
  // The Handoff stand-in writes to local storage from inside an effect.
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      Storage.prototype.setItem = setItem;
      throw new Error('Injected failure');
    };
  });
  await app.getTab('Arrivals').click();
  await app.getButton('Back to the board').click();

  await expect(app.getHeading('Reading')).toBeVisible();
});
