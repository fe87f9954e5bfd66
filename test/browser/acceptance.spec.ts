import { MINUTE } from '@contract/uk-time';

import { southOf } from '../../dev/stand-ins/south-of';
import { NEAR_MAIDSTONE_BARRACKS } from '../support/sample-positions';
import { FIVE_TRAINS } from '../support/sample-trains';
import {
  ACTIVE_TRIAL,
  createFavouritesEntry,
  EXPIRED_TRIAL,
  HOME_FAVOURITE,
  PREMIUM,
  WORK_FAVOURITE,
} from '../support/stored-values';
import { openDevicesPage } from './support/devices-page';
import {
  createSwitchesEntry,
  expect,
  STALE_GREY,
  test,
} from './support/fixtures';
import { dragByTouch } from './support/gestures';
import { stubShareSheet } from './support/share-sheet';

// The 5 s limit is measured by `npm run bench`.
test('1. Nearest station on launch', async ({ app }) => {
  await app.grantLocation(southOf('SLO', 200));
  await app.open();

  await expect(app.getHeading('Slough')).toBeVisible();
  await expect(app.getText('Nearest station · 200 m')).toBeVisible();
  await expect(app.getRows().first()).toHaveAccessibleName(
    '08:17 to London Paddington, platform 3, on time, GWR',
  );
});

test('2. Location denied', async ({ app }) => {
  await app.denyLocation();
  await app.open();

  await expect(app.getTextField()).toHaveAccessibleName('Search stations');
  await expect(app.getAlert('Location is off')).toContainText(
    'allow location in your settings',
  );
});

test('3. Trial unlocks favourites', async ({ app }) => {
  await app.openBoard();
  await app.getButton('Add to favourites').click();

  await expect(
    app.getAlert('Your 7-day free trial has started'),
  ).toBeInViewport();
  await app.getButton('Favourites').click();
  await expect(app.getFavouriteRows()).toContainText(['Reading · Departures']);
});

test('4. Auto-load favourite', async ({ app }) => {
  await app.seedStorage(
    ACTIVE_TRIAL,
    createFavouritesEntry({ name: 'To town', stationCrs: 'MDE' }),
  );
  await app.grantLocation(NEAR_MAIDSTONE_BARRACKS);
  await app.open();

  await expect(app.getHeading('Maidstone East')).toBeVisible();
  await expect(app.getText('To town · 300 m')).toBeVisible();
});

test('5. Calling-point filter', async ({ app }) => {
  app.railway.stage(FIVE_TRAINS);
  await app.openBoard();
  await expect(app.getRows()).toHaveCount(5);

  await app.getButton('Calling at').click();
  await app.getTextField().fill('slough');
  await app.getButton('Slough · SLO').click();

  await expect(app.getRows()).toHaveText([/Arrives 08:17/, /Arrives 08:41/]);
});

test('6. Train Detail states', async ({ app }) => {
  await app.openBoard();
  await app.getRow('08:04').click();

  await expect(app.getTrainDetail().getByRole('list')).toMatchAriaSnapshot(`
    - listitem "London Paddington, passed, 07:37, platform 4, left 07:47"
    - listitem "Slough, passed, 07:50, platform 2, left 08:00"
    - listitem "Between Slough and Reading"
    - listitem "Reading, next stop, 08:04, platform 9, expected 08:14"
    - listitem "Didcot Parkway, 08:17, platform 1, expected 08:27"
  `);
});

test('7. Share', async ({ app, page }) => {
  const sharedTexts = await stubShareSheet(page);
  await app.openBoard();
  await app.getRow('08:04').click();
  await app.getButton('Share').click();

  await expect
    .poll(() => sharedTexts)
    .toEqual([
      '08:04 to Bristol Temple Meads, plat 9, exp 08:14\napp://board/RDG?service=bristol',
    ]);
});

test('8. Offline board', async ({ app }) => {
  await app.openBoard();
  app.isOffline = true;
  await app.advanceTime(10 * MINUTE);
  await app.openBoard();

  await expect(app.getText('Offline · Updated 08:01')).toBeVisible();
  await expect(app.getText('Abbey Wood')).toHaveCSS('color', STALE_GREY);
});

test('9. Link scheme with filter', async ({ app }) => {
  await app.seedStorage(PREMIUM, createSwitchesEntry({ receipt: 'Premium' }));
  await app.launchWithLink('app://board/RDG?filter=SLO');

  await expect(app.getButton('Calling at Slough. Change filter')).toBeVisible();
  await expect(app.getRows()).toHaveText([/Arrives 08:17/, /Arrives 08:41/]);
});

test('10. Premium expired', async ({ app }) => {
  await app.seedStorage(EXPIRED_TRIAL, createFavouritesEntry(WORK_FAVOURITE));
  await app.open('/favourites');
  await expect(app.getFavouriteRows()).toHaveAccessibleName(
    /^To work .* Locked$/,
  );

  await app.getFavouriteRows().click();
  await expect(app.getPaywall()).toBeInViewport();
});

test('11. Delete favourite', async ({ app }) => {
  await app.seedStorage(
    ACTIVE_TRIAL,
    createFavouritesEntry(WORK_FAVOURITE, HOME_FAVOURITE),
  );
  const { phone, systemSearchField, systemSearchResults } =
    await openDevicesPage(app);
  await systemSearchField.fill('to work');
  await expect(systemSearchResults).toHaveText([/To work/]);

  await phone.getButton('Favourites').click();
  await dragByTouch(phone.getFavouriteRows().first(), { x: -130 });
  await phone.getButton('Delete To work').click();

  await expect(phone.getFavouriteRows()).toHaveText([/Home/]);
  await expect(systemSearchResults).toHaveCount(0);
});

test('12. Arrivals toggle', async ({ app }) => {
  await app.openBoard();
  await app.getTab('Arrivals').click();

  await expect(app.getRows().first()).toHaveAccessibleName(
    '08:02 from Didcot Parkway, platform 10, on time, GWR',
  );
});
