import { southOf } from '../../dev/stand-ins/south-of';
import {
  ACTIVE_TRIAL,
  createFavouritesEntry,
  WORK_FAVOURITE,
} from '../support/stored-values';
import { expect, test } from './support/fixtures';

test('Enter opens the first result', async ({ app, page }) => {
  await app.openBoard();
  await app.getButton('Search stations').click();
  await app.getTextField().pressSequentially('king’s cross', { delay: 60 });
  await page.keyboard.press('Enter');

  await expect(app.getHeading('London Kings Cross')).toBeVisible();
});

test('Back returns from a searched board to the previous board', async ({
  app,
  page,
}) => {
  await app.openBoard();
  await app.getButton('Search stations').click();
  await app.getTextField().fill('slough');
  await app.getButton('Slough · SLO').click();
  await expect(app.getHeading('Slough')).toBeVisible();

  await page.goBack();
  await expect(app.getHeading('Reading')).toBeVisible();
});

test('Escape closes Search', async ({ app, page }) => {
  await app.openBoard();
  await app.getButton('Search stations').click();
  await expect(app.getTextField()).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(app.getHeading('Reading')).toBeVisible();
});

test('works offline', async ({ app }) => {
  app.isOffline = true;
  await app.open('/search');
  await app.getTextField().fill('waterloo');

  await expect(app.getStationResults()).toContainText([
    'London Waterloo · WAT',
    'London Waterloo East · WAE',
  ]);
});

test('lists the five nearest stations when empty', async ({ app }) => {
  await app.grantLocation(southOf('KGX', 50));
  await app.open();
  await expect(app.getText('Nearest station')).toBeVisible();
  await app.getButton('Search stations').click();

  await expect(app.getStationResults()).toHaveCount(5);
  await expect(app.getStationResults()).toContainText([
    /Kings Cross.*50 m/,
    /St Pancras.*\d+ m/,
  ]);
});

test('pins a matching favourite above the stations', async ({ app }) => {
  await app.seedStorage(ACTIVE_TRIAL, createFavouritesEntry(WORK_FAVOURITE));
  await app.open('/search?q=read');

  await expect(app.getButton(/Reading/)).toContainText([
    'To work',
    'Reading · RDG',
  ]);
});

test('keeps the query after a reload', async ({ app, page }) => {
  await app.open('/search');
  await app.getTextField().fill('highbury & isl');
  await expect(page).toHaveURL(/q=highbury/);
  await page.reload();

  await expect(app.getTextField()).toHaveValue('highbury & isl');
});

test('explains a query that matches nothing', async ({ app }) => {
  await app.open('/search?q=zzzzzz');
  await expect(app.getText('No station matches that')).toBeVisible();
});
