import { perApp } from '@/core/services/per-app';
import { storageKeys } from '@/core/storage/keys';
import { soundItems } from '@/core/storage/stored-format';
import { createStoredStore } from '@/core/storage/stored-store';

import { favouriteSchema } from '../domain/favourite';

/** The favourites, in the user's order. */
export const favouritesOf = perApp(({ storage }) =>
  createStoredStore(storage, {
    key: storageKeys.favourites,
    schema: soundItems(favouriteSchema).transform((favourites) =>
      favourites.sort((a, b) => a.order - b.order),
    ),
    initial: [],
  }),
);
