import { claphamLines } from './clapham-lines';
import { localLines } from './local-lines';
import { northernLines } from './northern-lines';
import { routesOf } from './route';
import type { Route } from './route';
import { thamesValleyLines } from './thames-valley-lines';

const written = [
  ...thamesValleyLines,
  ...claphamLines,
  ...northernLines,
].flatMap(routesOf);

const served = new Set(
  written.flatMap(({ stops }) => stops.map(({ crs }) => crs)),
);

/** Every route in the country. A train's id holds its route's place here. */
export const network: readonly Route[] = [
  ...written,
  ...localLines(served).flatMap(routesOf),
];

/** The routes that call at each station, by its code. */
export const routesAt = new Map<string, Set<Route>>();
for (const route of network) {
  for (const { crs } of [...route.stops, ...route.portion]) {
    routesAt.set(crs, (routesAt.get(crs) ?? new Set<Route>()).add(route));
  }
}

const HENLEY_BUSES =
  '<p>Buses run in place of trains between Twyford &amp; Henley-on-Thames. See <a href="https://www.nationalrail.co.uk/">National Rail</a> before you travel.</p>';

/** Station notices by station code, in HTML as the feed sends them. */
export const notices: Record<string, string[]> = {
  TWY: [HENLEY_BUSES],
  HOT: [HENLEY_BUSES],
  CLJ: ['The lift to platforms 13&nbsp;and&nbsp;14 is <b>closed</b> today.'],
};
