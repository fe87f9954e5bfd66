import { z } from 'zod/v3';

/** A station's three-letter code, in upper case. */
export const crsSchema = z.string().regex(/^[A-Z]{3}$/);

export const boardTypeSchema = z.enum(['departures', 'arrivals']);

/** Which sign is meant, whatever the hour shown. */
export const boardSchema = z.object({
  stationCrs: crsSchema,
  type: boardTypeSchema,
  filterCrs: crsSchema.nullable(),
});

export const boardRequestSchema = boardSchema.extend({
  offsetMinutes: z.union([z.literal(0), z.literal(-60)]),
});

export type BoardType = z.infer<typeof boardTypeSchema>;
export type Board = z.infer<typeof boardSchema>;
export type BoardRequest = z.infer<typeof boardRequestSchema>;
