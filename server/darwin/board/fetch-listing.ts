import { ok } from 'neverthrow';

import type { Outcome } from '../../failure';
import type { Fetched } from '../../rail-feed';
import {
  PAGE_ROWS,
  type BoardSearch,
  type DarwinApi,
} from '../client/darwin-api';
import { toInstant } from '../wall-time';
import type { BoardPage, Row } from '../wire/board-page';

// Several times what the busiest station needs. It bounds a runaway feed.
const MOST_PAGES = 12;

/** Everything that the provider lists for a station over a period. */
export type Listing = Pick<BoardPage, 'generatedAt' | 'rows' | 'messages'>;

// A train on a loop is listed twice under one rid.
const identify = (row: Row): string => `${row.rid} ${row.sta} ${row.std}`;

/**
 * Where the next page starts, or null after the last. It is this page's last
 * minute again, since trains share minutes. Buses may be listed beyond where
 * the trains were cut off, or the reverse, so the longer list decides.
 */
function nextStart(page: BoardPage, start: number): number | null {
  // The provider has been seen to cut a board off without saying so.
  if (!page.isTruncated && page.sent < PAGE_ROWS) return null;
  const buses = page.rows.filter((row) => row.isBus);
  const trains = page.rows.filter((row) => !row.isBus);
  const times = (buses.length > trains.length ? buses : trains)
    .flatMap((row) => row.sta ?? row.std ?? [])
    .map((wall) => toInstant(wall, start));
  const last = Math.max(...times);
  return last > start ? last : null;
}

/**
 * Reads a board to the end of its period. If any page fails, so does the
 * whole: a board that stops early would say that no more trains are due.
 */
export async function fetchListing(
  api: DarwinApi,
  search: BoardSearch,
  deadline: AbortSignal,
): Outcome<Fetched<Listing>> {
  const first = await api.board(search, deadline);
  if (first.isErr()) return first;

  const { value: firstPage, fetchedAt } = first.value;
  const { end } = search.period;
  const pages = [firstPage];
  let start = nextStart(firstPage, search.period.start);
  while (start !== null && start <= end && pages.length < MOST_PAGES) {
    const period = { start, end };
    const next = await api.board({ ...search, period }, deadline);
    if (next.isErr()) return next;
    pages.push(next.value.value);
    start = nextStart(next.value.value, start);
  }

  // Where pages overlap, the later one has the fresher news.
  const rows = new Map(
    pages.flatMap((page) => page.rows).map((row) => [identify(row), row]),
  );
  return ok({ value: { ...firstPage, rows: [...rows.values()] }, fetchedAt });
}
