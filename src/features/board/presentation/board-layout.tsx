import { router, Slot } from 'expo-router';
import equal from 'fast-deep-equal';
import { useCallback, useRef, useState, type ReactNode } from 'react';

import { useWidthBand } from '@/core/theme/use-width-band';
import { WatchBoardScreen } from '@/features/companion/presentation/watch-board-screen';
import {
  addressParams,
  type BoardAddress,
} from '@/features/links/domain/board-address';
import {
  ShowAddressContext,
  type ShownAddress,
} from '@/features/links/presentation/board-route';
import { useHandoff } from '@/features/links/presentation/use-handoff';
import { useIsWatchLocked } from '@/features/shell/presentation/startup-gate';
import type { Service } from '@contract/replies';

import { changeBoard } from './board-navigation';
import { BoardScreen } from './board-screen';

export interface BoardScreenProps extends BoardAddress {
  onChoose: (service: Service) => void;
  onClose: () => void;
}

/**
 * Keeps one sign mounted while the address beneath it changes. An open train
 * is a step in the history, so Back closes it and the sign keeps its place.
 */
export function BoardLayout(): ReactNode {
  const [address, setAddress] = useState<BoardAddress | null>(null);
  const latest = useRef<ShownAddress>(null);
  const isWatchLocked = useIsWatchLocked();
  useHandoff(address);

  const show = useCallback((next: ShownAddress) => {
    latest.current = next;
    setAddress((last) =>
      last && equal(last.board, next.board)
        ? { ...next, board: last.board }
        : next,
    );
  }, []);

  const choose = useCallback((service: Service) => {
    if (!latest.current) return;
    const params = addressParams(latest.current.board, service);
    if (latest.current.train) router.setParams(params);
    else router.push({ pathname: '/board/[crs]', params });
  }, []);

  const close = useCallback(() => {
    const shown = latest.current;
    if (!shown?.train) return;
    // A drag and a button can both ask before the address has changed.
    latest.current = { ...shown, train: null };
    if (shown.isOverItsBoard) router.back();
    else changeBoard(shown.board);
  }, []);

  const Screen = useWidthBand() === 'watch' ? WatchBoardScreen : BoardScreen;
  return (
    <ShowAddressContext value={show}>
      <Slot />
      {address && !isWatchLocked && (
        <Screen
          board={address.board}
          train={address.train}
          onChoose={choose}
          onClose={close}
        />
      )}
    </ShowAddressContext>
  );
}
