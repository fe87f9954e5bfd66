import type { ReactNode } from 'react';

import { RoundButton } from '@/core/components/round-button';
import { t } from '@/core/l10n';
import type { Board } from '@contract/board-request';

import { favouriteFor } from '../domain/favourite-list';
import { useFavouriteActions, useFavourites } from './favourite-actions';

export function StarButton({ board }: { board: Board }): ReactNode {
  const { add, remove } = useFavouriteActions();
  const favourite = favouriteFor(useFavourites(), board);
  return (
    <RoundButton
      icon={favourite ? 'star' : 'star-outline'}
      color={favourite ? 'amber' : 'text'}
      label={t(favourite ? 'favourites.remove' : 'favourites.add')}
      onPress={() => (favourite ? remove(favourite) : add(board))}
    />
  );
}
