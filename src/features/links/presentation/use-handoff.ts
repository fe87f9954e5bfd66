import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/core/services/services-context';
import { useDirectory } from '@/features/stations/presentation/use-directory';

import type { BoardAddress } from '../domain/board-address';
import { boardLink } from '../domain/board-link';

/** Offers the open board, and its train, to the user's other devices. */
export function useHandoff(address: BoardAddress | null): void {
  const { handoff } = useServices();
  const { nameOf } = useDirectory();
  useFocusEffect(
    useCallback(() => {
      if (!address) return;
      handoff?.publish({
        title: nameOf(address.board.stationCrs),
        link: boardLink(address.board, address.train?.serviceId),
      });
      return () => handoff?.publish(null);
    }, [address, handoff, nameOf]),
  );
}
