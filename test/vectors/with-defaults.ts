import type { Service } from '@contract/replies';

import defaults from './defaults.json';

export function serviceWith(differences: object): Service {
  return { ...defaults.service, ...differences } as Service;
}

/** A snapshot as the phone publishes it. */
export function snapshotWith(differences: {
  favourites?: object[];
  [field: string]: unknown;
}): string {
  return JSON.stringify({
    ...defaults.snapshot,
    ...differences,
    favourites: (differences.favourites ?? []).map((favourite) => ({
      ...defaults.favourite,
      ...favourite,
    })),
  });
}
