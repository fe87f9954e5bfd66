import type { Result } from 'neverthrow';
import * as z from 'zod';

import type { Failure } from '../../failure';
import { name } from './fields';
import { extra, parseEntries, parseReply, type Complain } from './parse';

// An empty list is a fault, and must not replace a good one.
const list = z.array(z.unknown()).nonempty();

const reasonSchema = z.object({
  code: z.number(),
  lateReason: extra(name),
  cancReason: extra(name),
});

const stationListSchema = z.object({ StationList: list });
const stationSchema = z.object({ crs: name, Value: name });

/** The wording of each reason code, for a delay and for a cancellation. */
export type Reasons = Map<number, z.infer<typeof reasonSchema>>;

export function readReasons(
  body: unknown,
  complain: Complain,
): Result<Reasons, Failure> {
  return parseReply(list, body, complain)
    .andThen((sent) => parseEntries(reasonSchema, sent, complain))
    .map((reasons) => new Map(reasons.map((each) => [each.code, each])));
}

export function readStationNames(
  body: unknown,
  complain: Complain,
): Result<Map<string, string>, Failure> {
  return parseReply(stationListSchema, body, complain)
    .andThen((sent) => parseEntries(stationSchema, sent.StationList, complain))
    .map((stations) => new Map(stations.map((each) => [each.crs, each.Value])));
}
