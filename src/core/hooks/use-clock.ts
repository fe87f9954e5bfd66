import { useSyncExternalStore } from 'react';

import { SECOND } from '@contract/uk-time';

import { perApp } from '../services/per-app';
import { useServices } from '../services/services-context';

const tickerOf = perApp(() => {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function awaitNextSecond(): void {
    timer = setTimeout(
      () => {
        awaitNextSecond();
        listeners.forEach((listener) => listener());
      },
      SECOND - (Date.now() % SECOND),
    );
  }

  return (listener: () => void) => {
    if (listeners.size === 0) awaitNextSecond();
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearTimeout(timer);
    };
  };
});

/** A value worked out from the time. Renders again only when it changes. */
export function useClock<Value extends string | number | boolean | null>(
  valueAt: (now: number) => Value,
): Value {
  return useSyncExternalStore(tickerOf(useServices()), () =>
    valueAt(Date.now()),
  );
}
