import { z } from 'zod/v3';

import { perApp } from '@/core/services/per-app';
import { storageKeys } from '@/core/storage/keys';
import { soundItems } from '@/core/storage/stored-format';
import { createStoredStore } from '@/core/storage/stored-store';

const tipSchema = z.object({
  id: z.string(),
  size: z.enum(['small', 'large']),
  purchasedAt: z.string().datetime(),
});

export const tipsOf = perApp(({ storage }) =>
  createStoredStore(storage, {
    key: storageKeys.tips,
    schema: soundItems(tipSchema),
    initial: [],
  }),
);
