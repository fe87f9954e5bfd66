import { storageKeys } from '@/core/storage/keys';

import {
  ACTIVE_TRIAL,
  createFavouritesEntry,
  HOME_FAVOURITE,
  WORK_FAVOURITE,
} from '../support/stored-values';
import { expect, test } from './support/fixtures';

test('launches when every stored value is corrupt', async ({ app }) => {
  await app.seedStorage(
    ...Object.values(storageKeys).map((key) => ({ [key]: '{"cut' })),
  );
  await app.open();

  await expect(app.getRow('08:03')).toBeVisible();
});

test('a corrupt board cache does not affect the favourites', async ({
  app,
}) => {
  await app.seedStorage(ACTIVE_TRIAL, createFavouritesEntry(WORK_FAVOURITE), {
    [storageKeys.boardCache]: '[{"key":',
  });
  await app.openBoard();
  await app.open('/favourites');

  await expect(app.getFavouriteRows()).toHaveText([/To work/]);
});

test('an invalid favourite does not affect the others', async ({ app }) => {
  const invalidFavourite = { name: 'Broken', stationCrs: 42 };
  await app.seedStorage(
    ACTIVE_TRIAL,
    createFavouritesEntry(WORK_FAVOURITE, invalidFavourite, HOME_FAVOURITE),
  );
  await app.open('/favourites');

  await expect(app.getFavouriteRows()).toHaveText([/To work/, /Home/]);
});
