import { z } from 'zod/v3';

import { crsSchema } from './board-request';

/** UTC with no fraction, such as `2027-03-01T08:02:00Z`. */
const instant = z.string().datetime();

const times = z.object({
  scheduled: instant,
  expected: instant.nullable(),
  actual: instant.nullable(),
});

export const stationSchema = z.object({
  crs: crsSchema,
  name: z.string().min(1),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  feedId: z.string(),
});

const serviceSchema = z.object({
  /** Opaque. A train on a loop is listed twice under one id. */
  serviceId: z.string(),
  origin: z.string(),
  /** A dividing train names both ends, joined by " and ". */
  destination: z.string(),
  operator: z.string(),
  scheduled: instant,
  expected: instant.nullable(),
  /** The train's time at the filter station. */
  filterArrival: instant.nullable(),
  platform: z.string().nullable(),
  status: z.enum(['onTime', 'delayed', 'cancelled', 'unknown']),
  /** Begins with "via". */
  via: z.string().optional(),
  reason: z.string().optional(),
  coaches: z.number().optional(),
  isBus: z.boolean().optional(),
  /** Set once the train has left, or arrived on an arrival board. */
  actual: instant.optional(),
  /** It runs from here but no longer calls at the filter station. */
  filterCancelled: z.boolean().optional(),
  /** `filterArrival` is only the timetable's time. */
  filterUnconfirmed: z.boolean().optional(),
});

const callingPointSchema = times.extend({
  serviceId: z.string(),
  crs: z.string(),
  name: z.string(),
  platform: z.string().nullable(),
  state: z.enum(['passed', 'current', 'upcoming']),
  cancelled: z.boolean().optional(),
  /** The feed says "Delayed" here and gives no estimate. */
  delayed: z.boolean().optional(),
  /** Present where the stop's own times are its departure. */
  arrival: times.optional(),
});

export const boardReplySchema = z.object({
  station: z.object({ crs: crsSchema, name: z.string() }),
  services: z.array(serviceSchema),
  notices: z.array(z.string()),
  /** When the provider answered. */
  fetchedAt: instant,
});

export const serviceReplySchema = z.object({
  /** The train at its origin. */
  service: serviceSchema,
  callingPoints: z.array(callingPointSchema),
  /** The current calling point; null before the start and after the end. */
  position: z.object({ index: z.number(), at: z.boolean() }).nullable(),
  /** The other parts of a dividing train, from the stop where it divides. */
  portions: z
    .array(
      z.object({
        destination: z.string(),
        callingPoints: z.array(callingPointSchema),
      }),
    )
    .optional(),
  fetchedAt: instant,
});

export const stationsReplySchema = z.object({
  stations: z.array(stationSchema),
});

export type Station = z.infer<typeof stationSchema>;
export type Service = z.infer<typeof serviceSchema>;
export type Times = z.infer<typeof times>;
export type CallingPoint = z.infer<typeof callingPointSchema>;
export type BoardReply = z.infer<typeof boardReplySchema>;
export type ServiceReply = z.infer<typeof serviceReplySchema>;
export type StationsReply = z.infer<typeof stationsReplySchema>;

/** The body of every reply that is not a 200. */
export interface FailureReply {
  code: string;
  message: string;
}
