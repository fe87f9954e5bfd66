import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/core/l10n';
import { useServices } from '@/core/services/services-context';
import { openBoard } from '@/features/board/presentation/board-navigation';
import { favouriteFor } from '@/features/favourites/domain/favourite-list';
import { useFavourites } from '@/features/favourites/presentation/favourite-actions';
import { useGate } from '@/features/premium/presentation/gate';
import { useSettings } from '@/features/settings/presentation/use-settings';
import { useDirectory } from '@/features/stations/presentation/use-directory';
import type { Board } from '@contract/board-request';

import { WatchButton } from './watch-button';

/** The boards that are one tap away from `shown`, or from no board at all. */
export function OtherBoards({ shown }: { shown?: Board }): ReactNode {
  const { nameOf } = useDirectory();
  const { lastBoard } = useSettings();
  const gate = useGate();
  const favourites = useFavourites();
  const current = shown && favouriteFor(favourites, shown);
  // A zoomed browser has the watch's look, but must keep the whole app.
  const hasWholeApp = useServices().device.kind === 'phone';

  return (
    <>
      {favourites
        .filter((favourite) => favourite !== current)
        .map((favourite) => (
          <WatchButton
            key={favourite.id}
            icon="star"
            color="amber"
            label={favourite.name}
            onPress={() => gate(() => openBoard(favourite))}
          />
        ))}
      {!shown && lastBoard && (
        <WatchButton
          icon="time"
          label={t('launch.lastBoard')}
          detail={nameOf(lastBoard.stationCrs)}
          onPress={() => openBoard(lastBoard)}
        />
      )}
      {hasWholeApp && (
        <>
          <WatchButton
            icon="search"
            label={t('search.title')}
            onPress={() => router.push('/search?q=')}
          />
          <WatchButton
            icon="list"
            label={t('favourites.title')}
            onPress={() => router.navigate('/favourites')}
          />
          <WatchButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        </>
      )}
    </>
  );
}
