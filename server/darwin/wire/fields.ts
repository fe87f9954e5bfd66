import * as z from 'zod';

import { extra, optional } from './parse';

export const flag = z.boolean().nullish();

export const name = z.string().trim().min(1);

export const rid = name.or(z.number().transform(String));

export const entries = optional(z.array(z.unknown()));

export const formation = z.object({
  tiploc: extra(z.string()),
  coaches: entries,
});

/** The only time on the wire that carries its offset. */
export const generatedAt = z
  .string()
  .datetime({ offset: true })
  .transform(Date.parse);

export const reasonFields = {
  cancelReason: extra(z.object({ Value: z.coerce.number() })),
  delayReason: extra(z.object({ Value: z.coerce.number() })),
};

// How .NET writes a time that was never set.
const UNSET = '0001-01-01';

// Station signs drop the seconds; they do not round them.
const wallTime = z
  .string()
  .datetime({ local: true })
  .nullish()
  .transform((text) =>
    !text || text.startsWith(UNSET)
      ? undefined
      : Date.parse(`${text.slice(0, 16)}Z`),
  );

/** A train at one place: what a board's row and a route's location share. */
export const visitSchema = z.object({
  sta: wallTime,
  eta: wallTime,
  ata: wallTime,
  arrivalType: z.string().nullish(),
  std: wallTime,
  etd: wallTime,
  atd: wallTime,
  departureType: z.string().nullish(),
  platform: extra(z.string().trim().or(z.number().transform(String))),
  platformIsHidden: flag,
  isCancelled: flag,
  // The feed misspells this, and its published schema does not.
  serviceIsSupressed: flag,
  serviceIsSuppressed: flag,
  length: extra(z.number().int().nonnegative()),
  ...reasonFields,
});

export type Visit = z.infer<typeof visitSchema>;
