import equal from 'fast-deep-equal';
import { z } from 'zod/v3';

import { perApp } from '@/core/services/per-app';
import type { Services } from '@/core/services/services';
import { storageKeys } from '@/core/storage/keys';
import { createStoredStore } from '@/core/storage/stored-store';
import { liveRequest } from '@/features/board/domain/board';
import { boardRequestSchema, type Board } from '@contract/board-request';

const schema = z.object({
  autoLoadNearby: z.boolean().catch(true),
  lastBoard: boardRequestSchema.nullable().catch(null),
});

export type Settings = z.infer<typeof schema>;

export const settingsOf = perApp(({ storage }) =>
  createStoredStore(storage, {
    key: storageKeys.settings,
    schema,
    initial: schema.parse({}),
  }),
);

export function rememberBoard(services: Services, board: Board): void {
  const lastBoard = liveRequest(board);
  void settingsOf(services).update((settings) =>
    equal(settings.lastBoard, lastBoard)
      ? settings
      : { ...settings, lastBoard },
  );
}
