import type { Result } from 'neverthrow';
import * as z from 'zod';

import type { Failure } from '../../failure';
import {
  entries,
  flag,
  formation,
  generatedAt,
  name,
  rid,
  visitSchema,
} from './fields';
import {
  extra,
  optional,
  parseEntries,
  parseReply,
  type Complain,
} from './parse';

const endSchema = z.object({
  locationName: name,
  crs: extra(name),
  via: extra(name),
});

const ends = optional(z.array(endSchema));

const rowSchema = visitSchema
  .extend({
    rid,
    operator: extra(name),
    origin: ends,
    destination: ends,
    currentOrigins: ends,
    currentDestinations: ends,
    formation: extra(formation),
    isPassengerService: flag,
    isOperationalCall: flag,
    isCircularRoute: flag,
    filterLocationCancelled: flag,
    filterLocationOperational: flag,
    /** Ours: on the wire, only the list that holds a row marks it as a bus. */
    isBus: flag,
  })
  .refine(
    (row) =>
      (row.std && row.destination?.length) || (row.sta && row.origin?.length),
    'neither a departure nor an arrival',
  );

const pageSchema = z.object({
  generatedAt,
  trainServices: entries,
  busServices: entries,
  nrccMessages: extra(z.array(extra(z.object({ xhtmlMessage: z.string() })))),
  isTruncated: flag,
  platformsAreHidden: flag,
  servicesAreUnavailable: flag,
});

/** Where a train starts or ends. */
export type End = z.infer<typeof endSchema>;
export type Row = z.infer<typeof rowSchema>;

/** One reply to a board request. */
export interface BoardPage {
  generatedAt: number;
  /** Trains and buses. The page's `platformsAreHidden` is set on each. */
  rows: Row[];
  /** How many rows were sent, malformed ones included. */
  sent: number;
  isTruncated: boolean;
  /** As HTML. */
  messages: string[];
}

export function readBoardPage(
  body: unknown,
  complain: Complain,
): Result<BoardPage, Failure> {
  return parseReply(pageSchema, body, complain).andThen((page) => {
    const { trainServices = [], busServices = [], nrccMessages = [] } = page;
    const buses = busServices.map((bus) => ({ ...Object(bus), isBus: true }));
    const sent = page.servicesAreUnavailable
      ? []
      : [...trainServices, ...buses];

    return parseEntries(rowSchema, sent, complain).map((rows) => ({
      generatedAt: page.generatedAt,
      rows: page.platformsAreHidden
        ? rows.map((row) => ({ ...row, platformIsHidden: true }))
        : rows,
      sent: sent.length,
      isTruncated: page.isTruncated === true,
      messages: nrccMessages.flatMap((each) => each?.xhtmlMessage ?? []),
    }));
  });
}
