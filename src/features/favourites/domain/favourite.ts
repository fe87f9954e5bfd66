import { z } from 'zod/v3';

import { boardSchema } from '@contract/board-request';

export const favouriteSchema = boardSchema.extend({
  id: z.string().min(1),
  name: z.string().min(1),
  order: z.number().int(),
  createdAt: z.string().datetime(),
});

/** A favourite with its station's coordinates. */
export const placedFavouriteSchema = favouriteSchema.extend({
  lat: z.number(),
  lon: z.number(),
});

export type Favourite = z.infer<typeof favouriteSchema>;
export type PlacedFavourite = z.infer<typeof placedFavouriteSchema>;
