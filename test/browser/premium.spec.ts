import { storageKeys } from '@/core/storage/keys';
import { DAY } from '@contract/uk-time';

import {
  ACTIVE_TRIAL,
  createFavouritesEntry,
  EXPIRED_TRIAL,
  PREMIUM,
  WORK_FAVOURITE,
} from '../support/stored-values';
import { createSwitchesEntry, expect, test } from './support/fixtures';

test('Settings shows the trial days left', async ({ app }) => {
  await app.seedStorage(ACTIVE_TRIAL);
  await app.open('/settings');

  await expect(app.getText('5 days left')).toBeVisible();
});

test('the paywall starts an unused trial', async ({ app }) => {
  await app.open('/settings');
  await app.getButton(/^Unlock Premium/).click();
  await app.getButton('Start 7-day free trial').click();

  await expect(app.getPaywall()).toBeHidden();
  await expect(app.getText('7 days left')).toBeVisible();
});

test('the paywall does not offer a second trial', async ({ app }) => {
  await app.seedStorage(EXPIRED_TRIAL);
  await app.open('/paywall');

  await expect(app.getText('Your free trial has ended.')).toBeVisible();
  await expect(app.getButton('Start 7-day free trial')).toBeHidden();
});

test('a trial that expires while the app is open locks the favourites', async ({
  app,
}) => {
  await app.seedStorage(ACTIVE_TRIAL, createFavouritesEntry(WORK_FAVOURITE));
  await app.open('/favourites');
  await expect(app.getFavouriteRows()).toHaveCount(1);
  await app.advanceTime(5 * DAY);

  await expect(app.getFavouriteRows()).toHaveAccessibleName(/Locked$/);
});

for (const feature of ['Add to favourites', 'Calling at', 'Earlier trains']) {
  test(`"${feature}" opens the paywall after a lapse`, async ({ app }) => {
    await app.seedStorage(EXPIRED_TRIAL);
    await app.openBoard();
    await app.getButton(feature).click();

    await expect(app.getPaywall()).toBeInViewport();
  });
}

test('a purchase resumes the gated action', async ({ app }) => {
  await app.seedStorage(EXPIRED_TRIAL);
  await app.openBoard();
  await app.getButton('Add to favourites').click();
  await app.getButton('Unlock for £4.99').click();

  await expect(app.getButton('Remove from favourites')).toBeVisible();
});

test('a purchase resumes a gated navigation', async ({ app }) => {
  await app.seedStorage(EXPIRED_TRIAL);
  await app.openBoard();
  await app.getButton('Calling at').click();
  await app.getButton('Unlock for £4.99').click();

  await expect(app.getTextField()).toHaveAccessibleName('Calling at');
});

test('closing the paywall discards the gated action', async ({ app }) => {
  await app.seedStorage(EXPIRED_TRIAL);
  await app.openBoard();
  await app.getButton('Add to favourites').click();
  await app.getButton('Close').click();
  await app.getButton('Settings').click();
  await app.getButton(/^Unlock Premium/).click();
  await app.getButton('Unlock for £4.99').click();
  await expect(app.getPaywall()).toBeHidden();

  expect(await app.readStorage(storageKeys.favourites)).toBeNull();
});

for (const [purchase, expectedText] of [
  ['Cancels', 'Your free trial has ended.'],
  ['Stays pending', 'The store is waiting for approval or payment.'],
  ['Fails', 'The store did not complete that'],
]) {
  test(`a purchase that ${purchase.toLowerCase()} does not unlock`, async ({
    app,
  }) => {
    await app.seedStorage(EXPIRED_TRIAL, createSwitchesEntry({ purchase }));
    await app.open('/paywall');
    await app.getButton('Unlock for £4.99').click();

    await expect(app.getText(expectedText)).toBeInViewport();
    await expect(app.getButton('Unlock for £4.99')).toBeEnabled();
    expect(await app.readStorage(storageKeys.entitlement)).toMatchObject({
      premium: false,
    });
  });
}

test('Restore reports an earlier purchase', async ({ app, page }) => {
  await app.open('/settings');
  await app.getButton('Simulated trains').click();
  await page.getByRole('radio', { name: 'Premium' }).click();
  await app.getButton('Close switches').click();
  await app.getButton('Restore purchases').click();

  await expect(app.getAlert('Premium is restored')).toBeInViewport();
  await expect(app.getText(/^Unlocked$/)).toBeVisible();
});

test('Restore reports an empty receipt', async ({ app }) => {
  await app.open('/settings');
  await app.getButton('Restore purchases').click();

  await expect(app.getAlert('no purchase to restore')).toBeInViewport();
});

test('an unreachable store keeps premium', async ({ app }) => {
  await app.seedStorage(
    PREMIUM,
    createSwitchesEntry({ receipt: 'Unreachable' }),
  );
  await app.openBoard();
  await app.getButton('Settings').click();

  await expect(app.getText(/^Unlocked$/)).toBeVisible();
});

test('a refund ends premium at launch', async ({ app }) => {
  await app.seedStorage(PREMIUM, createSwitchesEntry({ receipt: 'Empty' }));
  await app.open('/settings');

  await expect(app.getButton(/^Unlock Premium/)).toBeVisible();
});

test('a tip is recorded and does not unlock', async ({ app }) => {
  await app.seedStorage(EXPIRED_TRIAL);
  await app.open('/settings');
  await app.getButton('Large tip £2.99').click();

  await expect(app.getAlert('Thank you for the tip!')).toBeInViewport();
  expect(await app.readStorage(storageKeys.tips)).toMatchObject([
    { size: 'large' },
  ]);
  await expect(app.getText(/^Ended$/)).toBeVisible();
});

test('Settings copies the current board’s link', async ({ app, page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.seedStorage(ACTIVE_TRIAL);
  await app.openBoard('/board/RDG?filter=SLO');
  await app.getButton('Settings').click();
  await app.getButton(/^Link to this board/).click();

  await expect(app.getAlert('Link copied')).toBeInViewport();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'app://board/RDG?filter=SLO',
  );
});
