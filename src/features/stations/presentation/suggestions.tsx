import { memo, useMemo, type ReactNode } from 'react';

import { openBoard } from '@/features/board/presentation/board-navigation';
import { useFavourites } from '@/features/favourites/presentation/favourite-actions';
import { FavouriteRow } from '@/features/favourites/presentation/favourite-row';
import { STATION_RANGE_METRES } from '@/features/launch/domain/resolve-board';
import { LastBoardRow } from '@/features/launch/presentation/last-board-row';
import { useLaunchState } from '@/features/launch/presentation/launcher';
import { distanceText } from '@/features/launch/presentation/use-board-reason';
import type { Station } from '@contract/replies';

import { nearestTo } from '../domain/distance';
import { matchesText } from '../domain/search/station-search';
import { StationRow } from './station-row';
import { useDirectory } from './use-directory';

const NEARBY_SHOWN = 5;

interface Props {
  typed: string;
  onChoose: (station: Station) => void;
}

function Nearby({ onChoose }: Pick<Props, 'onChoose'>): ReactNode {
  const launch = useLaunchState();
  const { all } = useDirectory();
  const nearby = useMemo(
    () =>
      launch.kind === 'resolved'
        ? nearestTo(launch.position, all, NEARBY_SHOWN)
        : [],
    [launch, all],
  );
  return nearby
    .filter(({ metres }) => metres <= STATION_RANGE_METRES)
    .map(({ place, metres }) => (
      <StationRow
        key={place.crs}
        station={place}
        detail={distanceText(metres)}
        onPress={() => onChoose(place)}
      />
    ));
}

/** Matching favourites and, until something is typed, the likeliest boards. */
export const Suggestions = memo(function Suggestions({
  typed,
  onChoose,
}: Props): ReactNode {
  const { nameOf } = useDirectory();
  const isBlank = typed.trim() === '';
  const favourites = useFavourites().filter(
    ({ name, stationCrs }) =>
      isBlank ||
      matchesText(typed, `${name} ${nameOf(stationCrs)} ${stationCrs}`),
  );
  return (
    <>
      {favourites.map((favourite) => (
        <FavouriteRow
          key={favourite.id}
          divided
          favourite={favourite}
          onPress={() => openBoard(favourite)}
        />
      ))}
      {isBlank && <LastBoardRow divided />}
      {isBlank && <Nearby onChoose={onChoose} />}
    </>
  );
});
