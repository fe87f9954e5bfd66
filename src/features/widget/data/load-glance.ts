import type { KeyValueStorage, Services } from '@/core/services/services';
import { parseJson } from '@/core/storage/stored-format';
import { boardCacheOf } from '@/features/board/data/board-cache';
import { liveRequest } from '@/features/board/domain/board';
import {
  glanceBoard,
  POSITION_TRUSTED_FOR,
} from '@/features/companion/domain/glance-board';
import {
  companionPass,
  snapshotSchema,
} from '@/features/companion/domain/snapshot';
import {
  glanceAt,
  type Fetched,
  type Glance,
} from '@/features/companion/domain/timeline';
import { accessAt, isActive } from '@/features/premium/domain/entitlement';
import { stationListOf } from '@/features/stations/data/station-list';
import type { Board } from '@contract/board-request';
import { toIso } from '@contract/uk-time';

import { readShared, share } from './widget-storage';

async function recordUse(storage: KeyValueStorage): Promise<string> {
  const firstUse = await readShared(storage, 'widgetFirstUse');
  if (firstUse) return firstUse;
  const now = toIso(Date.now());
  // On a full device the widget still draws, and the next redraw tries again.
  await share(storage, 'widgetFirstUse', now).catch(() => {});
  return now;
}

async function fetchBoard(services: Services, board: Board): Promise<Fetched> {
  const cache = boardCacheOf(services);
  const reply = await services.rail.getBoard(liveRequest(board)).unwrapOr(null);
  if (!reply) return { board, reply: await cache.read(board), isOffline: true };
  await cache.save(board, reply);
  return { board, reply, isOffline: false };
}

/** One redraw's work: resolve and fetch. The first one starts the trial. */
export async function loadGlance(services: Services): Promise<Glance> {
  const { storage, locator } = services;
  const json = await readShared(storage, 'snapshot');
  const snapshot = parseJson(json ?? '', snapshotSchema) ?? null;
  const pass = companionPass(snapshot, await recordUse(storage));
  if (!isActive(accessAt(pass, Date.now()))) return { kind: 'locked' };

  const stations = stationListOf(services);
  await stations.ready;
  const board = glanceBoard(
    await locator.lastKnown(POSITION_TRUSTED_FOR),
    stations.directory.getState().all,
    snapshot,
  );
  if (!board) return { kind: 'noBoard' };
  return glanceAt(await fetchBoard(services, board), Date.now());
}
