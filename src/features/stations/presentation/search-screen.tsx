import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

import { t } from '@/core/l10n';
import { goBack } from '@/core/navigation';
import { useWidthBand } from '@/core/theme/use-width-band';
import { departuresAt } from '@/features/board/domain/board';
import { openBoard } from '@/features/board/presentation/board-navigation';
import { WatchBoardsScreen } from '@/features/companion/presentation/watch-boards-screen';
import { LocationBanner } from '@/features/launch/presentation/location-banner';
import type { Station } from '@contract/replies';

import { LocateButton } from './search-frame';
import { StationFinder } from './station-finder';
import { Suggestions } from './suggestions';

// Changing the address is too slow to do at every keystroke.
const ADDRESS_LAG = 300;

function openStation({ crs }: Station): void {
  openBoard(departuresAt(crs));
}

function StationSearch({ q }: { q: string }): ReactNode {
  const navigation = useNavigation<{
    canGoBack(): boolean;
    setParams(params: { q: string }): void;
  }>();
  const [typed, setTyped] = useState(q);
  const deferredText = useDeferredValue(typed);
  const [addressed, setAddressed] = useState(q);
  if (q !== addressed) {
    setAddressed(q);
    setTyped(q);
  }

  useEffect(() => {
    if (typed === q) return;
    const timer = setTimeout(
      () => navigation.setParams({ q: typed }),
      ADDRESS_LAG,
    );
    return () => clearTimeout(timer);
  }, [navigation, q, typed]);

  return (
    <StationFinder
      label={t('search.title')}
      typed={typed}
      onType={setTyped}
      onChoose={openStation}
      onBack={navigation.canGoBack() ? goBack : undefined}
      pinned={<Suggestions typed={deferredText} onChoose={openStation} />}
      idleButton={<LocateButton />}
      banner={<LocationBanner />}
    />
  );
}

export function SearchScreen(): ReactNode {
  const { q } = useLocalSearchParams();
  // A watch offers boards to tap first, and typing only when asked.
  if (useWidthBand() === 'watch' && q === undefined) {
    return <WatchBoardsScreen />;
  }
  return <StationSearch q={String(q ?? '')} />;
}
