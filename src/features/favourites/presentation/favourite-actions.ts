import uuid from 'react-native-uuid';
import { useStore } from 'zustand';

import { t } from '@/core/l10n';
import { notify } from '@/core/notify';
import { perApp } from '@/core/services/per-app';
import { useServices } from '@/core/services/services-context';
import { boardOf } from '@/features/board/domain/board';
import { formatBoardTitle } from '@/features/board/presentation/wording';
import { gateOf } from '@/features/premium/presentation/gate';
import { stationListOf } from '@/features/stations/data/station-list';
import type { Board } from '@contract/board-request';
import { toIso } from '@contract/uk-time';

import { favouritesOf } from '../data/favourites-store';
import type { Favourite } from '../domain/favourite';
import {
  favouriteFor,
  LONGEST_NAME,
  placedAt,
  without,
} from '../domain/favourite-list';

/** Every change to the favourites. Each goes through the premium gate. */
interface FavouriteActions {
  add(board: Board): void;
  /** Offers Undo. */
  remove(favourite: Favourite): void;
  move(favourite: Favourite, index: number): void;
  rename(favourite: Favourite, name: string): void;
  /** Refused, with a notice, if another favourite is already that board. */
  setFilter(favourite: Favourite, filterCrs: string | null): void;
}

const actionsOf = perApp((services): FavouriteActions => {
  const store = favouritesOf(services);
  const change: (...args: Parameters<typeof store.update>) => void = (how) =>
    gateOf(services).enter(() => void store.update(how));

  const insert = (favourite: Favourite): void =>
    change((list) =>
      favouriteFor(list, favourite)
        ? list
        : placedAt(list, favourite, favourite.order),
    );

  const amend = (id: string, fields: Partial<Favourite>): void =>
    change((list) =>
      list.map((it) => (it.id === id ? { ...it, ...fields } : it)),
    );

  return {
    add(board) {
      const { nameOf } = stationListOf(services).directory.getState();
      insert({
        ...boardOf(board),
        id: uuid.v4(),
        name: formatBoardTitle(board, nameOf).slice(0, LONGEST_NAME).trim(),
        order: store.getState().length,
        createdAt: toIso(Date.now()),
      });
    },
    remove: (favourite) =>
      gateOf(services).enter(() => {
        void store.update((list) => without(list, favourite.id));
        notify(t('favourites.deleted', { name: favourite.name }), {
          label: t('favourites.undo'),
          onPress: () => insert(favourite),
        });
      }),
    move: (favourite, index) =>
      change((list) => placedAt(list, favourite, index)),
    rename: ({ id }, name) => amend(id, { name }),
    setFilter(favourite, filterCrs) {
      const others = without(store.getState(), favourite.id);
      const twin = favouriteFor(others, { ...favourite, filterCrs });
      if (twin) notify(t('favourites.duplicate', { name: twin.name }));
      else amend(favourite.id, { filterCrs });
    },
  };
});

export function useFavouriteActions(): FavouriteActions {
  return actionsOf(useServices());
}

export function useFavourites(): Favourite[] {
  return useStore(favouritesOf(useServices()));
}
