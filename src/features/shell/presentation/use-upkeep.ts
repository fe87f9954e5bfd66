import { useEffect } from 'react';

import { preloadSheet } from '@/core/components/sheet';
import { onForeground } from '@/core/on-foreground';
import type { Unsubscribe } from '@/core/services/device-links';
import type { Services } from '@/core/services/services';
import { useServices } from '@/core/services/services-context';
import { boardFeedsOf } from '@/features/board/presentation/board-feeds';
import { feedCompanions } from '@/features/companion/data/feed-companions';
import { followPhone } from '@/features/companion/data/follow-phone';
import { keepIndexed } from '@/features/links/presentation/keep-indexed';
import { tillOf } from '@/features/premium/presentation/till';
import { stationListOf } from '@/features/stations/data/station-list';
import { SECOND } from '@contract/uk-time';

const AFTER_FIRST_BOARD = SECOND / 2;
const AT_THE_LATEST = 12 * SECOND;

function startAtOnce(services: Services): Unsubscribe[] {
  const { device } = services;
  if (device.kind === 'watch') return followPhone(services, device.phone);

  const { verify } = tillOf(services);
  void verify();
  return [
    onForeground(verify),
    ...(device.companions ? feedCompanions(services, device.companions) : []),
  ];
}

function startDeferredTasks(services: Services): Unsubscribe[] {
  const { device, systemSearch } = services;
  const { refreshIfDue } = stationListOf(services);
  if (device.kind === 'phone') preloadSheet();
  void refreshIfDue();
  return [
    onForeground(refreshIfDue),
    ...(systemSearch ? keepIndexed(services, systemSearch) : []),
  ];
}

/** The work that has no screen. The heavier part waits for the first board. */
export function useUpkeep(isStorageRead: boolean): void {
  const services = useServices();
  useEffect(() => {
    if (!isStorageRead) return;
    const stops = startAtOnce(services);
    let isWaiting = true;

    function beginAfter(delay: number): void {
      if (!isWaiting) return;
      const timer = setTimeout(() => {
        if (isWaiting) stops.push(...startDeferredTasks(services));
        isWaiting = false;
      }, delay);
      stops.push(() => clearTimeout(timer));
    }
    beginAfter(AT_THE_LATEST);
    void boardFeedsOf(services).firstAnswer.then(() =>
      beginAfter(AFTER_FIRST_BOARD),
    );

    return () => {
      isWaiting = false;
      stops.forEach((stop) => stop());
    };
  }, [isStorageRead, services]);
}
