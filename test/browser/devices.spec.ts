import { ACTIVE_TRIAL, EXPIRED_TRIAL } from '../support/stored-values';
import { openDevicesPage } from './support/devices-page';
import { expect, test } from './support/fixtures';

test('a favourite added on the phone reaches the watch', async ({ app }) => {
  await app.seedStorage(ACTIVE_TRIAL);
  const { phone, watch } = await openDevicesPage(app);
  await phone.getTab('Arrivals').click();
  await expect(phone.getRow('08:02')).toBeVisible();
  await phone.getButton('Add to favourites').click();

  await expect(watch.getButton('Reading arrivals')).toBeVisible();
});

test('a purchase on the phone unlocks the watch', async ({ app }) => {
  await app.seedStorage(EXPIRED_TRIAL);
  const { phone, watch } = await openDevicesPage(app);
  await expect(watch.getText('Unlock on your phone')).toBeVisible();
  await phone.getButton('Earlier trains').click();
  await phone.getButton('Unlock for £4.99').click();

  await expect(watch.getRows()).toHaveCount(5);
});

test('the first use of the watch starts the trial on the phone', async ({
  app,
}) => {
  const { phone } = await openDevicesPage(app);
  await phone.getButton('Settings').click();

  await expect(phone.getText('7 days left')).toBeVisible();
});

test('a train is handed off from watch to phone', async ({ app }) => {
  const { phone, watch } = await openDevicesPage(app);
  await watch.getRow('08:04').click();
  await expect(watch.getText('Between Slough and Reading')).toBeVisible();
  await app.getButton('Hand off from watch to phone').click();

  await expect(
    phone.getHeading('08:04 to Bristol Temple Meads'),
  ).toBeInViewport();
});

test('a board is handed off from phone to tablet', async ({ app }) => {
  const { phone, tablet } = await openDevicesPage(app);
  await phone.getTab('Arrivals').click();
  await expect(phone.getRow('08:02')).toBeVisible();
  await app.getButton('Hand off from phone to tablet').click();

  await expect(tablet.getRow('08:02')).toHaveAccessibleName(
    /from Didcot Parkway/,
  );
});

test('a handoff whose train is gone opens its board', async ({ app }) => {
  await app.launchWithLink('app://board/SLO?service=gone');

  await expect(app.getAlert('That train is no longer listed')).toBeInViewport();
  await expect(app.getTrainDetail()).toBeHidden();
  await expect(app.getHeading('Slough')).toBeVisible();
});

test('a station in system search opens its board', async ({ app }) => {
  const { phone, systemSearchField, systemSearchResults } =
    await openDevicesPage(app);
  await systemSearchField.fill('slough');
  await systemSearchResults.click();

  await expect(phone.getHeading('Slough')).toBeVisible();
});
