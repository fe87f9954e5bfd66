import type { Service } from '@contract/replies';

/** When a train can be relied on to be at the filter station, if it can. */
function promisedArrival(service: Service): number {
  const { status, filterArrival, filterCancelled, filterUnconfirmed } = service;
  const isInDoubt =
    status === 'cancelled' || filterCancelled || filterUnconfirmed;
  return filterArrival && !isInDoubt ? Date.parse(filterArrival) : Infinity;
}

/** The train that reaches the filter station soonest, unless it is the top row. */
export function firstThere(services: readonly Service[]): Service | undefined {
  const arrivals = services.map(promisedArrival);
  const index = arrivals.indexOf(Math.min(...arrivals));
  return index > 0 ? services[index] : undefined;
}
