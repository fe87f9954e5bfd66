import { t } from '@/core/l10n';
import type { Lead } from '@/core/live/updated-stamp';
import { favouriteFor } from '@/features/favourites/domain/favourite-list';
import { useFavourites } from '@/features/favourites/presentation/favourite-actions';
import type { Board } from '@contract/board-request';

import { useLaunchState } from './launcher';

/** No finer than a phone's fix deserves: "200 m", "1.4 km", "14 km". */
export function distanceText(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) return t('launch.metres', { amount: rounded });
  const amount = Number((metres / 1000).toPrecision(2));
  return t('launch.kilometres', { amount });
}

/** Why this board is the one on show, where there is a reason to give. */
export function useBoardReason(board: Board, isNarrow: boolean): Lead | null {
  const launch = useLaunchState();
  const favourite = favouriteFor(useFavourites(), board);
  const isHere =
    launch.kind === 'resolved' && launch.board.stationCrs === board.stationCrs;
  const distance = isHere ? [distanceText(launch.metres)] : [];

  if (favourite) {
    const text = [favourite.name, ...distance].join(' · ');
    return { icon: 'star', color: 'amber', text };
  }
  if (!isHere) return null;
  const isNamed = launch.favouriteName === null && !isNarrow;
  const words = isNamed ? [t('launch.nearest'), ...distance] : distance;
  return { icon: 'navigate', color: 'primary', text: words.join(' · ') };
}
