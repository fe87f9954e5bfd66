import { bundledStations } from '@contract/stations';

import {
  createBoardReply,
  createService,
} from '../../../../test/support/fake-rail-client';
import { createFakeServices } from '../../../../test/support/fake-services';
import { departuresAt } from '../domain/board';
import { boardCacheOf } from './board-cache';

jest.mock('@/core/notify', () => ({}));

test.each([
  { rowCount: 1, expectedCount: 20 },
  { rowCount: 300, expectedCount: 3 },
  { rowCount: 1200, expectedCount: 1 },
])(
  'keeps the newest $expectedCount boards of $rowCount rows',
  async ({ rowCount, expectedCount }) => {
    const cache = boardCacheOf(createFakeServices());
    const boards = bundledStations
      .slice(0, 25)
      .map(({ crs }) => departuresAt(crs));
    const reply = createBoardReply(
      Array(rowCount).fill(createService('08:05')),
    );
    for (const board of boards) await cache.save(board, reply);

    const cachedBoards = [];
    for (const board of boards) {
      if (await cache.read(board)) cachedBoards.push(board);
    }
    expect(cachedBoards).toEqual(boards.slice(-expectedCount));
  },
);

test.each([{ type: 'arrivals' }, { filterCrs: 'SLO' }])(
  'does not return departures for %j',
  async (overrides) => {
    const cache = boardCacheOf(createFakeServices());
    await cache.save(departuresAt('RDG'), createBoardReply([]));

    expect(
      await cache.read({ ...departuresAt('RDG'), ...overrides }),
    ).toBeNull();
  },
);
