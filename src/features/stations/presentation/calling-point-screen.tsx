import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/l10n';
import { goBack } from '@/core/navigation';
import { notify } from '@/core/notify';
import {
  useFavouriteActions,
  useFavourites,
} from '@/features/favourites/presentation/favourite-actions';
import { readAddress } from '@/features/links/domain/board-address';
import { boardPath } from '@/features/links/domain/board-link';

import { StationFinder } from './station-finder';
import { useDirectory } from './use-directory';

/** Picks the filter of the board in the address, or of the favourite named there. */
export function CallingPointScreen(): ReactNode {
  const params = useLocalSearchParams();
  const address = readAddress(params, useDirectory());
  const favourite = useFavourites().find(({ id }) => id === params.favourite);
  const { setFilter } = useFavouriteActions();
  const [typed, setTyped] = useState('');
  if (address.isErr()) return <Redirect href="/" />;
  const { board } = address.value;

  function choose(filterCrs: string | null): void {
    if (filterCrs === board.stationCrs) return notify(t('search.sameStation'));
    if (!favourite) return router.dismissTo(boardPath({ ...board, filterCrs }));
    goBack();
    setFilter(favourite, filterCrs);
  }

  return (
    <StationFinder
      label={t(`board.${board.type}.filter`)}
      typed={typed}
      onType={setTyped}
      onChoose={({ crs }) => choose(crs)}
      onBack={goBack}
      pinned={
        board.filterCrs !== null && (
          <ListRow
            divided
            icon={{ name: 'close', color: 'hint' }}
            title={t('search.pickerClear')}
            detail={t('board.showAll')}
            onPress={() => choose(null)}
          />
        )
      }
    />
  );
}
