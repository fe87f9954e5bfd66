import { z } from 'zod/v3';

import { HOUR, toUkWallTime } from '@contract/uk-time';

import { stationNames } from '../station-names';

const MOST_ROWS = 149;
const COMPACT_TIME = /^(\d{4})(\d\d)(\d\d)T([01]\d|2[0-3])(\d\d)(\d\d)$/;

const knownStation = z.string().refine((crs) => stationNames.has(crs));

/** A board request's path and query, with the provider's defaults. */
export const boardQuerySchema = z.object({
  crs: knownStation,
  time: z
    .string()
    .regex(COMPACT_TIME)
    .transform((time) => time.replace(COMPACT_TIME, '$1-$2-$3T$4:$5:$6'))
    .pipe(z.string().datetime({ local: true })),
  numRows: z.coerce
    .number()
    .positive()
    .default(10)
    .transform((rows) => Math.min(rows, MOST_ROWS)),
  timeWindow: z.coerce.number().min(0).max(1440).default(120),
  filterCRS: knownStation.optional(),
  filterType: z.enum(['to', 'from']).default('to'),
  services: z.string().default('P'),
});

export type BoardQuery = z.infer<typeof boardQuerySchema>;

/** The instant of a London wall time; the nearer to now if it occurs twice. */
export function instantOf(wallTime: string, now: number): number {
  const winter = Date.parse(`${wallTime}Z`);
  const [nearest = winter] = [winter, winter - HOUR]
    .filter((instant) => toUkWallTime(instant) === wallTime)
    .sort((a, b) => Math.abs(a - now) - Math.abs(b - now));
  return nearest;
}
